import { ITEM_COLLECTIONS, type ItemOf, type ItemType } from '@waystamp/domain/records';
import isDeepEqual from 'fast-deep-equal';
import type { CachedCollection, CachedRecord, RecordCache } from '../session/state';
import type { CacheQuery } from './query';

/** Read from the device, and so older than any reply, even from a database restored from backup. */
const restoredRecords = new WeakSet<CachedRecord>();

export function markRestored(records: readonly CachedRecord[]): void {
  for (const record of records) restoredRecords.add(record);
}

/** Positive if `record` is newer than `cached`, 0 for the same revision, negative if older. */
export function compareVersions(record: CachedRecord, cached: CachedRecord): number {
  if (!('revision' in record && 'revision' in cached) || restoredRecords.has(cached)) return 1;
  // An item that was discarded and then created again by another device restarts at revision 1.
  return record.created_at - cached.created_at || record.revision - cached.revision;
}

/**
 * Returns `cache` with the changes applied, or `cache` itself if they change nothing. An equal
 * record keeps its identity, and an older revision never replaces a newer one.
 */
export function mergeRecords(
  cache: RecordCache,
  collection: CachedCollection,
  records: readonly CachedRecord[],
  removedIds: readonly string[] = [],
): RecordCache {
  const current: ReadonlyMap<string, CachedRecord> = cache[collection];
  const changedRecords = records.filter((record) => {
    const cached = current.get(record.id);
    return !cached || (compareVersions(record, cached) >= 0 && !isDeepEqual(cached, record));
  });
  if (changedRecords.length === 0 && !removedIds.some((id) => current.has(id))) return cache;

  const next = new Map(current);
  for (const record of changedRecords) next.set(record.id, record);
  for (const id of removedIds) next.delete(id);
  return { ...cache, [collection]: next };
}

export function getCachedItem<Type extends ItemType>(
  cache: RecordCache,
  type: Type,
  id: string,
): ItemOf<Type> | undefined {
  return cache[ITEM_COLLECTIONS[type]].get(id) as ItemOf<Type> | undefined;
}

/** Whether the cache holds every record that matches `query`. */
export function isQueryComplete(completeKeys: ReadonlySet<string>, query: CacheQuery): boolean {
  return completeKeys.has(query.key) || completeKeys.has(query.supersetKey ?? query.key);
}
