import { getReference, runTransaction } from '../database/documents';
import { defineCallable } from '../defineCallable';
import { buildNotifications, writeNotifications } from '../notifications/notifications';
import { requireMember } from '../signIn/session';
import { readActiveAdmins } from './readUsers';

/** Records the request and notifies the administrators. A repeated request writes nothing. */
export const requestDeletion = defineCallable(
  'requestDeletion',
  requireMember,
  async ({ firestore, getNow }, { caller }) => {
    await runTransaction(firestore, async (scope) => {
      const reference = getReference(firestore, 'users', caller.id);
      const user = (await scope.transaction.get(reference)).data();
      if (user?.deletion_requested_at !== null) return;

      const adminIds = (await readActiveAdmins(scope, user.org_id)).map(({ id }) => id);
      const now = getNow();
      const notifications = buildNotifications(`deletion:${user.id}`, adminIds, {
        org_id: user.org_id,
        kind: 'announcement',
        action: null,
        item_type: 'user',
        item_id: user.id,
        title: 'Data deletion requested',
        body: `${user.full_name} asks for their data to be deleted. Deactivate the account, then purge its data.`,
        mentioned_user_ids: [user.id],
        created_at: now,
      });
      scope.transaction.update(reference, { deletion_requested_at: now });
      writeNotifications(scope, notifications);
    });
    return null;
  },
);
