import type { User } from '@waystamp/domain/records';
import type { MemoryServer } from '../../support/memoryBackend';
import { buildExpense, buildNotification, buildTrip, buildUser, getFutureDate } from './records';

const RECORD_COUNT = 2000;
const OWN_STATUSES = ['draft', 'submitted', 'approved', 'returned'] as const;

function buildMany<Value>(build: (index: number) => Value, length = RECORD_COUNT): Value[] {
  return Array.from({ length }, (_, index) => build(index));
}

/**
 * Gives `user` 2,000 trips and 2,000 expenses, a quarter in each of four statuses, 100 cancelled
 * trips, 2,000 unread notifications, and 2,000 trips and 2,000 expenses to review.
 */
export function seedLargeHistory(server: MemoryServer, user: User): Record<string, unknown[]> {
  const users = buildMany((index) => buildUser(`user-${index}`));
  const buildOwnFields = (index) => ({ status: OWN_STATUSES[index % 4], updated_at: index });
  const buildWaitingFields = (submitted_at) => ({
    status: 'submitted' as const,
    reviewer_ids: [user.id],
    submitted_at,
  });

  const trips = buildMany((index) =>
    buildTrip(user, { ...buildOwnFields(index), start_date: getFutureDate(-index) }),
  );
  const cancelledTrips = buildMany(
    () => buildTrip(user, { status: 'cancelled', updated_at: 0 }),
    100,
  );
  const expenses = buildMany((index) =>
    buildExpense(user, { ...buildOwnFields(index), spent_on: getFutureDate(-(index % 50)) }),
  );
  // Trips and expenses arrive at different rates, so their pages end at different times.
  const waitingTrips = buildMany((index) => buildTrip(users[0], buildWaitingFields(index * 14)));
  const waitingExpenses = buildMany((index) =>
    buildExpense(users[0], buildWaitingFields(index * 4 + 1)),
  );
  const categories = buildMany((index) => {
    const id = `category-${index}`;
    return { id, org_id: user.org_id, name: id, daily_limit: null, active: true };
  }, 8);

  server.put('users', ...users);
  server.put('categories', ...categories);
  server.put('travelRequests', ...trips, ...cancelledTrips, ...waitingTrips);
  server.put('expenses', ...expenses, ...waitingExpenses);
  server.put('notifications', ...buildMany(() => buildNotification(user)));
  return { expenses, waiting: [...waitingTrips, ...waitingExpenses] };
}
