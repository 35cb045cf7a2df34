import { clampDate, getExpenseWindow } from '@waystamp/domain/dates';
import type { Expense } from '@waystamp/domain/records';
import { findLikelyTrip } from '@waystamp/domain/tripSelection';
import { useMemo, useState } from 'react';
import { useCategories } from '../../data/hooks/directory';
import { useExpenses, useItem, useTrips } from '../../data/hooks/items';
import { useCurrentUser, useToday } from '../../data/hooks/session';
import type { StackParamList } from '../../navigation/routes';
import type { ExpenseDefaults } from './expenseFormValues';

function findLastCreated(expenses: readonly Expense[]): Expense | undefined {
  return [...expenses].sort((first, second) => second.created_at - first.created_at)[0];
}

/** Returns what a new expense starts with. It is undefined while loading, and then never changes. */
export function useExpenseDefaults({
  tripId,
  previousId,
}: StackParamList['NewExpense']): ExpenseDefaults | undefined {
  const user = useCurrentUser();
  const today = useToday();
  const categories = useCategories();
  const approvedTrips = useTrips({ status: 'approved' });
  const likelyTrip = useMemo(
    () => findLikelyTrip(approvedTrips.items, today),
    [approvedTrips.items, today],
  );
  const previousExpense = useItem('expense', previousId ?? null).record;
  const trip = useItem('trip', previousExpense?.trip_id ?? tripId ?? likelyTrip?.id ?? null).record;
  const tripExpenses = useExpenses({ tripId: trip?.id }).items;
  const [defaults, setDefaults] = useState<ExpenseDefaults>();

  if (!defaults && (trip || approvedTrips.status !== 'loading')) {
    const template = previousExpense ?? findLastCreated(tripExpenses);
    const category = categories.items.find(
      ({ id, active }) => active && id === template?.category_id,
    );
    const date = previousExpense?.spent_on ?? today;
    const expenseWindow = trip && getExpenseWindow(trip);
    setDefaults({
      trip_id: trip?.id ?? null,
      spent_on: expenseWindow ? clampDate(date, expenseWindow) : date,
      category_id: category?.id ?? null,
      currency: template?.currency ?? trip?.currency ?? user.default_currency,
    });
  }
  return defaults;
}
