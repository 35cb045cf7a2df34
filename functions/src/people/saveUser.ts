import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Instant, User } from '@waystamp/domain/records';
import { canReview } from '@waystamp/domain/routing';
import type { UserFields } from '@waystamp/domain/schemas';
import { getReference, type TransactionScope } from '../database/documents';
import { readQuery } from '../database/queries';
import type { Organization, SignInChallenge } from '../database/serverRecords';
import { FailureError } from '../FailureError';
import { enqueueJob } from '../propagation/enqueueJob';
import { buildChallengesQuery } from '../signIn/challenges';
import { resolveDepartments } from './departments';
import { getReservationReference, reserveEmail } from './emailReservations';
import { readActiveAdmins, readApprover } from './readUsers';

interface UserChange {
  /** Undefined for a new user. */
  previous: User | undefined;
  next: User;
  /** Takes over the user's reports if `next` cannot review. */
  successorId: string | null;
}

/** The fields that other documents copy, or that routing depends on. */
const PROPAGATED_FIELDS = [
  'full_name',
  'role',
  'department',
  'approver_id',
  'approval_scope',
  'active',
] as const;

export function buildNewUser(
  id: string,
  fields: UserFields,
  organization: Organization,
  now: Instant,
): User {
  return {
    ...fields,
    id,
    org_id: organization.id,
    approver_name: null,
    phone: null,
    default_currency: organization.default_currency,
    push_enabled: true,
    active: true,
    session_version: 1,
    first_signed_in_at: null,
    deletion_requested_at: null,
    created_at: now,
  };
}

/** Checks a new or corrected address, and returns the open challenges that it voids. */
async function checkEmailChange(
  { firestore, transaction }: TransactionScope,
  { previous, next: { id, email } }: UserChange,
): Promise<SignInChallenge[]> {
  if (previous?.email === email) return [];
  if (previous?.first_signed_in_at) throw new FailureError({ reason: 'email_locked' });
  const reservation = await transaction.get(getReservationReference(firestore, email));
  if (reservation.exists) throw new FailureError({ reason: 'email_taken' });
  return previous ? readQuery(transaction, buildChallengesQuery(firestore, id)) : [];
}

function isActiveAdmin(user: User | undefined): boolean {
  return user?.role === 'admin' && user.active;
}

/** The query locks the other administrators, so two who demote each other cannot both commit. */
async function assertAdminRemains(
  scope: TransactionScope,
  { previous, next }: UserChange,
): Promise<void> {
  if (!isActiveAdmin(previous) || isActiveAdmin(next)) return;
  const admins = await readActiveAdmins(scope, next.org_id);
  if (admins.every(({ id }) => id === next.id)) throw new FailureError({ reason: 'last_admin' });
}

async function readApproverName(
  scope: TransactionScope,
  { previous, next }: UserChange,
): Promise<string | null> {
  if (next.approver_id === null) return null;
  // Only a new approver is validated: an unfinished hand-over must not block a deactivation.
  if (next.approver_id === previous?.approver_id) return previous.approver_name;
  return (await readApprover(scope, next, next.approver_id)).full_name;
}

function endsSessions({ previous, next }: UserChange): boolean {
  if (!previous) return false;
  return previous.role !== next.role || (previous.active && !next.active);
}

function needsPropagation(previous: User | undefined, user: User): boolean {
  if (!previous) return canReview(user);
  return PROPAGATED_FIELDS.some((field) => !isDeepStrictEqual(previous[field], user[field]));
}

/**
 * The only writer of the fields that administrators manage: it enforces their invariants and
 * returns the stored user. Copies and routes follow when `runJobsFor` runs after the commit.
 */
export async function saveUser(scope: TransactionScope, change: UserChange): Promise<User> {
  const { firestore, transaction } = scope;
  const { previous, next, successorId } = change;

  const voidedChallenges = await checkEmailChange(scope, change);
  await assertAdminRemains(scope, change);
  if (successorId !== null) await readApprover(scope, next, successorId);
  const approverName = await readApproverName(scope, change);
  const { fields, changedDepartments } = await resolveDepartments(
    scope,
    next.role === 'employee' ? { ...next, approval_scope: [] } : next,
    previous?.approval_scope ?? [],
  );

  const user: User = {
    ...next,
    ...fields,
    approver_name: approverName,
    session_version: next.session_version + (endsSessions(change) ? 1 : 0),
  };
  transaction.set(getReference(firestore, 'users', user.id), user);
  reserveEmail(scope, user, previous?.email);
  for (const department of changedDepartments) {
    transaction.set(getReference(firestore, 'departments', department.id), department);
  }
  for (const { id } of voidedChallenges) {
    transaction.delete(getReference(firestore, 'signInChallenges', id));
  }
  if (needsPropagation(previous, user)) {
    enqueueJob(scope, {
      id: randomUUID(),
      subject_type: 'user',
      subject_id: user.id,
      successor_id: successorId,
      is_renamed: previous !== undefined && previous.full_name !== user.full_name,
    });
  }
  return user;
}
