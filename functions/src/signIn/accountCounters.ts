import type { Instant } from '@waystamp/domain/records';
import type { AccountCounters, UnusedCode } from '../database/serverRecords';
import { assertNoDelay, computeDelayMs, keepRecentEvents, RATE_LIMITS } from './rateLimits';

const { wrongGuessesPerAccount, unusedCodesPerAccount, unusedCodesPerSource } = RATE_LIMITS;

export function createAccountCounters(userId: string): AccountCounters {
  return { id: userId, wrong_guesses: [], unused_codes: [] };
}

export function isGuessBudgetExhausted(counters: AccountCounters, now: Instant): boolean {
  return computeDelayMs(counters.wrong_guesses, wrongGuessesPerAccount, now) > 0;
}

export function addWrongGuess(counters: AccountCounters, now: Instant): AccountCounters {
  const recentGuesses = keepRecentEvents(counters.wrong_guesses, wrongGuessesPerAccount, now);
  return { ...counters, wrong_guesses: [...recentGuesses, { at: now }] };
}

/**
 * Counts a code that is about to be mailed, or throws `rate_limited`. Known devices are outside
 * the account's limit, so that a flood of requests cannot delay them.
 */
export function addUnusedCode(counters: AccountCounters, code: UnusedCode): AccountCounters {
  const recentCodes = keepRecentEvents(counters.unused_codes, unusedCodesPerAccount, code.at);
  const sourceCodes = recentCodes.filter(({ source_hash }) => source_hash === code.source_hash);
  const unknownDeviceCodes = recentCodes.filter(({ is_known_device }) => !is_known_device);
  assertNoDelay(
    Math.max(
      computeDelayMs(sourceCodes, unusedCodesPerSource, code.at),
      code.is_known_device ? 0 : computeDelayMs(unknownDeviceCodes, unusedCodesPerAccount, code.at),
    ),
  );
  return { ...counters, unused_codes: [...recentCodes, code] };
}

export function removeUnusedCode(counters: AccountCounters, challengeId: string): AccountCounters {
  const otherCodes = counters.unused_codes.filter((code) => code.challenge_id !== challengeId);
  return { ...counters, unused_codes: otherCodes };
}
