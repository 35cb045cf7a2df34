import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate, Instant, TripContent } from './records';

/** Both ends are included. `YYYY-MM-DD` strings compare in calendar order. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export type TripDates = Pick<TripContent, 'start_date' | 'end_date'>;

export const MAX_DAYS_IN_PAST = 30;
const EXPENSE_DAYS_BEFORE_TRIP = 3;
const EXPENSE_DAYS_AFTER_TRIP = 7;

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the start of `date` in the local time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

/** Returns the date at `now` for a device that is `utcOffsetMinutes` east of UTC. */
export function getDateAtOffset(now: Instant, utcOffsetMinutes: number): CalendarDate {
  return new Date(now + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function getEarliestTripStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -MAX_DAYS_IN_PAST);
}

/** Returns the dates that the trip's expenses may have, or undefined if the trip lacks a date. */
export function getExpenseWindow({ start_date, end_date }: TripDates): DateRange | undefined {
  if (start_date === null || end_date === null) return undefined;
  return {
    start: addCalendarDays(start_date, -EXPENSE_DAYS_BEFORE_TRIP),
    end: addCalendarDays(end_date, EXPENSE_DAYS_AFTER_TRIP),
  };
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}

export function clampDate(date: CalendarDate, range: DateRange): CalendarDate {
  if (date < range.start) return range.start;
  return date > range.end ? range.end : date;
}
