import { countDaysBetween } from '@waystamp/domain/dates';
import type { CalendarDate, Instant, Item, Trip } from '@waystamp/domain/records';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, readByIds } from '../database/documents';
import { buildQuery, readPages, toRecords } from '../database/queries';
import type { ReminderTopic } from '../database/serverRecords';
import { DAY_MS } from '../durations';
import { getRecipientIds } from '../workflow/routes';
import { describeItem, describeTrip } from './describeItem';

const OVERDUE_DAYS = 3;

export interface Reminder {
  userId: string;
  topic: ReminderTopic;
  /** The item that the notification opens. */
  item: Item;
  title: string;
  body: string;
}

function isSubmittedEarlier(first: Item, second: Item): boolean {
  return (first.submitted_at ?? 0) < (second.submitted_at ?? 0);
}

/** Returns one reminder for each reviewer who was notified of an item that is now overdue. */
export async function findReviewReminders(
  firestore: Firestore,
  now: Instant,
  today: CalendarDate,
): Promise<Reminder[]> {
  const values = { status: 'submitted', submitted_at: now - OVERDUE_DAYS * DAY_MS };
  const queries: Query<Item>[] = [
    buildQuery(firestore, 'tripsSubmittedBefore', values),
    buildQuery(firestore, 'expensesSubmittedBefore', values),
  ];
  const backlogs = new Map<string, { oldestItem: Item; itemCount: number }>();
  const countItem = (item: Item): void => {
    for (const userId of getRecipientIds(item)) {
      const { oldestItem = item, itemCount = 0 } = backlogs.get(userId) ?? {};
      backlogs.set(userId, {
        oldestItem: isSubmittedEarlier(item, oldestItem) ? item : oldestItem,
        itemCount: itemCount + 1,
      });
    }
  };
  for (const query of queries) {
    for await (const page of readPages(query)) toRecords(page).forEach(countItem);
  }

  return [...backlogs].map(([userId, { oldestItem, itemCount }]) => {
    const summary = `${describeItem(oldestItem, today)}, from ${oldestItem.owner_name}`;
    return {
      userId,
      topic: 'review',
      item: oldestItem,
      title: 'Still waiting for your review',
      body: itemCount === 1 ? summary : `${summary}, and ${itemCount - 1} more`,
    };
  });
}

function isOverdue({ status, end_date }: Trip, today: CalendarDate): boolean {
  return (
    status === 'approved' && end_date !== null && countDaysBetween(end_date, today) >= OVERDUE_DAYS
  );
}

/** Returns one reminder for each finished trip with draft or returned expenses, latest first. */
export async function findExpenseReminders(
  firestore: Firestore,
  today: CalendarDate,
): Promise<Reminder[]> {
  const query = buildQuery(firestore, 'expensesByStatuses', { status: TRANSITIONS.submit.from });
  const backlogs = new Map<string, { trip: Trip; expenseCount: number }>();
  for await (const page of readPages(query)) {
    const expenses = toRecords(page);
    const tripIds = expenses.map(({ trip_id }) => trip_id);
    const trips = await readByIds(firestore, getCollection(firestore, 'travelRequests'), tripIds);
    for (const { trip_id, owner_id } of expenses) {
      const trip = trip_id === null ? undefined : trips.get(trip_id);
      if (trip?.owner_id !== owner_id || !isOverdue(trip, today)) continue;
      backlogs.set(trip.id, { trip, expenseCount: (backlogs.get(trip.id)?.expenseCount ?? 0) + 1 });
    }
  }

  return [...backlogs.values()]
    .sort((first, second) => (second.trip.end_date ?? '').localeCompare(first.trip.end_date ?? ''))
    .map(({ trip, expenseCount }) => {
      const countText = expenseCount === 1 ? '1 expense is' : `${expenseCount} expenses are`;
      return {
        userId: trip.owner_id,
        topic: 'expenses',
        item: trip,
        title: 'Expenses to submit',
        body: `${describeTrip(trip, today)}: ${countText} not submitted yet.`,
      };
    });
}
