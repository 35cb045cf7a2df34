import type { User } from '@waystamp/domain/records';
import type { Firestore, Query } from 'firebase-admin/firestore';
import {
  getCollection,
  getReference,
  readDocuments,
  type TransactionScope,
} from '../database/documents';
import type { AccountCounters, SignInChallenge } from '../database/serverRecords';
import { FailureError } from '../FailureError';
import { createAccountCounters, removeUnusedCode } from './accountCounters';

export function buildChallengesQuery(firestore: Firestore, userId: string): Query<SignInChallenge> {
  return getCollection(firestore, 'signInChallenges').where('user_id', '==', userId);
}

/** Reads the account that a challenge belongs to, or throws `inactive`. */
export async function readActiveAccount(
  { firestore, transaction }: TransactionScope,
  userId: string,
): Promise<{ user: User; counters: AccountCounters }> {
  const [user, counters = createAccountCounters(userId)] = await readDocuments(transaction, [
    getReference(firestore, 'users', userId),
    getReference(firestore, 'accountCounters', userId),
  ]);
  if (!user?.active) throw new FailureError({ reason: 'inactive' });
  return { user, counters };
}

export function writeChallenge(
  { firestore, transaction }: TransactionScope,
  challenge: SignInChallenge,
  counters: AccountCounters,
): void {
  transaction.set(getReference(firestore, 'signInChallenges', challenge.id), challenge);
  transaction.set(getReference(firestore, 'accountCounters', counters.id), counters);
}

/** Deletes a challenge whose code was used or never mailed, and frees its mail allowance. */
export function closeChallenge(
  { firestore, transaction }: TransactionScope,
  challengeId: string,
  counters: AccountCounters,
): void {
  transaction.delete(getReference(firestore, 'signInChallenges', challengeId));
  transaction.set(
    getReference(firestore, 'accountCounters', counters.id),
    removeUnusedCode(counters, challengeId),
  );
}
