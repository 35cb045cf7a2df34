import { toHundredths } from './money';
import type { Expense, Hundredths, SpendLine, Status } from './records';

export interface SpendTotal {
  approved: Hundredths;
  pending: Hundredths;
}

/** Returns a trip's spend after `expense` moves from its current status to `nextStatus`. */
export function applyStatusChange(
  spend: readonly SpendLine[],
  expense: Pick<Expense, 'status' | 'category_id' | 'currency' | 'amount'>,
  nextStatus: Status,
): SpendLine[] {
  const { status, category_id, currency, amount } = expense;
  if (category_id === null || amount === null) {
    throw new Error('expense.category_id and expense.amount must be non-null after validation');
  }
  const computeDelta = (countedStatus: Status): Hundredths => {
    const added = nextStatus === countedStatus ? toHundredths(amount) : 0;
    const removed = status === countedStatus ? toHundredths(amount) : 0;
    return added - removed;
  };
  const previousLine = spend.find(
    (line) => line.category_id === category_id && line.currency === currency,
  );
  const updatedLine: SpendLine = {
    category_id,
    currency,
    approved_hundredths: (previousLine?.approved_hundredths ?? 0) + computeDelta('approved'),
    pending_hundredths: (previousLine?.pending_hundredths ?? 0) + computeDelta('submitted'),
  };
  return [...spend.filter((line) => line !== previousLine), updatedLine].filter(
    (line) => line.approved_hundredths !== 0 || line.pending_hundredths !== 0,
  );
}

/** Sums the lines of one currency. Currencies are never converted or added together. */
export function sumSpend(spend: readonly SpendLine[], currency: string): SpendTotal {
  const lines = spend.filter((line) => line.currency === currency);
  return {
    approved: lines.reduce((total, line) => total + line.approved_hundredths, 0),
    pending: lines.reduce((total, line) => total + line.pending_hundredths, 0),
  };
}
