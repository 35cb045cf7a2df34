import { STATUSES } from '@waystamp/domain/records';
import * as z from 'zod';
import type { BaseContext } from '../session/context';
import {
  CACHED_COLLECTIONS,
  type CachedCollection,
  type CachedRecord,
  type SessionState,
} from '../session/state';
import { buildUserPrefix } from '../storage/keys';
import { readJson, removeKeys } from '../storage/keyValueStorage';
import { selectCachedRecords, type CacheQuery } from './query';
import { markRestored, mergeRecords } from './recordCache';

/** Keeps a bounded copy of the record cache and the counts on the device. */
export interface CacheStorage {
  /** Reads the stored copy into the store, and from then on writes changes back. */
  load: () => Promise<void>;
  /** Starts the pending writes now, unless a recent eviction has suspended them. */
  flush: () => void;
  /** Deletes the stored copy to free space. The store keeps its records. */
  evict: () => Promise<void>;
}

/**
 * Android allows about 2 MB an entry and 6 MB in all. At up to three UTF-8 bytes a character, these
 * come to at most 1.05 MB an entry and 3 MB in all.
 */
const MAX_ENTRY_LENGTHS: Record<CachedCollection, number> = {
  travelRequests: 250_000,
  expenses: 350_000,
  attachments: 100_000,
  notifications: 100_000,
  categories: 50_000,
  users: 100_000,
};
const MAX_COMPLETE_QUERY_KEYS = 50;
const WRITE_DELAY_MS = 300;
const WRITE_DELAY_AFTER_EVICTION_MS = 60_000;

const recordSchema = z.looseObject({ id: z.string(), org_id: z.string() });
const itemSchema = recordSchema.extend({
  revision: z.number(),
  status: z.enum(STATUSES),
  timeline: z.array(z.unknown()),
});
const countsSchema = z.record(z.string(), z.number());

function createEntrySchema(
  collection: CachedCollection,
): z.ZodType<{ records: unknown[]; completeQueryKeys: string[] }> {
  const holdsItems = collection === 'travelRequests' || collection === 'expenses';
  return z.object({
    records: z.array(holdsItems ? itemSchema : recordSchema),
    completeQueryKeys: z.array(z.string()),
  });
}

function getTimestamp(record: CachedRecord): number {
  if ('updated_at' in record) return record.updated_at;
  return 'created_at' in record ? record.created_at : 0;
}

function listCompleteKeys(state: SessionState, collection: CachedCollection): string[] {
  return [...state.completeQueryKeys].filter((key) => key.startsWith(`${collection}/`));
}

/** Keeps the first pages of `warmQueries`, then the most recent records, up to the length limit. */
function serializeEntry(
  state: SessionState,
  collection: CachedCollection,
  warmQueries: CacheQuery[],
): string {
  const warmRecords = warmQueries
    .filter((query) => query.collection === collection)
    .flatMap((query) => selectCachedRecords(state.records, query).slice(0, query.initialLimit));
  const recentRecords = [...state.records[collection].values()].sort(
    (first, second) => getTimestamp(second) - getTimestamp(first),
  );

  const records: CachedRecord[] = [];
  let length = 0;
  for (const record of new Set([...warmRecords, ...recentRecords])) {
    length += JSON.stringify(record).length + 1;
    if (length > MAX_ENTRY_LENGTHS[collection]) break;
    records.push(record);
  }
  const isTruncated = records.length < recentRecords.length;
  const completeQueryKeys = (isTruncated ? [] : listCompleteKeys(state, collection)).filter(
    (key, index, keys) =>
      keys.length - index <= MAX_COMPLETE_QUERY_KEYS ||
      warmQueries.some((query) => query.key === key),
  );
  return JSON.stringify({ records, completeQueryKeys });
}

export function createCacheStorage(context: BaseContext): CacheStorage {
  const { userId, store, scope, device, queries } = context;
  const prefix = buildUserPrefix(userId, 'cache');
  const outdatedEntries = new Set<CachedCollection | 'counts'>();
  let isSuspended = false;
  const writeTimer = scope.createTimer(() => {
    isSuspended = false;
    flushCache();
  });

  function flushCache(): void {
    if (isSuspended || scope.isClosed()) return;
    const state = store.getState();
    const writes = [...outdatedEntries].map((name) =>
      device.storage.setItem(
        prefix + name,
        name === 'counts'
          ? JSON.stringify(state.serverCounts)
          : serializeEntry(state, name, queries.warm),
      ),
    );
    outdatedEntries.clear();
    // After a failed write, the records are fetched again at the next start.
    void Promise.allSettled(writes);
  }

  function scheduleWrite(state: SessionState, previous: SessionState): void {
    for (const name of CACHED_COLLECTIONS) {
      const haveKeysChanged =
        state.completeQueryKeys !== previous.completeQueryKeys &&
        listCompleteKeys(state, name).length !== listCompleteKeys(previous, name).length;
      if (haveKeysChanged || state.records[name] !== previous.records[name]) {
        outdatedEntries.add(name);
      }
    }
    if (state.serverCounts !== previous.serverCounts) outdatedEntries.add('counts');
    if (outdatedEntries.size > 0) writeTimer.startIfIdle(WRITE_DELAY_MS);
  }

  async function loadCollection(name: CachedCollection): Promise<void> {
    const entry = createEntrySchema(name).safeParse(await readJson(device.storage, prefix + name));
    if (!entry.success) return;
    const storedRecords = entry.data.records as CachedRecord[];
    markRestored(storedRecords);
    store.setState(({ records, completeQueryKeys }) => ({
      records: mergeRecords(records, name, storedRecords),
      completeQueryKeys: new Set([...completeQueryKeys, ...entry.data.completeQueryKeys]),
    }));
  }

  async function loadCounts(): Promise<void> {
    const entry = countsSchema.safeParse(await readJson(device.storage, `${prefix}counts`));
    if (entry.success) store.setState({ serverCounts: entry.data });
  }

  return {
    async load() {
      await Promise.all([...CACHED_COLLECTIONS.map(loadCollection), loadCounts()]);
      store.subscribe(scheduleWrite);
      // The system may kill a background app before the timer fires.
      scope.addCleanup(device.connectivity.watchForeground(flushCache));
    },
    flush: flushCache,
    async evict() {
      isSuspended = true;
      for (const name of [...CACHED_COLLECTIONS, 'counts'] as const) outdatedEntries.add(name);
      writeTimer.restart(WRITE_DELAY_AFTER_EVICTION_MS);
      await removeKeys(device.storage, prefix);
    },
  };
}
