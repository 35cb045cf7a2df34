import type { User } from '@waystamp/domain/records';
import { canReview } from '@waystamp/domain/routing';
import { getReference, readDocuments, type TransactionScope } from '../database/documents';
import { buildQuery, readQuery } from '../database/queries';
import { FailureError } from '../FailureError';

export function readActiveAdmins(
  { firestore, transaction }: TransactionScope,
  orgId: string,
): Promise<User[]> {
  const values = { org_id: orgId, active: true, role: 'admin' };
  return readQuery(transaction, buildQuery(firestore, 'usersByRole', values));
}

/** Reads a user whom an administrator of `orgId` may change. */
export async function readManagedUser(
  { firestore, transaction }: TransactionScope,
  orgId: string,
  userId: string,
): Promise<User> {
  const [user, purgeMarker] = await readDocuments(transaction, [
    getReference(firestore, 'users', userId),
    getReference(firestore, 'purgeMarkers', userId),
  ]);
  if (user?.org_id !== orgId) throw new FailureError({ reason: 'not_found' });
  if (purgeMarker) throw new FailureError({ reason: 'purge_in_progress' });
  return user;
}

/** Reads the approver or the successor of `user`, or throws `invalid_approver`. */
export async function readApprover(
  { firestore, transaction }: TransactionScope,
  user: User,
  approverId: string,
): Promise<User> {
  const approver = (await transaction.get(getReference(firestore, 'users', approverId))).data();
  if (approver?.org_id !== user.org_id || approver.id === user.id || !canReview(approver)) {
    throw new FailureError({ reason: 'invalid_approver' });
  }
  return approver;
}
