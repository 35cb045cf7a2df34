import type { Instant } from '@waystamp/domain/records';
import { getRelativeDate } from '../builders/trips';

const MINUTE_MS = 60_000;
/** No event of today lies further back than this. */
const TODAY_SPAN_MS = 6 * 60 * MINUTE_MS;

/** Returns the local `time` (`HH:MM`) on the day `dayCount` days from today. */
export function getRelativeInstant(dayCount: number, time: string): Instant {
  return new Date(`${getRelativeDate(dayCount)}T${time}`).getTime();
}

/** Returns `minuteCount` minutes ago. Early in the day the span shrinks, so it is still today. */
export function getInstantToday(minuteCount: number): Instant {
  const scale = Math.min(1, (Date.now() - getRelativeInstant(0, '00:00')) / TODAY_SPAN_MS);
  return Date.now() - Math.round(minuteCount * MINUTE_MS * scale);
}
