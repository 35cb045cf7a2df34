import type { Backend, Observer, Unsubscribe } from '../backend';
import type { FailureError } from '../failure';
import { STALL_TIMEOUT_MS } from '../session/connectionTimings';
import type { BaseContext } from '../session/context';
import { withEntry, withMember } from '../session/immutable';
import type { ServerConnection } from '../session/serverConnection';
import type { CachedRecord, ListenerState } from '../session/state';
import { REQUEST_TIMEOUT_MS } from '../timeout';
import { isWithinBoundary, matchesQuery, type CacheQuery } from './query';
import { mergeRecords } from './recordCache';

/** Keeps the cached records of one query equal to the server's. */
export interface Listener {
  query: CacheQuery;
  /** Subscribes afresh if the server is reachable, and otherwise only unsubscribes. */
  restart: () => void;
  loadMore: () => void;
  /** Whether this listener will report the next change of the record. */
  isWatching: (id: string) => boolean;
  /** Protects a write by this device from a result that was computed before it. */
  noteOwnWrite: (id: string, record: CachedRecord | undefined) => void;
  close: () => void;
}

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function subscribeToQuery(
  backend: Backend,
  query: CacheQuery,
  limit: number,
  observer: Observer<CachedRecord[]>,
): Unsubscribe {
  if (query.recordId === undefined) return backend.watchQuery(query, limit, observer);
  return backend.watchRecord(query.collection, query.recordId, {
    ...observer,
    onValue: (record) => observer.onValue(record ? [record] : []),
  });
}

export function createListener(
  { store, scope }: BaseContext,
  server: ServerConnection,
  query: CacheQuery,
  isWatchedByAnyListener: (id: string) => boolean,
): Listener {
  /** Own writes that no result reflects yet: whether the record exists, by id. */
  const unconfirmedWrites = new Map<string, boolean>();
  const retryTimer = scope.createTimer(restartListener);
  const timeoutTimer = scope.createTimer(() => reportFailure('error'));
  const stallTimer = scope.createTimer(server.restartStream);
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let limit = query.initialLimit;
  let resultIds: ReadonlySet<string> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function setListenerState(state: ListenerState | undefined): void {
    store.setState(({ listeners }) => ({ listeners: withEntry(listeners, query.key, state) }));
  }

  /** A cached record that a result omits was deleted, or changed in a way that is unknown here. */
  function findOutdatedIds(boundary: CachedRecord | undefined): string[] {
    return [...store.getState().records[query.collection].values()]
      .filter(
        (record) =>
          !resultIds?.has(record.id) &&
          matchesQuery(query, record) &&
          isWithinBoundary(query, record, boundary) &&
          !unconfirmedWrites.has(record.id) &&
          !isWatchedByAnyListener(record.id),
      )
      .map(({ id }) => id);
  }

  function handleResult(result: CachedRecord[]): void {
    timeoutTimer.cancel();
    stallTimer.cancel();
    retryDelayMs = MIN_RETRY_DELAY_MS;
    resultIds = new Set(result.map(({ id }) => id));
    for (const [id, exists] of unconfirmedWrites) {
      if (resultIds.has(id) === exists) unconfirmedWrites.delete(id);
    }
    const boundary = result.length >= limit ? result[result.length - 1] : undefined;
    const currentRecords = result.filter(({ id }) => !unconfirmedWrites.has(id));
    const isCompleteList = !boundary && query.recordId === undefined;
    store.setState(({ records, listeners, completeQueryKeys }) => ({
      records: mergeRecords(records, query.collection, currentRecords, findOutdatedIds(boundary)),
      listeners: withEntry(listeners, query.key, { status: 'live', limit, boundary }),
      completeQueryKeys: withMember(completeQueryKeys, query.key, isCompleteList),
    }));
  }

  function reportFailure(status: 'denied' | 'error'): void {
    setListenerState({ status, limit });
    server.diagnoseFailure();
  }

  function handleError({ failure }: FailureError): void {
    detachListener();
    const isDenied = failure.reason === 'forbidden';
    reportFailure(isDenied ? 'denied' : 'error');
    if (isDenied && query.recordId !== undefined) {
      const { records } = store.getState();
      store.setState({ records: mergeRecords(records, query.collection, [], [query.recordId]) });
    }
    retryTimer.restart(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function detachListener(): void {
    unsubscribe?.();
    unsubscribe = undefined;
    resultIds = undefined;
    unconfirmedWrites.clear();
    retryTimer.cancel();
    timeoutTimer.cancel();
    stallTimer.cancel();
  }

  function restartListener(): void {
    detachListener();
    const { isOnline, services, listeners } = store.getState();
    if (!isOnline || !services || scope.isClosed()) {
      return setListenerState({ status: 'pending', limit });
    }
    // A failure and the boundary stand until the next result, so that screens do not flicker.
    const { status = 'pending', boundary } = listeners.get(query.key) ?? {};
    setListenerState({ status: status === 'live' ? 'pending' : status, limit, boundary });
    timeoutTimer.restart(REQUEST_TIMEOUT_MS);
    stallTimer.restart(STALL_TIMEOUT_MS);
    unsubscribe = subscribeToQuery(services.backend, query, limit, {
      onValue: handleResult,
      onError: handleError,
      onInterrupt() {
        stallTimer.restart(STALL_TIMEOUT_MS);
        server.diagnoseFailure();
      },
    });
  }

  function isAwaitingResult(): boolean {
    return unsubscribe !== undefined && resultIds === undefined;
  }

  return {
    query,
    restart: restartListener,
    // One listener gives a consistent result without gaps or repeats. Doubling its limit keeps the
    // total reads proportional to the rows shown.
    loadMore() {
      if (isAwaitingResult()) return;
      limit *= 2;
      restartListener();
    },
    isWatching: (id) => resultIds?.has(id) ?? (isAwaitingResult() && query.recordId === id),
    noteOwnWrite(id, record) {
      const exists = record !== undefined;
      const isRelevant = !record || matchesQuery(query, record);
      if (isRelevant && resultIds?.has(id) !== exists) unconfirmedWrites.set(id, exists);
      else unconfirmedWrites.delete(id);
    },
    close() {
      detachListener();
      setListenerState(undefined);
    },
  };
}
