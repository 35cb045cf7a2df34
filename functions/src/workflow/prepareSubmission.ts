import { computeExpenseFlags } from '@waystamp/domain/expenseFlags';
import { summarizeTrip } from '@waystamp/domain/items';
import type { Expense, Item, Trip } from '@waystamp/domain/records';
import { normalizeLine } from '@waystamp/domain/text';
import {
  hasErrors,
  validateExpense,
  validateTrip,
  type FieldErrors,
} from '@waystamp/domain/validation';
import { getReference, readDocuments, type TransactionScope } from '../database/documents';
import { buildQuery, readQuery } from '../database/queries';
import { FailureError } from '../FailureError';
import { readSameDayExpenses } from './expenseDays';
import type { TransitionContext } from './transitionContext';

function assertNoErrors(fieldErrors: FieldErrors): void {
  if (hasErrors(fieldErrors)) throw new FailureError({ reason: 'invalid_item', fieldErrors });
}

function prepareTrip(draft: Trip, { today }: TransitionContext): Trip {
  const trip: Trip = {
    ...draft,
    purpose: normalizeLine(draft.purpose),
    dest_city: normalizeLine(draft.dest_city),
    notes: draft.notes?.trim() || null,
  };
  assertNoErrors(validateTrip(trip, today));
  return trip;
}

async function prepareExpense(
  scope: TransactionScope,
  draft: Expense,
  { parentTrip }: TransitionContext,
): Promise<Expense> {
  const { firestore, transaction } = scope;
  const { id, org_id, owner_id, category_id } = draft;
  const [[storedCategory], attachments, sameDayExpenses] = await Promise.all([
    readDocuments(transaction, [
      category_id === null ? null : getReference(firestore, 'categories', category_id),
    ]),
    readQuery(
      transaction,
      buildQuery(firestore, 'attachmentsByExpense', { owner_id, expense_id: id }),
    ),
    readSameDayExpenses(scope, draft),
  ]);
  const category = storedCategory?.org_id === org_id ? storedCategory : undefined;

  const expense: Expense = {
    ...draft,
    ...computeExpenseFlags(draft, sameDayExpenses, category?.daily_limit ?? null),
    merchant: normalizeLine(draft.merchant),
    description: draft.description?.trim() || null,
    category_name: category?.name ?? null,
    trip_summary: parentTrip ? summarizeTrip(parentTrip) : null,
  };
  assertNoErrors(validateExpense(expense, { trip: parentTrip, category, attachments }));
  return expense;
}

/** Validates the stored draft, and returns it with normalized text and the submission's fields. */
export async function prepareSubmission(
  scope: TransactionScope,
  context: TransitionContext,
): Promise<Item> {
  const { item, route, now } = context;
  const validItem =
    item.item_type === 'trip'
      ? prepareTrip(item, context)
      : await prepareExpense(scope, item, context);
  if (route.reviewerIds.length === 0) throw new FailureError({ reason: 'no_reviewer' });
  return {
    ...validItem,
    unparsed_amount: null,
    submitted_at: now,
    decided_by_id: null,
    decided_at: null,
  };
}
