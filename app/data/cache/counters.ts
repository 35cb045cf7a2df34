import type { User } from '@waystamp/domain/records';
import { canReview } from '@waystamp/domain/routing';
import type { CachedRecord, RecordCache } from '../session/state';
import { matchesQuery, type CacheQuery } from './query';
import type { UserQueries } from './userQueries';

export type CounterName =
  | 'draftTrips'
  | 'draftExpenses'
  | 'submittedTrips'
  | 'submittedExpenses'
  | 'unread'
  | 'waitingTrips'
  | 'waitingExpenses';

export interface Counter {
  name: CounterName;
  query: CacheQuery;
}

export function listCounters(user: User, queries: UserQueries): Counter[] {
  const reviewCounters: Counter[] = [
    { name: 'waitingTrips', query: queries.waitingItems('trip') },
    { name: 'waitingExpenses', query: queries.waitingItems('expense') },
  ];
  return [
    { name: 'draftTrips', query: queries.trips('draft') },
    { name: 'draftExpenses', query: queries.expenses({ status: 'draft' }) },
    { name: 'submittedTrips', query: queries.trips('submitted') },
    { name: 'submittedExpenses', query: queries.expenses({ status: 'submitted' }) },
    { name: 'unread', query: queries.unreadNotifications },
    ...(canReview(user) ? reviewCounters : []),
  ];
}

export function isCounted(
  { name, query }: Counter,
  record: CachedRecord | undefined,
  cache: RecordCache,
): boolean {
  if (!record || !matchesQuery(query, record)) return false;
  if (name !== 'draftExpenses' || !('trip_id' in record) || record.trip_id === null) return true;
  return cache.travelRequests.get(record.trip_id)?.status !== 'cancelled';
}

export function countCachedRecords(counter: Counter, cache: RecordCache): number {
  const records = [...cache[counter.query.collection].values()];
  return records.filter((record) => isCounted(counter, record, cache)).length;
}
