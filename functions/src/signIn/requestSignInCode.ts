import { randomUUID } from 'node:crypto';
import type { User } from '@waystamp/domain/records';
import { CODE_LIFETIME_MINUTES } from '@waystamp/domain/signIn';
import { Timestamp } from 'firebase-admin/firestore';
import { runTransaction } from '../database/documents';
import type { SignInChallenge, UnusedCode } from '../database/serverRecords';
import { defineCallable } from '../defineCallable';
import type { Dependencies } from '../dependencies';
import { MINUTE_MS } from '../durations';
import { FailureError } from '../FailureError';
import { buildSignInMail } from '../mail/messages';
import { trySendMail } from '../mail/trySendMail';
import { addUnusedCode, isGuessBudgetExhausted } from './accountCounters';
import { closeChallenge, readActiveAccount, writeChallenge } from './challenges';
import { computeKeyedHash, generateCode, hashCode, isDeviceTokenValid } from './credentials';
import { findAccount } from './findAccount';
import { allowAnyone } from './session';

type RequestSource = Pick<UnusedCode, 'source_hash' | 'is_known_device'>;

function identifySource(
  key: string,
  userId: string,
  deviceToken: string | null,
  callerAddress: string,
): RequestSource {
  const isKnownDevice = deviceToken !== null && isDeviceTokenValid(key, userId, deviceToken);
  return {
    source_hash: computeKeyedHash(key, 'source', isKnownDevice ? deviceToken : callerAddress),
    is_known_device: isKnownDevice,
  };
}

/** Earlier challenges stay open, so that a stranger's request cannot void the owner's code. */
function openChallenge(
  { firestore, getNow, getHashKey }: Dependencies,
  recipient: User,
  source: RequestSource,
): Promise<{ challenge: SignInChallenge; code: string }> {
  const id = randomUUID();
  return runTransaction(firestore, async (scope) => {
    const { user, counters } = await readActiveAccount(scope, recipient.id);
    // An administrator may have corrected the address since it was looked up.
    if (user.email !== recipient.email) throw new FailureError({ reason: 'inactive' });

    const now = getNow();
    const expiresAt = now + CODE_LIFETIME_MINUTES * MINUTE_MS;
    const codeFormat = isGuessBudgetExhausted(counters, now) ? 'long' : 'short';
    const code = generateCode(codeFormat);
    const challenge: SignInChallenge = {
      id,
      user_id: user.id,
      code_hash: hashCode(getHashKey(), id, code),
      code_format: codeFormat,
      attempt_count: 0,
      expires_at: expiresAt,
      delete_at: Timestamp.fromMillis(expiresAt),
    };
    const unusedCode = { ...source, challenge_id: id, at: now };
    writeChallenge(scope, challenge, addUnusedCode(counters, unusedCode));
    return { challenge, code };
  });
}

export const requestSignInCode = defineCallable(
  'requestSignInCode',
  allowAnyone,
  async (dependencies, { input, callerAddress }) => {
    const { firestore, mailer, getHashKey } = dependencies;
    const user = await findAccount(dependencies, input.email, callerAddress);
    if (!user) throw new FailureError({ reason: 'inactive' });

    const source = identifySource(getHashKey(), user.id, input.deviceToken, callerAddress);
    const { challenge, code } = await openChallenge(dependencies, user, source);
    if (await trySendMail(mailer, buildSignInMail(user.email, code))) {
      return { challengeId: challenge.id, codeFormat: challenge.code_format };
    }

    await runTransaction(firestore, async (scope) => {
      const { counters } = await readActiveAccount(scope, user.id);
      closeChallenge(scope, challenge.id, counters);
    });
    throw new FailureError({ reason: 'mail_failed' });
  },
);
