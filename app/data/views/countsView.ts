import { ITEM_COLLECTIONS } from '@waystamp/domain/records';
import isDeepEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import {
  countCachedRecords,
  isCounted,
  listCounters,
  type Counter,
  type CounterName,
} from '../cache/counters';
import { getCachedItem, isQueryComplete } from '../cache/recordCache';
import { overlayDraft } from '../drafts/draft';
import type { SessionContext } from '../session/context';
import type { SessionState } from '../session/state';
import { createStabilizer, type View } from './view';

export interface Counts {
  /** Includes drafts that are only on this device, and no expenses of a cancelled trip. */
  drafts: number;
  pending: number;
  unread: number;
  waitingTrips: number;
  waitingExpenses: number;
}

const INPUT_FIELDS = ['records', 'completeQueryKeys', 'serverCounts', 'listedDrafts'] as const;

function computeCount(counter: Counter, state: SessionState): number {
  const { records, completeQueryKeys, serverCounts, listedDrafts, user } = state;
  const isComplete = isQueryComplete(completeQueryKeys, counter.query);
  const serverCount = isComplete ? undefined : serverCounts[counter.name];
  let count = serverCount ?? countCachedRecords(counter, records);
  for (const draft of listedDrafts.values()) {
    if (ITEM_COLLECTIONS[draft.type] !== counter.query.collection) continue;
    const remote = getCachedItem(records, draft.type, draft.id);
    // The server's count includes an item that is on the server but not in the cache.
    if (!remote && draft.baseRevision > 0 && serverCount !== undefined) continue;
    count += Number(isCounted(counter, overlayDraft(draft, remote, user), records));
    count -= Number(isCounted(counter, remote, records));
  }
  return Math.max(0, count);
}

export function createCountsView({ store, queries }: SessionContext): View<Counts> {
  const counters = listCounters(store.getState().user, queries);
  const stabilize = createStabilizer<Counts>(isDeepEqual);
  const stabilizeInputs = createStabilizer<SessionState>((previous, next) =>
    INPUT_FIELDS.every((field) => previous[field] === next[field]),
  );

  const computeCounts = memoizeOne((state: SessionState): Counts => {
    const sumCounts = (...names: CounterName[]): number =>
      counters
        .filter(({ name }) => names.includes(name))
        .reduce((total, counter) => total + computeCount(counter, state), 0);
    return stabilize({
      drafts: sumCounts('draftTrips', 'draftExpenses'),
      pending: sumCounts('submittedTrips', 'submittedExpenses'),
      unread: sumCounts('unread'),
      waitingTrips: sumCounts('waitingTrips'),
      waitingExpenses: sumCounts('waitingExpenses'),
    });
  });

  return { queries: [], select: (state) => computeCounts(stabilizeInputs(state)) };
}
