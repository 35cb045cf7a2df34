import { getDateAtOffset } from '@waystamp/domain/dates';
import type { CalendarDate, Instant } from '@waystamp/domain/records';

export function getUtcOffsetMinutes(): number {
  return 0 - new Date().getTimezoneOffset();
}

export function getServerTime({ clockOffsetMs }: { clockOffsetMs: number }): Instant {
  return Date.now() + clockOffsetMs;
}

export function computeToday(clockOffsetMs: number): CalendarDate {
  return getDateAtOffset(getServerTime({ clockOffsetMs }), getUtcOffsetMinutes());
}
