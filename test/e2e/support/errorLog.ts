import type { BrowserContext } from '@playwright/test';

/** Chromium logs each refused callable or write, although the app handles it. */
export const REFUSED_REQUEST = /the server responded with a status of 4\d\d/;

/** What Chromium and the Firestore SDK log while the server is unreachable. */
export const NETWORK_FAILURE = /net::ERR_|Could not reach Cloud Firestore backend/;

/** Collects the console errors and uncaught exceptions of a test's browser contexts. */
export function createErrorLog() {
  const messages: string[] = [];
  const allowedPatterns: RegExp[] = [];
  return {
    watchContext(context: BrowserContext) {
      context.on('weberror', (webError) =>
        messages.push(`Uncaught ${webError.error().stack || webError.error()}`),
      );
      context.on('console', (message) => {
        if (message.type() === 'error')
          messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    allowErrors(...patterns: RegExp[]) {
      allowedPatterns.push(...patterns);
    },
    getUnexpectedErrors: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
