import type { Notification } from '@waystamp/domain/records';
import { deriveId, getReference, type TransactionScope } from '../database/documents';

export type NotificationContent = Omit<Notification, 'id' | 'user_id' | 'read'>;

/** Ids derive from `eventKey` and the recipient, so an event never notifies a person twice. */
export function buildNotifications(
  eventKey: string,
  recipientIds: readonly string[],
  content: NotificationContent,
): Notification[] {
  return recipientIds.map((userId) => ({
    ...content,
    id: deriveId(content.kind, eventKey, userId),
    user_id: userId,
    read: false,
  }));
}

export function writeNotifications(
  { firestore, transaction }: TransactionScope,
  notifications: readonly Notification[],
): void {
  for (const notification of notifications) {
    transaction.set(getReference(firestore, 'notifications', notification.id), notification);
  }
}
