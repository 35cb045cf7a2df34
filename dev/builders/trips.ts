import { addCalendarDays, toCalendarDate } from '@waystamp/domain/dates';
import type { CalendarDate, Trip, TripContent, User } from '@waystamp/domain/records';
import { applyHistory, createDraft, splitHistory, type History } from './workflow';

/** Returns the local date `dayCount` days from today. */
export function getRelativeDate(dayCount: number): CalendarDate {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}

/** Creates a trip in any status: by default a draft to Berlin, on day 2 of 4 today. */
export async function createTrip(
  owner: User,
  options: History & Partial<TripContent> = {},
): Promise<Trip> {
  const [history, overrides] = splitHistory(options);
  // Only a trip that has not started can be cancelled.
  const startDate =
    overrides.start_date ?? getRelativeDate(history.status === 'cancelled' ? 7 : -1);
  const content: TripContent = {
    purpose: 'Customer workshop',
    dest_city: 'Berlin',
    dest_country: 'DE',
    start_date: startDate,
    end_date: addCalendarDays(startDate, 3),
    transport: 'rail',
    lodging: true,
    est_amount: 1400,
    unparsed_amount: null,
    currency: 'EUR',
    notes: null,
    ...overrides,
  };
  return applyHistory(await createDraft('trip', owner, content, history.createdAt), history);
}
