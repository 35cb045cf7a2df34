import type { BrowserContext } from '@playwright/test';
import { getAddresses } from '@waystamp/dev/addresses';

const isBackendUrl = (url: URL) => url.port !== String(getAddresses().ports.app);

/** Refuses new requests to the backend, as hotel Wi-Fi does. The app's own files still load. */
export function blockBackend(context: BrowserContext) {
  return context.route(isBackendUrl, (route) => route.abort());
}

export function unblockBackend(context: BrowserContext) {
  return context.unroute(isBackendUrl);
}

/** Lets the next call of a callable reach the server, and drops its reply. */
export function dropNextReply(context: BrowserContext, callableName: string) {
  return context.route(
    `**/${callableName}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
