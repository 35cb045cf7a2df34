import { getCollection, readByIds, runTransaction } from '../database/documents';
import { buildQuery, readPages } from '../database/queries';
import { defineCallable } from '../defineCallable';
import { requireAdmin } from '../signIn/session';
import { buildNotifications, writeNotifications, type NotificationContent } from './notifications';

/** Notifies every active member. A repeated `requestId` reaches only those who were missed. */
export const sendAnnouncement = defineCallable(
  'sendAnnouncement',
  requireAdmin,
  async ({ firestore, getNow }, { input, caller: { org_id } }) => {
    const content: NotificationContent = {
      ...input.fields,
      org_id,
      kind: 'announcement',
      action: null,
      item_type: null,
      item_id: null,
      mentioned_user_ids: [],
      created_at: getNow(),
    };
    const collection = getCollection(firestore, 'notifications');
    const membersQuery = buildQuery(firestore, 'usersByOrganization', { org_id, active: true });

    let recipientCount = 0;
    for await (const members of readPages(membersQuery.select())) {
      const recipientIds = members.map(({ id }) => id);
      const notifications = buildNotifications(input.requestId, recipientIds, content);
      const notificationIds = notifications.map(({ id }) => id);
      await runTransaction(firestore, async (scope) => {
        const delivered = await readByIds(scope.transaction, collection, notificationIds);
        const undelivered = notifications.filter(({ id }) => !delivered.has(id));
        writeNotifications(scope, undelivered);
      });
      recipientCount += members.length;
    }
    return { recipientCount };
  },
);
