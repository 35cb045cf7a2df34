import type { SessionContext } from '../session/context';
import { withEntry } from '../session/immutable';

/** Starts loading the spend of an expense's trip. The returned function drops a late reply. */
export function loadTripSpend(
  { store, server }: SessionContext,
  expenseId: string,
  tripId: string,
): () => void {
  let isCancelled = false;
  server
    .request(({ backend }) => backend.callFunction('getTripSpend', { expenseId }))
    .then(({ spend }) => {
      if (isCancelled) return;
      store.setState(({ tripSpend }) => ({ tripSpend: withEntry(tripSpend, tripId, spend) }));
    })
    // The spend is supplementary: without it, the review screen omits that line.
    .catch(() => undefined);
  return () => {
    isCancelled = true;
  };
}
