import type { QueryShape } from './queryShape';

const latestUpdateFirst = { updated_at: 'desc' } as const;
const latestSpendFirst = { spent_on: 'desc', created_at: 'desc' } as const;

const pendingReview = {
  where: { reviewer_ids: 'array-contains', status: '==' },
  orderBy: { submitted_at: 'asc' },
} as const;

const decidedByReviewer = {
  where: { reviewer_ids: 'array-contains', decided_by_id: '==' },
  orderBy: { decided_at: 'desc' },
} as const;

const latestReviewChange = {
  where: { reviewer_ids: 'array-contains' },
  orderBy: latestUpdateFirst,
} as const;

/** Every query that the app runs. Tests run each against the rules. */
export const clientQueries = {
  trips: { collection: 'travelRequests', where: { owner_id: '==' }, orderBy: latestUpdateFirst },
  tripsByStatus: {
    collection: 'travelRequests',
    where: { owner_id: '==', status: '==' },
    orderBy: { start_date: 'desc' },
  },
  expenses: { collection: 'expenses', where: { owner_id: '==' }, orderBy: latestSpendFirst },
  expensesByStatus: {
    collection: 'expenses',
    where: { owner_id: '==', status: '==' },
    orderBy: latestSpendFirst,
  },
  expensesByTrip: {
    collection: 'expenses',
    where: { owner_id: '==', trip_id: '==' },
    orderBy: latestSpendFirst,
  },
  expensesByTripAndStatus: {
    collection: 'expenses',
    where: { owner_id: '==', trip_id: '==', status: '==' },
    orderBy: latestSpendFirst,
  },
  expensesByDate: { collection: 'expenses', where: { owner_id: '==', spent_on: '==' } },
  expensesByTripsAndStatus: {
    collection: 'expenses',
    where: { owner_id: '==', trip_id: 'in', status: '==' },
  },
  pendingTrips: { collection: 'travelRequests', ...pendingReview },
  pendingExpenses: { collection: 'expenses', ...pendingReview },
  decidedTrips: { collection: 'travelRequests', ...decidedByReviewer },
  decidedExpenses: { collection: 'expenses', ...decidedByReviewer },
  // One record of each signals a change beyond the loaded pages, which outdates the counts.
  changedExpenses: {
    collection: 'expenses',
    where: { owner_id: '==' },
    orderBy: latestUpdateFirst,
  },
  changedReviewTrips: { collection: 'travelRequests', ...latestReviewChange },
  changedReviewExpenses: { collection: 'expenses', ...latestReviewChange },
  // `owner_id` is the expense's owner, also when a reviewer asks.
  attachments: { collection: 'attachments', where: { owner_id: '==', expense_id: '==' } },
  categories: { collection: 'categories', where: { org_id: '==' } },
  users: { collection: 'users', where: { org_id: '==' } },
  notifications: {
    collection: 'notifications',
    where: { user_id: '==' },
    orderBy: { created_at: 'desc' },
  },
  unreadNotifications: { collection: 'notifications', where: { user_id: '==', read: '==' } },
} as const satisfies Record<string, QueryShape>;
