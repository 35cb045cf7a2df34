import { format } from 'date-fns/format';
import { isCalendarDate, toLocalDate, type TripDates } from './dates';
import type { CalendarDate } from './records';

function formatWithPattern(date: CalendarDate, pattern: string): string {
  return format(toLocalDate(date), pattern);
}

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** `Mar 2, 2027`. */
export function formatFullDate(date: CalendarDate): string {
  return formatWithPattern(date, 'MMM d, yyyy');
}

/** `Mar 2`, with the year if it is not the year of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? formatWithPattern(date, 'MMM d') : formatFullDate(date);
}

/** `Jan 11 – 14`, `Jan 30 – Feb 2` or `Nov 9 – 10, 2026`. Empty for a draft without dates. */
export function formatTripDates(trip: TripDates, today: CalendarDate): string {
  const [start, end] = [trip.start_date ?? '', trip.end_date ?? ''].filter(isCalendarDate);
  if (start === undefined) return '';
  if (end === undefined || end === start) return formatDate(start, today);
  if (!isSameYear(start, end)) return `${formatFullDate(start)} – ${formatFullDate(end)}`;

  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  const endPattern = (isSameMonth ? 'd' : 'MMM d') + (isSameYear(end, today) ? '' : ', yyyy');
  return `${formatWithPattern(start, 'MMM d')} – ${formatWithPattern(end, endPattern)}`;
}
