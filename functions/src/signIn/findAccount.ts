import type { User } from '@waystamp/domain/records';
import { Timestamp } from 'firebase-admin/firestore';
import { getReference, runTransaction } from '../database/documents';
import { buildQuery, toRecords } from '../database/queries';
import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from './credentials';
import { assertNoDelay, computeDelayMs, keepRecentEvents, RATE_LIMITS } from './rateLimits';

const { unknownEmailsPerCaller } = RATE_LIMITS;

/**
 * Returns the active user with `email`. Unknown and inactive addresses count against the caller
 * address; past the limit every address is `rate_limited`, so that replies reveal no accounts.
 */
export async function findAccount(
  { firestore, getNow, getHashKey }: Dependencies,
  email: string,
  callerAddress: string,
): Promise<User | undefined> {
  const { docs } = await buildQuery(firestore, 'usersByEmail', { email }).get();
  const user = toRecords(docs).find(({ active }) => active);

  const callerHash = computeKeyedHash(getHashKey(), 'source', callerAddress);
  const emailHash = computeKeyedHash(getHashKey(), 'email', email);
  const countersReference = getReference(firestore, 'callerCounters', callerHash);
  await runTransaction(firestore, async ({ transaction }) => {
    const unknownEmails = (await transaction.get(countersReference)).data()?.unknown_emails ?? [];
    const now = getNow();
    assertNoDelay(computeDelayMs(unknownEmails, unknownEmailsPerCaller, now));
    if (user) return;

    // An address counts once, so that one person who repeats a typo cannot block an office.
    const otherEmails = keepRecentEvents(unknownEmails, unknownEmailsPerCaller, now).filter(
      ({ email_hash }) => email_hash !== emailHash,
    );
    transaction.set(countersReference, {
      id: callerHash,
      unknown_emails: [...otherEmails, { email_hash: emailHash, at: now }],
      delete_at: Timestamp.fromMillis(now + unknownEmailsPerCaller.windowMs),
    });
  });
  return user;
}
