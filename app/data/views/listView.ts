import { ITEM_COLLECTIONS, type Collections, type User } from '@waystamp/domain/records';
import memoizeOne from 'memoize-one';
import {
  compareRecords,
  evaluateQuery,
  isWithinBoundary,
  matchesQuery,
  type CacheQuery,
} from '../cache/query';
import { isQueryComplete } from '../cache/recordCache';
import { overlayDraft, type Draft } from '../drafts/draft';
import type { ListState, LoadStatus } from '../hooks/types';
import type { SessionContext } from '../session/context';
import type { CachedCollection, CachedRecord, SessionState } from '../session/state';
import { createStabilizer, type View } from './view';

type Records = ReadonlyMap<string, CachedRecord>;

/** The sorted rows of one query. Those after `boundary` are not shown until more is loaded. */
interface Page {
  query: CacheQuery;
  rows: CachedRecord[];
  boundary: CachedRecord | undefined;
}

function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

function overlayDrafts(
  query: CacheQuery,
  rows: CachedRecord[],
  records: Records,
  drafts: ReadonlyMap<string, Draft>,
  user: User,
): CachedRecord[] {
  const ownDrafts = [...drafts.values()].filter(
    ({ type }) => ITEM_COLLECTIONS[type] === query.collection,
  );
  if (ownDrafts.length === 0) return rows;
  const draftRows = ownDrafts.flatMap((draft) => {
    const remote = records.get(draft.id) as Collections['travelRequests' | 'expenses'] | undefined;
    const item = overlayDraft(draft, remote, user);
    return item && matchesQuery(query, item) ? [item] : [];
  });
  return [...rows.filter(({ id }) => !drafts.has(id)), ...draftRows].sort((first, second) =>
    compareRecords(query, first, second),
  );
}

function createPageSelector(query: CacheQuery, user: User): (state: SessionState) => Page {
  const stabilizeRows = createStabilizer<CachedRecord[]>(haveSameElements);
  const getServerRows = memoizeOne((records: Records) => evaluateQuery(query, records.values()));
  const getRows = memoizeOne((records: Records, drafts: ReadonlyMap<string, Draft>) =>
    stabilizeRows(overlayDrafts(query, getServerRows(records), records, drafts, user)),
  );
  const getPage = memoizeOne((rows: CachedRecord[], boundary?: CachedRecord): Page => ({
    query,
    rows,
    boundary,
  }));

  return (state) => {
    const records = state.records[query.collection];
    const rows = getRows(records, state.listedDrafts);
    const listener = state.listeners.get(query.key);
    if (listener?.boundary || listener?.status === 'live') return getPage(rows, listener.boundary);
    // Without a server result, the cache is paged by the same limit.
    const serverRows = getServerRows(records);
    const limit = listener?.limit ?? query.initialLimit;
    return getPage(rows, serverRows.length > limit ? serverRows[limit - 1] : undefined);
  };
}

/** Merges pages of the same order up to the earliest boundary, beyond which rows may be missing. */
function mergePages(pages: Page[]): CachedRecord[] {
  const rows = pages
    .flatMap((page) => page.rows)
    .filter((row) => pages.every(({ query, boundary }) => isWithinBoundary(query, row, boundary)));
  const [, secondPage] = pages;
  if (secondPage) rows.sort((first, second) => compareRecords(secondPage.query, first, second));
  return rows;
}

/** Returns the status of `queries`, whether or not some of their records are cached. */
export function getLoadStatus(state: SessionState, queries: readonly CacheQuery[]): LoadStatus {
  const statuses = queries
    .filter((query) => !isQueryComplete(state.completeQueryKeys, query))
    .map(({ key }) => state.listeners.get(key)?.status);
  if (statuses.every((status) => status === 'live')) return 'ready';
  if (!state.isOnline) return 'offline';
  return statuses.includes('error') || statuses.includes('denied') ? 'error' : 'loading';
}

/** Lists the cached records of `queries`, which share one order, with drafts laid over them. */
export function createListView<Name extends CachedCollection>(
  { store, subscriptions }: SessionContext,
  queries: readonly CacheQuery<Name>[],
): View<ListState<Collections[Name]>> {
  const pageSelectors = queries.map((query) => createPageSelector(query, store.getState().user));
  const stabilizeItems = createStabilizer<CachedRecord[]>(haveSameElements);
  const getItems = memoizeOne(
    (...pages: Page[]) => stabilizeItems(mergePages(pages)) as Collections[Name][],
  );
  const getListState = memoizeOne(
    (items: Collections[Name][], status: LoadStatus, hasMore: boolean) => ({
      items,
      status,
      hasMore,
      loadMore,
    }),
  );

  function selectPages(state: SessionState): Page[] {
    return pageSelectors.map((selectPage) => selectPage(state));
  }

  function loadMore(): void {
    for (const { query, boundary } of selectPages(store.getState())) {
      if (boundary) subscriptions.loadMore(query);
    }
  }

  return {
    queries,
    select(state) {
      const pages = selectPages(state);
      const items = getItems(...pages);
      const status = items.length > 0 ? 'ready' : getLoadStatus(state, queries);
      const hasMore = pages.some(({ boundary }) => boundary !== undefined);
      return getListState(items, status, hasMore);
    },
  };
}
