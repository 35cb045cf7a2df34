import type { PreparedDocument } from '@waystamp/app/device/documents/types';
import { clampDate, getExpenseWindow } from '@waystamp/domain/dates';
import type { Expense, ExpenseContent, Trip } from '@waystamp/domain/records';
import { sumLines, type Receipt, type ReceiptLine } from '../receipts/receipt';
import { renderHotelInvoice } from '../receipts/renderHotelInvoice';
import { renderReceiptPhoto } from '../receipts/renderReceiptPhoto';
import { createAttachment } from './attachments';
import { findRecords, readRecord } from './stackServer';
import { getRelativeDate } from './trips';
import { applyHistory, createDraft, splitHistory, type History } from './workflow';

export interface ExpenseOptions extends History, Partial<ExpenseContent> {
  /** A category's name. Defaults to Meals. */
  category?: string;
  /** What the generated receipt lists. `amount` defaults to their sum. */
  lines?: ReceiptLine[];
  /** Replaces the generated receipt, which is a two-page PDF for Lodging and otherwise a JPEG. */
  documents?: PreparedDocument[];
}

const DEFAULT_AMOUNT = 42;

/** Creates an expense of the trip's owner in any status: by default a draft with one receipt. */
export async function createExpense(trip: Trip, options: ExpenseOptions = {}): Promise<Expense> {
  const [history, { category = 'Meals', lines, documents, ...overrides }] = splitHistory(options);
  const owner = await readRecord('users', trip.owner_id);
  const categories = await findRecords('categories', { org_id: trip.org_id, name: category });
  const categoryId = categories[0]?.id;
  if (!categoryId) throw new Error(`Organization ${trip.org_id} has no category "${category}".`);

  const today = getRelativeDate(0);
  const expenseWindow = getExpenseWindow(trip);
  const content: ExpenseContent = {
    trip_id: trip.id,
    spent_on: expenseWindow ? clampDate(today, expenseWindow) : today,
    category_id: categoryId,
    amount: lines ? sumLines(lines) : DEFAULT_AMOUNT,
    unparsed_amount: null,
    currency: trip.currency,
    merchant: 'Brasserie Nord',
    description: null,
    ...overrides,
  };
  const receipt: Receipt = {
    merchant: content.merchant,
    city: trip.dest_city,
    country: trip.dest_country ?? '',
    date: content.spent_on ?? today,
    currency: content.currency,
    customerName: owner.full_name,
    lines: lines ?? [[category, content.amount ?? DEFAULT_AMOUNT]],
  };
  const renderReceipt = category === 'Lodging' ? renderHotelInvoice : renderReceiptPhoto;
  const attachedDocuments = documents ?? [await renderReceipt(receipt)];

  const draft = await createDraft('expense', owner, content, history.createdAt);
  for (const [index, document] of attachedDocuments.entries()) {
    await createAttachment(draft, document, { created_at: draft.created_at + index });
  }
  return applyHistory(draft, history);
}
