import type { Instant } from '@waystamp/domain/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { FailureError } from '../FailureError';

/** A sliding window over events that are stored oldest first. */
interface RateLimit {
  maxCount: number;
  windowMs: number;
}

interface TimedEvent {
  at: Instant;
}

export const RATE_LIMITS = {
  wrongGuessesPerAccount: { maxCount: 20, windowMs: 30 * DAY_MS },
  unusedCodesPerSource: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  unusedCodesPerAccount: { maxCount: 30, windowMs: HOUR_MS },
  unknownEmailsPerCaller: { maxCount: 30, windowMs: 10 * MINUTE_MS },
} satisfies Record<string, RateLimit>;

export function keepRecentEvents<Event extends TimedEvent>(
  events: readonly Event[],
  { windowMs }: RateLimit,
  now: Instant,
): Event[] {
  return events.filter(({ at }) => at + windowMs > now);
}

/** Returns the time until `limit` admits another event, or 0 if it does now. */
export function computeDelayMs(
  events: readonly TimedEvent[],
  limit: RateLimit,
  now: Instant,
): number {
  const blockingEvent = keepRecentEvents(events, limit, now).at(-limit.maxCount);
  return blockingEvent ? blockingEvent.at + limit.windowMs - now : 0;
}

export function assertNoDelay(delayMs: number): void {
  if (delayMs === 0) return;
  throw new FailureError({ reason: 'rate_limited', retryAfterSeconds: Math.ceil(delayMs / 1000) });
}
