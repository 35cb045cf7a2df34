import { toCalendarDate } from '@waystamp/domain/dates';
import { formatDate } from '@waystamp/domain/formatDates';
import type { CalendarDate, Instant } from '@waystamp/domain/records';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MINUTE_MS = 60_000;
const timeFormatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function isOnDate(instant: Instant, date: CalendarDate): boolean {
  return toCalendarDate(new Date(instant)) === date;
}

/** `Jan 4`, in the device's time zone. */
export function formatDay(instant: Instant, today: CalendarDate): string {
  return formatDate(toCalendarDate(new Date(instant)), today);
}

/** `Jan 4, 9:12 AM`. */
export function formatDayAndTime(instant: Instant, today: CalendarDate): string {
  return `${formatDay(instant, today)}, ${timeFormatter.format(instant)}`;
}

/** `9:12 AM` today, otherwise `Jan 4`. */
export function formatTimeOrDay(instant: Instant, today: CalendarDate): string {
  return isOnDate(instant, today) ? timeFormatter.format(instant) : formatDay(instant, today);
}

/** `5 hours`. At least `1 minute`, also when the device's clock is behind the server's. */
export function formatElapsedTime(since: Instant): string {
  return formatDistanceStrict(Math.max(Date.now(), since + MINUTE_MS), since, {
    roundingMethod: 'floor',
  });
}
