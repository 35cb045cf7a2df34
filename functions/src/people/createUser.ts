import { getReference, runTransaction } from '../database/documents';
import { defineCallable } from '../defineCallable';
import { FailureError } from '../FailureError';
import { runJobsFor } from '../propagation/runJobs';
import { requireAdmin } from '../signIn/session';
import { readOrganization } from './readOrganization';
import { buildNewUser, saveUser } from './saveUser';
import { sendWelcome } from './welcome';

export const createUser = defineCallable(
  'createUser',
  requireAdmin,
  async (dependencies, { input: { userId, fields }, caller }) => {
    const { firestore, getNow } = dependencies;
    const organization = await readOrganization(firestore, caller.org_id);

    const user = await runTransaction(firestore, async (scope) => {
      const reference = getReference(firestore, 'users', userId);
      // After a lost reply the form is sent again with the same id, possibly with corrections.
      const previous = (await scope.transaction.get(reference)).data();
      if (previous && (previous.org_id !== caller.org_id || previous.first_signed_in_at !== null)) {
        throw new FailureError({ reason: 'forbidden' });
      }
      const next = previous
        ? { ...previous, ...fields }
        : buildNewUser(userId, fields, organization, getNow());
      return saveUser(scope, { previous, next, successorId: null });
    });

    await runJobsFor(dependencies, user.id);
    return { user, isWelcomeSent: await sendWelcome(dependencies, user, organization) };
  },
);
