import type { Collections } from '@waystamp/domain/records';
import type { Unsubscribe } from '../backend';
import type { BaseContext } from '../session/context';
import type { ServerConnection } from '../session/serverConnection';
import type { CachedCollection, CachedRecord } from '../session/state';
import { createListener, type Listener } from './listener';
import type { CacheQuery } from './query';
import { compareVersions, mergeRecords } from './recordCache';

/** The only writer of the record cache. It runs one listener for each query in use. */
export interface Subscriptions {
  retain: (query: CacheQuery) => Unsubscribe;
  loadMore: (query: CacheQuery) => void;
  restartAll: () => void;
  /** Caches the outcome of a request by this device. An undefined `record` does not exist. */
  storeRecord: <Name extends CachedCollection>(
    collection: Name,
    id: string,
    record: Collections[Name] | undefined,
  ) => void;
}

export function createSubscriptions(context: BaseContext, server: ServerConnection): Subscriptions {
  const { store, scope } = context;
  const entries = new Map<string, { listener: Listener; referenceCount: number }>();

  function listListeners(collection: CachedCollection): Listener[] {
    return [...entries.values()]
      .map(({ listener }) => listener)
      .filter(({ query }) => query.collection === collection);
  }

  function retainQuery(query: CacheQuery): Unsubscribe {
    const isWatched = (id: string): boolean =>
      listListeners(query.collection).some((listener) => listener.isWatching(id));
    const entry = entries.get(query.key) ?? {
      listener: createListener(context, server, query, isWatched),
      referenceCount: 0,
    };
    entries.set(query.key, entry);
    entry.referenceCount += 1;
    if (entry.referenceCount === 1) entry.listener.restart();

    return () => {
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      entries.delete(query.key);
      entry.listener.close();
    };
  }

  function restartAll(): void {
    for (const { listener } of entries.values()) listener.restart();
  }

  function storeRecord(
    collection: CachedCollection,
    id: string,
    record: CachedRecord | undefined,
  ): void {
    const { records } = store.getState();
    const cached = records[collection].get(id);
    // Re-routing and spend updates keep an item's revision, and only listeners deliver them.
    if (cached && record && compareVersions(record, cached) <= 0) return;
    for (const listener of listListeners(collection)) listener.noteOwnWrite(id, record);
    store.setState({
      records: mergeRecords(records, collection, record ? [record] : [], record ? [] : [id]),
    });
  }

  store.subscribe(({ isOnline, services }, previous) => {
    if (isOnline !== previous.isOnline || services !== previous.services) restartAll();
  });
  scope.addCleanup(() => entries.forEach(({ listener }) => listener.close()));

  return {
    retain: retainQuery,
    loadMore: (query) => entries.get(query.key)?.listener.loadMore(),
    restartAll,
    storeRecord,
  };
}
