import type { Collections } from '@waystamp/domain/records';
import memoizeOne from 'memoize-one';
import type { CacheQuery } from '../cache/query';
import type { ListState, LoadStatus } from '../hooks/types';
import type { SessionContext } from '../session/context';
import { createListView, getLoadStatus } from './listView';
import type { View } from './view';

type DirectoryName = 'users' | 'categories';

function getName(record: Collections[DirectoryName]): string {
  return 'full_name' in record ? record.full_name : record.name;
}

/**
 * Lists an organization's users or categories by name. Screens search these lists as a whole, so a
 * partly cached one has its items but is `loading` until the server has answered.
 */
function createDirectoryView<Name extends DirectoryName>(
  context: SessionContext,
  query: CacheQuery<Name>,
): View<ListState<Collections[Name]>> {
  const list = createListView(context, [query]);
  const { compare } = new Intl.Collator();
  const sortByName = memoizeOne((items: Collections[Name][]) =>
    [...items].sort((first, second) => compare(getName(first), getName(second))),
  );
  const getListState = memoizeOne((state: ListState<Collections[Name]>, status: LoadStatus) => ({
    ...state,
    items: sortByName(state.items),
    status,
  }));

  return {
    queries: list.queries,
    select(state) {
      const listState = list.select(state);
      const status = state.isOnline ? getLoadStatus(state, list.queries) : listState.status;
      return getListState(listState, status);
    },
  };
}

const viewsByQuery = new WeakMap<CacheQuery, View<unknown>>();

/** Returns one view for each of a session's query objects, so that its readers share one sort. */
export function getDirectoryView<Name extends DirectoryName>(
  context: SessionContext,
  query: CacheQuery<Name>,
): View<ListState<Collections[Name]>> {
  if (!viewsByQuery.has(query)) viewsByQuery.set(query, createDirectoryView(context, query));
  return viewsByQuery.get(query) as View<ListState<Collections[Name]>>;
}
