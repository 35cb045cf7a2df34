import type { BrowserContext } from '@playwright/test';

/**
 * Records the Firestore listener sessions of `context`, and returns the function that ends them.
 * The emulator keeps the listeners of a closed page and runs them again on every write, so
 * without this each test would be slower than the one before.
 */
export function trackListenerSessions(context: BrowserContext): () => Promise<unknown> {
  const terminationUrls = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (sessionId)
      terminationUrls.add(`${origin}${pathname}?VER=8&SID=${sessionId}&RID=1&TYPE=terminate`);
  });
  return () => Promise.all([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
}
