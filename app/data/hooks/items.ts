import type {
  CalendarDate,
  Expense,
  Item,
  ItemOf,
  ItemType,
  SpendLine,
  Status,
  Trip,
} from '@waystamp/domain/records';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { loadTripSpend } from '../cache/tripSpend';
import type { ExpenseFilter, QueueFilter } from '../cache/userQueries';
import { createItemView } from '../views/itemView';
import { createListView } from '../views/listView';
import { useIsOnline } from './session';
import type { ListState, RecordState } from './types';
import { useSession, useView } from './useView';

export function useTrips({ status }: { status?: Status }): ListState<Trip> {
  const session = useSession();
  const view = useMemo(
    () => createListView(session, [session.queries.trips(status)]),
    [session, status],
  );
  return useView(view);
}

export function useExpenses({ status, tripId }: ExpenseFilter): ListState<Expense> {
  const session = useSession();
  const view = useMemo(
    () => createListView(session, [session.queries.expenses({ status, tripId })]),
    [session, status, tripId],
  );
  return useView(view);
}

export function useExpensesOnDate(date: CalendarDate | null): Expense[] {
  const session = useSession();
  const view = useMemo(
    () => createListView(session, date ? [session.queries.expensesOnDate(date)] : []),
    [session, date],
  );
  return useView(view).items;
}

export function useReviewQueue(filter: QueueFilter): ListState<Item> {
  const session = useSession();
  const view = useMemo(
    () => createListView(session, session.queries.reviewQueue(filter)),
    [session, filter],
  );
  return useView(view);
}

export function useItem<Type extends ItemType>(
  type: Type,
  id: string | null,
): RecordState<ItemOf<Type>> {
  return useView(useMemo(() => createItemView(type, id), [type, id]));
}

/** The spend of the trip of an expense under review. The last known value shows while it reloads. */
export function useTripSpend({ id, trip_id, revision }: Expense): SpendLine[] | undefined {
  const session = useSession();
  const isOnline = useIsOnline();
  useEffect(
    () => (isOnline && trip_id ? loadTripSpend(session, id, trip_id) : undefined),
    [session, isOnline, id, trip_id, revision],
  );
  return useStore(session.store, ({ tripSpend }) => (trip_id ? tripSpend.get(trip_id) : undefined));
}
