import type { User } from '@waystamp/domain/records';
import type { UserFields } from '@waystamp/domain/schemas';
import { runTransaction } from '../database/documents';
import { defineCallable } from '../defineCallable';
import type { Dependencies } from '../dependencies';
import { runJobsFor } from '../propagation/runJobs';
import { requireAdmin } from '../signIn/session';
import { readManagedUser } from './readUsers';
import { saveUser } from './saveUser';

interface UserEdit {
  userId: string;
  fields: UserFields | Pick<User, 'active'>;
  successorId: string | null;
}

async function editUser(
  dependencies: Dependencies,
  admin: User,
  { userId, fields, successorId }: UserEdit,
): Promise<{ user: User }> {
  const user = await runTransaction(dependencies.firestore, async (scope) => {
    const previous = await readManagedUser(scope, admin.org_id, userId);
    return saveUser(scope, { previous, next: { ...previous, ...fields }, successorId });
  });
  await runJobsFor(dependencies, userId);
  return { user };
}

export const updateUser = defineCallable(
  'updateUser',
  requireAdmin,
  (dependencies, { input, caller }) => editUser(dependencies, caller, input),
);

export const deactivateUser = defineCallable(
  'deactivateUser',
  requireAdmin,
  (dependencies, { input, caller }) =>
    editUser(dependencies, caller, { ...input, fields: { active: false } }),
);

export const reactivateUser = defineCallable(
  'reactivateUser',
  requireAdmin,
  (dependencies, { input, caller }) =>
    editUser(dependencies, caller, { ...input, fields: { active: true }, successorId: null }),
);
