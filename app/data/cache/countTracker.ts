import type { Backend } from '../backend';
import type { BaseContext } from '../session/context';
import type { ServerConnection } from '../session/serverConnection';
import type { CachedRecord, SessionState } from '../session/state';
import {
  countCachedRecords,
  isCounted,
  listCounters,
  type Counter,
  type CounterName,
} from './counters';
import { PAGE_SIZE, selectCachedRecords } from './query';
import { isQueryComplete } from './recordCache';

/** Maintains `serverCounts`. The server counts only where the cache is incomplete. */
export interface CountTracker {
  /** Counts `name` again, or every counter. */
  recount: (name?: CounterName) => void;
}

const RECOUNT_DELAY_MS = 250;
const RETRY_DELAY_MS = 15_000;

/** Returns the known change of the count, and whether the server's count may have changed. */
function compareStates(
  counter: Counter,
  state: SessionState,
  previous: SessionState,
): { delta: number; isOutdated: boolean } {
  const before: ReadonlyMap<string, CachedRecord> = previous.records[counter.query.collection];
  const after: ReadonlyMap<string, CachedRecord> = state.records[counter.query.collection];
  const change = { delta: 0, isOutdated: false };
  if (before === after) return change;

  function addChange(oldRecord: CachedRecord | undefined, newRecord?: CachedRecord): void {
    const delta =
      Number(isCounted(counter, newRecord, state.records)) -
      Number(isCounted(counter, oldRecord, state.records));
    change.delta += delta;
    change.isOutdated ||= delta !== 0 || !oldRecord || !newRecord;
  }
  before.forEach((record, id) => {
    if (after.get(id) !== record) addChange(record, after.get(id));
  });
  after.forEach((record, id) => {
    if (before.has(id)) return;
    // A newly cached record may be counted already, unless this device has just created it.
    if (state.drafts.get(id)?.baseRevision === 0) addChange(undefined, record);
    else change.isOutdated = true;
  });
  return change;
}

export function startCountTracker(
  { store, scope, queries }: BaseContext,
  server: ServerConnection,
): CountTracker {
  const counters = listCounters(store.getState().user, queries);
  const outdatedCounters = new Set(counters);
  const timer = scope.createTimer(() => void recountOutdated());
  let isCounting = false;

  function setCount({ name }: Counter, count: number): void {
    const { serverCounts } = store.getState();
    if (serverCounts[name] === count) return;
    store.setState({ serverCounts: { ...serverCounts, [name]: count } });
  }

  function listCancelledTripIds({ records }: SessionState): string[] {
    const trips = selectCachedRecords(records, queries.trips('cancelled'));
    return trips.slice(0, PAGE_SIZE).map(({ id }) => id);
  }

  async function fetchCount(backend: Backend, { name, query }: Counter): Promise<number> {
    const count = await backend.countRecords(query);
    const tripIds = name === 'draftExpenses' ? listCancelledTripIds(store.getState()) : [];
    if (count === 0 || tripIds.length === 0) return count;
    return count - (await backend.countRecords(queries.draftExpensesOfTrips(tripIds)));
  }

  async function updateCount(counter: Counter): Promise<void> {
    const { completeQueryKeys, records } = store.getState();
    outdatedCounters.delete(counter);
    if (isQueryComplete(completeQueryKeys, counter.query)) {
      return setCount(counter, countCachedRecords(counter, records));
    }
    try {
      setCount(counter, await server.request(({ backend }) => fetchCount(backend, counter)));
    } catch {
      outdatedCounters.add(counter);
      timer.restart(RETRY_DELAY_MS);
    }
  }

  /** Each first page outdates counts, so counting waits for all of them. */
  function canCount({ isOnline, listeners }: SessionState): boolean {
    const isLoading = queries.warm.some(({ key }) => listeners.get(key)?.status === 'pending');
    return isOnline && !isLoading && !isCounting && outdatedCounters.size > 0;
  }

  function scheduleRecount(): void {
    if (canCount(store.getState())) timer.startIfIdle(RECOUNT_DELAY_MS);
  }

  async function recountOutdated(): Promise<void> {
    if (!canCount(store.getState())) return;
    isCounting = true;
    await Promise.all([...outdatedCounters].map(updateCount));
    isCounting = false;
    scheduleRecount();
  }

  function refreshCount(name?: CounterName): void {
    for (const counter of counters) {
      if (name === undefined || name === counter.name) outdatedCounters.add(counter);
    }
    timer.restart(0);
  }

  function handleRecordsChange(state: SessionState, previous: SessionState): void {
    const haveCancelledTripsChanged =
      state.records.travelRequests !== previous.records.travelRequests &&
      listCancelledTripIds(state).join() !== listCancelledTripIds(previous).join();
    for (const counter of counters) {
      const { delta, isOutdated } = compareStates(counter, state, previous);
      if (isOutdated || haveCancelledTripsChanged) outdatedCounters.add(counter);
      const count = state.serverCounts[counter.name];
      if (count !== undefined) setCount(counter, Math.max(0, count + delta));
    }
  }

  store.subscribe((state, previous) => {
    if (state.records !== previous.records) handleRecordsChange(state, previous);
    if (state.isOnline && !previous.isOnline) refreshCount();
    scheduleRecount();
  });

  return { recount: refreshCount };
}
