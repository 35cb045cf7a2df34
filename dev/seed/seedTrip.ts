import type { TripContent, User } from '@waystamp/domain/records';
import { createExpense, type ExpenseOptions } from '../builders/expenses';
import { createTrip, getRelativeDate } from '../builders/trips';
import type { History } from '../builders/workflow';

/** Days are counted from today. */
export interface SampleTrip extends History, Partial<TripContent> {
  days: [first: number, last: number];
  expenses?: SampleExpense[];
}

export interface SampleExpense extends ExpenseOptions {
  day: number;
}

export async function seedTrip(owner: User, sample: SampleTrip): Promise<void> {
  const { days, expenses = [], ...options } = sample;
  const [start_date, end_date] = days.map(getRelativeDate);
  const trip = await createTrip(owner, { ...options, start_date, end_date });
  // In order, because an expense's flags depend on those submitted before it.
  for (const { day, ...expense } of expenses) {
    await createExpense(trip, { ...expense, spent_on: getRelativeDate(day) });
  }
}
