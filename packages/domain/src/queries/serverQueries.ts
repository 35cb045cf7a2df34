import type { QueryShape } from './queryShape';

const byOwner = { where: { owner_id: '==' } } as const;
const byReviewer = { where: { reviewer_ids: 'array-contains' } } as const;
const byDepartment = { where: { org_id: '==', owner_department: '==' } } as const;
const byOrganizationAndStatus = { where: { org_id: '==', status: '==' } } as const;

const submittedBefore = {
  where: { status: '==', submitted_at: '<=' },
  orderBy: { submitted_at: 'asc' },
} as const;

/** Every query that the functions run on a collection that clients can read. */
export const serverQueries = {
  tripsByOwner: { collection: 'travelRequests', ...byOwner },
  tripsByReviewer: { collection: 'travelRequests', ...byReviewer },
  tripsByDepartment: { collection: 'travelRequests', ...byDepartment },
  tripsByOrganizationAndStatus: { collection: 'travelRequests', ...byOrganizationAndStatus },
  tripsSubmittedBefore: { collection: 'travelRequests', ...submittedBefore },

  expensesByOwner: { collection: 'expenses', ...byOwner },
  expensesByReviewer: { collection: 'expenses', ...byReviewer },
  expensesByDepartment: { collection: 'expenses', ...byDepartment },
  expensesByOrganizationAndStatus: { collection: 'expenses', ...byOrganizationAndStatus },
  expensesSubmittedBefore: { collection: 'expenses', ...submittedBefore },
  expensesByStatuses: { collection: 'expenses', where: { status: 'in' } },
  expensesByTrip: { collection: 'expenses', where: { owner_id: '==', trip_id: '==' } },
  expensesByCategory: { collection: 'expenses', where: { org_id: '==', category_id: '==' } },

  attachmentsByOwner: { collection: 'attachments', ...byOwner },
  attachmentsByExpense: { collection: 'attachments', where: { owner_id: '==', expense_id: '==' } },
  approvalsByOwner: { collection: 'approvals', ...byOwner },
  approvalsByActor: { collection: 'approvals', where: { actor_id: '==' } },

  usersByEmail: { collection: 'users', where: { email: '==' } },
  usersByApprover: { collection: 'users', where: { approver_id: '==' } },
  usersByDepartment: { collection: 'users', where: { org_id: '==', department: '==' } },
  usersByOrganization: { collection: 'users', where: { org_id: '==', active: '==' } },
  usersByRole: { collection: 'users', where: { org_id: '==', active: '==', role: '==' } },

  categoriesByOrganization: { collection: 'categories', where: { org_id: '==' } },
  notificationsByRecipient: { collection: 'notifications', where: { user_id: '==' } },
  notificationsByMention: {
    collection: 'notifications',
    where: { mentioned_user_ids: 'array-contains' },
  },
  deviceTokensByUser: { collection: 'deviceTokens', where: { user_id: '==' } },
  purgeRecordsByUser: { collection: 'purgeRecords', where: { user_id: '==' } },
} as const satisfies Record<string, QueryShape>;
