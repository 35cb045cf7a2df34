import type { CallableInput } from '@waystamp/domain/contracts';
import type { User } from '@waystamp/domain/records';
import { normalizeCode } from '@waystamp/domain/signIn';
import { getReference, runTransaction, type TransactionScope } from '../database/documents';
import { defineCallable } from '../defineCallable';
import type { Dependencies } from '../dependencies';
import { FailureError } from '../FailureError';
import { ensureAuthAccount } from '../people/authAccounts';
import { addWrongGuess, isGuessBudgetExhausted } from './accountCounters';
import { closeChallenge, readActiveAccount, writeChallenge } from './challenges';
import { createDeviceToken, isCodeCorrect } from './credentials';
import { allowAnyone, createSessionClaims } from './session';

const MAX_ATTEMPTS = 5;

type AttemptResult = { user: User } | { remainingAttempts: number };

async function attemptCode(
  scope: TransactionScope,
  { getNow, getHashKey }: Dependencies,
  { challengeId, code }: CallableInput<'verifySignInCode'>,
): Promise<AttemptResult> {
  const { firestore, transaction } = scope;
  const challengeReference = getReference(firestore, 'signInChallenges', challengeId);
  const challenge = (await transaction.get(challengeReference)).data();
  const now = getNow();
  if (!challenge || challenge.expires_at <= now || challenge.attempt_count >= MAX_ATTEMPTS) {
    throw new FailureError({ reason: 'code_expired' });
  }

  const { user, counters } = await readActiveAccount(scope, challenge.user_id);
  // Only short codes are guessable, so only they are subject to the account's guess budget.
  const isShortCode = challenge.code_format === 'short';
  if (isShortCode && isGuessBudgetExhausted(counters, now)) {
    throw new FailureError({ reason: 'code_expired' });
  }

  if (!isCodeCorrect(getHashKey(), challenge, normalizeCode(code))) {
    const attemptCount = challenge.attempt_count + 1;
    const nextCounters = isShortCode ? addWrongGuess(counters, now) : counters;
    writeChallenge(scope, { ...challenge, attempt_count: attemptCount }, nextCounters);
    // A throw would discard the writes that count this attempt.
    return { remainingAttempts: MAX_ATTEMPTS - attemptCount };
  }

  closeChallenge(scope, challengeId, counters);
  if (user.first_signed_in_at !== null) return { user };
  transaction.update(getReference(firestore, 'users', user.id), { first_signed_in_at: now });
  return { user: { ...user, first_signed_in_at: now } };
}

export const verifySignInCode = defineCallable(
  'verifySignInCode',
  allowAnyone,
  async (dependencies, { input }) => {
    const { firestore, auth, getNow, getHashKey } = dependencies;
    const result = await runTransaction(firestore, (scope) =>
      attemptCode(scope, dependencies, input),
    );
    if (!('user' in result)) throw new FailureError({ reason: 'wrong_code', ...result });

    const { user } = result;
    await ensureAuthAccount(auth, user.id);
    return {
      customToken: await auth.createCustomToken(user.id, createSessionClaims(user, getNow())),
      deviceToken: createDeviceToken(getHashKey(), user.id),
      user,
    };
  },
);
