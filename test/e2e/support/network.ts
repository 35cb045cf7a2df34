import type { BrowserContext, Page } from '@playwright/test';
import { getAddresses } from '@waystamp/dev/addresses';

const isBackendUrl = (url: URL) => url.port !== String(getAddresses().ports.app);

/** Refuses new requests to the backend, as hotel Wi-Fi does. The app's own files still load. */
export function blockBackend(context: BrowserContext) {
  return context.route(isBackendUrl, (route) => route.abort());
}

export function unblockBackend(context: BrowserContext) {
  return context.unroute(isBackendUrl);
}

/** Runs `action`, lets its call of `callableName` reach the server, and drops the reply. */
export async function runWithLostReply(
  page: Page,
  callableName: string,
  action: () => Promise<unknown>,
) {
  await page.route(
    `**/${callableName}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith(callableName)),
    action(),
  ]);
}
