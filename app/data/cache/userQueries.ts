import type { CalendarDate, Expense, ItemType, Status, User } from '@waystamp/domain/records';
import { canReview } from '@waystamp/domain/routing';
import { buildQuery, buildRecordQuery, type CacheQuery } from './query';

export type ItemQuery = CacheQuery<'travelRequests' | 'expenses'>;
export type QueueFilter = 'all' | ItemType | 'decided';
export type ExpenseReference = Pick<Expense, 'id' | 'owner_id'>;

export interface ExpenseFilter {
  status?: Status;
  tripId?: string;
}

/** The client queries, with the signed-in user's values. */
export interface UserQueries {
  trips: (status?: Status) => CacheQuery<'travelRequests'>;
  expenses: (filter?: ExpenseFilter) => CacheQuery<'expenses'>;
  expensesOnDate: (date: CalendarDate) => CacheQuery<'expenses'>;
  draftExpensesOfTrips: (tripIds: string[]) => CacheQuery<'expenses'>;
  waitingItems: (type: ItemType) => ItemQuery;
  reviewQueue: (filter: QueueFilter) => ItemQuery[];
  attachments: (expense: ExpenseReference) => CacheQuery<'attachments'>;
  categories: CacheQuery<'categories'>;
  users: CacheQuery<'users'>;
  firstUsers: CacheQuery<'users'>;
  notifications: CacheQuery<'notifications'>;
  unreadNotifications: CacheQuery<'notifications'>;
  /** Listened to for the whole session, and the last to be dropped from the stored cache. */
  warm: CacheQuery[];
}

const UNPAGED = { initialLimit: Infinity };
const LATEST_ONLY = { initialLimit: 1 };
const FIRST_USER_COUNT = 5;
/** Large enough that a trip's expenses normally arrive in one page. */
const TRIP_EXPENSES_PAGE_SIZE = 100;

export function createUserQueries(user: User): UserQueries {
  const owner = { owner_id: user.id };
  const reviewer = { reviewer_ids: user.id };
  const allTrips = buildQuery('trips', owner);
  const allExpenses = buildQuery('expenses', owner);
  const categories = buildQuery('categories', { org_id: user.org_id }, UNPAGED);
  const notifications = buildQuery('notifications', { user_id: user.id });

  function buildTripsQuery(status?: Status): CacheQuery<'travelRequests'> {
    if (!status) return allTrips;
    return buildQuery('tripsByStatus', { ...owner, status }, { supersetKey: allTrips.key });
  }

  function buildExpensesQuery({ status, tripId }: ExpenseFilter = {}): CacheQuery<'expenses'> {
    const options = { supersetKey: allExpenses.key };
    if (!tripId) {
      return status ? buildQuery('expensesByStatus', { ...owner, status }, options) : allExpenses;
    }
    const trip = { ...owner, trip_id: tripId };
    const tripOptions = { ...options, initialLimit: TRIP_EXPENSES_PAGE_SIZE };
    return status
      ? buildQuery('expensesByTripAndStatus', { ...trip, status }, tripOptions)
      : buildQuery('expensesByTrip', trip, tripOptions);
  }

  function buildWaitingQuery(type: ItemType): ItemQuery {
    const name = type === 'trip' ? 'pendingTrips' : 'pendingExpenses';
    return buildQuery(name, { ...reviewer, status: 'submitted' });
  }

  function buildQueueQueries(filter: QueueFilter): ItemQuery[] {
    if (filter === 'all') return [buildWaitingQuery('trip'), buildWaitingQuery('expense')];
    if (filter !== 'decided') return [buildWaitingQuery(filter)];
    const values = { ...reviewer, decided_by_id: user.id };
    return [buildQuery('decidedTrips', values), buildQuery('decidedExpenses', values)];
  }

  const warmReviewQueries = [
    ...buildQueueQueries('all'),
    buildQuery('changedReviewTrips', reviewer, LATEST_ONLY),
    buildQuery('changedReviewExpenses', reviewer, LATEST_ONLY),
  ];

  return {
    trips: buildTripsQuery,
    expenses: buildExpensesQuery,
    expensesOnDate: (date) => buildQuery('expensesByDate', { ...owner, spent_on: date }, UNPAGED),
    draftExpensesOfTrips: (tripIds) =>
      buildQuery('expensesByTripsAndStatus', { ...owner, trip_id: tripIds, status: 'draft' }),
    waitingItems: buildWaitingQuery,
    reviewQueue: buildQueueQueries,
    attachments: ({ id, owner_id }) =>
      buildQuery('attachments', { owner_id, expense_id: id }, UNPAGED),
    categories,
    users: buildQuery('users', { org_id: user.org_id }, UNPAGED),
    firstUsers: buildQuery('users', { org_id: user.org_id }, { initialLimit: FIRST_USER_COUNT }),
    notifications,
    unreadNotifications: buildQuery(
      'unreadNotifications',
      { user_id: user.id, read: false },
      { supersetKey: notifications.key },
    ),
    warm: [
      buildRecordQuery('users', user.id),
      categories,
      buildTripsQuery('approved'),
      allTrips,
      allExpenses,
      notifications,
      // The count of drafts excludes the expenses of cancelled trips.
      buildTripsQuery('cancelled'),
      buildQuery('changedExpenses', owner, LATEST_ONLY),
      ...(canReview(user) ? warmReviewQueries : []),
    ],
  };
}
