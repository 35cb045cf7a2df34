import type { User } from '@waystamp/domain/records';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { deriveId, getReference, type TransactionScope } from '../database/documents';
import type { EmailReservation } from '../database/serverRecords';

export function getReservationReference(
  firestore: Firestore,
  email: string,
): DocumentReference<EmailReservation> {
  return getReference(firestore, 'emailReservations', deriveId(email));
}

/** Reserves the address of `user`, and releases `previousEmail` if it differs. */
export function reserveEmail(
  { firestore, transaction }: TransactionScope,
  user: User,
  previousEmail: string | undefined,
): void {
  if (previousEmail === user.email) return;
  const reference = getReservationReference(firestore, user.email);
  transaction.set(reference, { id: reference.id, user_id: user.id });
  if (previousEmail !== undefined)
    transaction.delete(getReservationReference(firestore, previousEmail));
}
