import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createTestOrganization, type TestOrganization } from '@waystamp/dev/builders';
import { endAbandonedListeners } from './abandonedListeners';
import { createErrorLog } from './errorLog';
import { signIn } from './signIn';

/** `path` is the address to open, `/` by default. */
type DeviceOptions = BrowserContextOptions & { path?: string };

interface Fixtures {
  /** A new organization that no other test uses. */
  organization: TestOrganization;
  /** Opens the app, signed out, in a browser context of its own. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Opens the app in a browser context of its own, and signs `user` in. */
  openAs: (user: { email: string }, options?: DeviceOptions) => Promise<Page>;
  /** Declares the console errors that the test provokes. Any other error fails it. */
  allowErrors: (...patterns: RegExp[]) => void;
  errorLog: ReturnType<typeof createErrorLog>;
  listenerCleanup: void;
}

export const test = base.extend<Fixtures>({
  // An automatic fixture is torn down last, after every page has closed.
  listenerCleanup: [
    async ({}, provide) => {
      await provide();
      await endAbandonedListeners();
    },
    { auto: true },
  ],

  async organization({}, provide) {
    await provide(await createTestOrganization());
  },

  async errorLog({}, provide) {
    const errorLog = createErrorLog();
    await provide(errorLog);
    expect(errorLog.getUnexpectedErrors(), 'unexpected errors in the browser').toEqual([]);
  },

  async allowErrors({ errorLog }, provide) {
    await provide(errorLog.allowErrors);
  },

  async context({ context, errorLog }, provide) {
    errorLog.watchContext(context);
    await provide(context);
  },

  async openDevice({ browser, errorLog }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async ({ path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      errorLog.watchContext(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async openAs({ openDevice }, provide) {
    await provide(async (user, options) => {
      const page = await openDevice(options);
      await signIn(page, user);
      return page;
    });
  },
});
