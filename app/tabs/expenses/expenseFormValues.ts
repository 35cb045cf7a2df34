import type { ExpenseContent } from '@waystamp/domain/records';
import { readAmountInput, toAmountText, type AmountValues } from '../editor/amountInput';

/** The fields that a new expense starts with, and that "Add another" carries on. */
export type ExpenseDefaults = Pick<
  ExpenseContent,
  'trip_id' | 'spent_on' | 'category_id' | 'currency'
>;

export interface ExpenseFormValues extends ExpenseDefaults, AmountValues {
  merchant: string;
  description: string;
  /** Attachments live in the data layer; this field only carries their error and focus. */
  documents: null;
}

export function toExpenseFormValues(
  expense: ExpenseDefaults & Partial<ExpenseContent>,
): ExpenseFormValues {
  return {
    documents: null,
    amountText: expense.unparsed_amount ?? toAmountText(expense.amount ?? null, expense.currency),
    currency: expense.currency,
    merchant: expense.merchant ?? '',
    category_id: expense.category_id,
    spent_on: expense.spent_on,
    trip_id: expense.trip_id,
    description: expense.description ?? '',
  };
}

export function toExpenseContent(values: ExpenseFormValues): ExpenseContent {
  const { trip_id, spent_on, category_id, currency, merchant, description } = values;
  const { amount, unparsedText } = readAmountInput(values.amountText, currency);
  return {
    trip_id,
    spent_on,
    category_id,
    currency,
    merchant,
    amount,
    unparsed_amount: unparsedText,
    description: description || null,
  };
}
