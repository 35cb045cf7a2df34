import type { User } from '@waystamp/domain/records';
import type { Firestore } from 'firebase-admin/firestore';
import { getReference, runTransaction } from '../database/documents';
import { buildQuery, deleteMatches } from '../database/queries';
import { defineCallable } from '../defineCallable';
import type { Dependencies } from '../dependencies';
import { FailureError } from '../FailureError';
import { rewriteActor } from '../propagation/rewriteActor';
import { runJobsFor } from '../propagation/runJobs';
import { buildChallengesQuery } from '../signIn/challenges';
import { requireAdmin } from '../signIn/session';
import { buildExpenseDaysQuery } from '../workflow/expenseDays';
import { deleteAuthAccount } from './authAccounts';
import { getReservationReference } from './emailReservations';
import { confirmRemovedFiles, listPendingFiles } from './purgeFiles';

const PURGED_ACTOR = { actor_id: null, actor_name: 'Former employee' };

/** The collections whose document ids are user ids. */
const PER_USER_COLLECTIONS = ['users', 'accountCounters', 'lastReminders', 'purgeMarkers'] as const;

/** Blocks edits and reactivation of the user. Returns the user, unless they no longer exist. */
function markPurgeStarted(
  firestore: Firestore,
  orgId: string,
  userId: string,
): Promise<User | undefined> {
  return runTransaction(firestore, async ({ transaction }) => {
    const user = (await transaction.get(getReference(firestore, 'users', userId))).data();
    if (!user) return undefined;
    if (user.org_id !== orgId) throw new FailureError({ reason: 'not_found' });
    if (user.active) throw new FailureError({ reason: 'user_still_active' });
    transaction.set(getReference(firestore, 'purgeMarkers', userId), { id: userId });
    return user;
  });
}

/** Every step is idempotent, and the user document goes last, so a rerun completes the rest. */
async function deleteUserRecords(
  dependencies: Dependencies,
  { id: userId, email }: User,
): Promise<void> {
  const { firestore, auth } = dependencies;
  await runJobsFor(dependencies, userId);

  // Items go first: while one exists, a decision on it can add an approval and a notification.
  const queries = [
    buildQuery(firestore, 'expensesByOwner', { owner_id: userId }),
    buildQuery(firestore, 'tripsByOwner', { owner_id: userId }),
    buildQuery(firestore, 'approvalsByOwner', { owner_id: userId }),
    buildQuery(firestore, 'notificationsByRecipient', { user_id: userId }),
    buildQuery(firestore, 'notificationsByMention', { mentioned_user_ids: userId }),
    buildQuery(firestore, 'deviceTokensByUser', { user_id: userId }),
    buildChallengesQuery(firestore, userId),
    buildExpenseDaysQuery(firestore, userId),
  ];
  for (const query of queries) await deleteMatches(query);
  await rewriteActor(firestore, userId, PURGED_ACTOR);
  await deleteAuthAccount(auth, userId);

  const batch = firestore.batch();
  for (const name of PER_USER_COLLECTIONS) batch.delete(getReference(firestore, name, userId));
  batch.delete(getReservationReference(firestore, email));
  await batch.commit();
}

/** The server has no MediaStore, so it lists files until the caller has removed them all. */
export const purgeUser = defineCallable(
  'purgeUser',
  requireAdmin,
  async (dependencies, { input: { userId, removedFileIds }, caller }) => {
    const { firestore } = dependencies;
    const user = await markPurgeStarted(firestore, caller.org_id, userId);
    if (!user) return { pendingFiles: [] };

    await confirmRemovedFiles(firestore, userId, removedFileIds);
    const pendingFiles = await listPendingFiles(firestore, userId);
    if (pendingFiles.length === 0) await deleteUserRecords(dependencies, user);
    return { pendingFiles };
  },
);
