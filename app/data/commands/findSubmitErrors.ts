import type { Attachment, Expense, ExpenseContent, Trip } from '@waystamp/domain/records';
import {
  validateExpense,
  type ExpenseContext,
  type FieldErrors,
} from '@waystamp/domain/validation';
import { selectCachedRecords } from '../cache/query';
import type { SessionContext } from '../session/context';
import { buildAttachmentViews, type AttachmentView } from '../views/attachmentsView';

const LOST_FILE_MESSAGE = 'A document is no longer on this device. Remove it and pick it again.';

/** Like `validateExpense`, but a waiting upload counts as ready and a lost file is an error. */
export function validateExpenseDraft(
  content: ExpenseContent,
  {
    attachments,
    ...references
  }: Omit<ExpenseContext, 'attachments'> & { attachments: readonly AttachmentView[] },
): FieldErrors {
  const errors = validateExpense(content, {
    ...references,
    attachments: attachments.map((view) => ({ ...view, uploaded: view.state !== 'elsewhere' })),
  });
  const hasLostFile = attachments.some(({ state }) => state === 'lost');
  return hasLostFile ? { ...errors, documents: LOST_FILE_MESSAGE } : errors;
}

async function loadTrip(
  { store, server }: SessionContext,
  tripId: string | null,
): Promise<Trip | undefined> {
  if (tripId === null) return undefined;
  const { records, isOnline } = store.getState();
  const cachedTrip = records.travelRequests.get(tripId);
  if (cachedTrip || !isOnline) return cachedTrip;
  return server.request(({ backend }) => backend.fetchRecord('travelRequests', tripId));
}

async function loadAttachments(
  { store, server, queries }: SessionContext,
  expense: Expense,
): Promise<Attachment[]> {
  const query = queries.attachments(expense);
  const { records, listeners, isOnline } = store.getState();
  if (!isOnline || listeners.get(query.key)?.status === 'live') {
    return selectCachedRecords(records, query);
  }
  return server.request(({ backend }) => backend.fetchRecords(query, Infinity));
}

export async function findSubmitErrors(
  context: SessionContext,
  expense: Expense,
): Promise<FieldErrors> {
  // Read before the fetch, so that an upload that ends meanwhile is in at least one of the two.
  const { records, fileChanges, uploadStates } = context.store.getState();
  const [trip, storedAttachments] = await Promise.all([
    loadTrip(context, expense.trip_id),
    loadAttachments(context, expense),
  ]);
  const views = buildAttachmentViews(expense.id, storedAttachments, fileChanges, uploadStates);
  return validateExpenseDraft(expense, {
    trip,
    category:
      expense.category_id === null ? undefined : records.categories.get(expense.category_id),
    attachments: views,
  });
}
