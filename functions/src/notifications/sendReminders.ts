import { countDaysBetween, getDateAtOffset } from '@waystamp/domain/dates';
import type { CalendarDate, Instant } from '@waystamp/domain/records';
import {
  getCollection,
  getReference,
  readByIds,
  runTransaction,
  type TransactionScope,
} from '../database/documents';
import { PAGE_SIZE } from '../database/queries';
import type { LastReminder } from '../database/serverRecords';
import type { Dependencies } from '../dependencies';
import { findExpenseReminders, findReviewReminders, type Reminder } from './findReminders';
import { buildNotifications, writeNotifications } from './notifications';

/** In calendar days, so that a run that starts a few seconds early does not skip a day. */
const MIN_INTERVAL_DAYS = 3;

function chooseReminder(
  candidates: readonly Reminder[],
  lastReminder: LastReminder | undefined,
  today: CalendarDate,
): Reminder | undefined {
  if (lastReminder && countDaysBetween(lastReminder.sent_on, today) < MIN_INTERVAL_DAYS) {
    return undefined;
  }
  // Topics alternate, so that a reviewer with a standing queue also hears of their own expenses.
  return candidates.find(({ topic }) => topic !== lastReminder?.topic) ?? candidates[0];
}

function writeReminder(
  scope: TransactionScope,
  { userId, topic, item, title, body }: Reminder,
  now: Instant,
  today: CalendarDate,
): void {
  const notifications = buildNotifications(today, [userId], {
    org_id: item.org_id,
    kind: 'reminder',
    action: null,
    item_type: item.item_type,
    item_id: item.id,
    title,
    body,
    mentioned_user_ids: [item.owner_id],
    created_at: now,
  });
  writeNotifications(scope, notifications);
  const lastReminder = { id: userId, topic, sent_on: today };
  scope.transaction.set(getReference(scope.firestore, 'lastReminders', userId), lastReminder);
}

function groupByUser(reminders: readonly Reminder[]): Map<string, Reminder[]> {
  const groups = new Map<string, Reminder[]>();
  for (const reminder of reminders) {
    groups.set(reminder.userId, [...(groups.get(reminder.userId) ?? []), reminder]);
  }
  return groups;
}

/** The daily reminder job for all organizations. A rerun sends only what is still due. */
export async function sendReminders({
  firestore,
  getNow,
}: Pick<Dependencies, 'firestore' | 'getNow'>): Promise<void> {
  const now = getNow();
  const today = getDateAtOffset(now, 0);
  const remindersByUser = groupByUser([
    ...(await findReviewReminders(firestore, now, today)),
    ...(await findExpenseReminders(firestore, today)),
  ]);

  const allUserIds = [...remindersByUser.keys()];
  for (let offset = 0; offset < allUserIds.length; offset += PAGE_SIZE) {
    const userIds = allUserIds.slice(offset, offset + PAGE_SIZE);
    await runTransaction(firestore, async (scope) => {
      const [users, lastReminders] = await Promise.all([
        readByIds(scope.transaction, getCollection(firestore, 'users'), userIds),
        readByIds(scope.transaction, getCollection(firestore, 'lastReminders'), userIds),
      ]);
      for (const { id, active } of users.values()) {
        const candidates = remindersByUser.get(id) ?? [];
        const reminder = chooseReminder(candidates, lastReminders.get(id), today);
        if (active && reminder) writeReminder(scope, reminder, now, today);
      }
    });
  }
}
