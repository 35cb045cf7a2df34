import { countDaysBetween, clampDate, getExpenseWindow, isInRange } from './dates';
import type { CalendarDate, Trip } from './records';

export type DatedTrip = Trip & { start_date: CalendarDate; end_date: CalendarDate };

function hasDates(trip: Trip): trip is DatedTrip {
  return trip.start_date !== null && trip.end_date !== null;
}

/** Returns the trip with the fewest days between it and `today`; the first of them on a tie. */
function findNearestTrip(trips: readonly DatedTrip[], today: CalendarDate): DatedTrip | undefined {
  const distances = trips.map(({ start_date, end_date }) =>
    Math.abs(countDaysBetween(today, clampDate(today, { start: start_date, end: end_date }))),
  );
  return trips[distances.indexOf(Math.min(...distances))];
}

export function findCurrentOrNextTrip(
  trips: readonly Trip[],
  today: CalendarDate,
): DatedTrip | undefined {
  return findNearestTrip(
    trips.filter(hasDates).filter((trip) => trip.end_date >= today),
    today,
  );
}

/** Returns the trip that a new expense most likely belongs to: one that accepts today, if any. */
export function findLikelyTrip(trips: readonly Trip[], today: CalendarDate): DatedTrip | undefined {
  const datedTrips = trips.filter(hasDates);
  const tripsAcceptingToday = datedTrips.filter((trip) => {
    const expenseWindow = getExpenseWindow(trip);
    return expenseWindow !== undefined && isInRange(today, expenseWindow);
  });
  return findNearestTrip(tripsAcceptingToday, today) ?? findNearestTrip(datedTrips, today);
}
