import { toHundredths } from './money';
import type { Category, Expense, ExpenseFlags } from './records';

type Claim = Pick<Expense, 'id' | 'spent_on' | 'category_id' | 'amount' | 'currency'>;

/**
 * Computes the flags of `claim`. `ownerExpenses` must include the owner's submitted and approved
 * expenses of that day. A stored copy of `claim` among them is ignored, so it counts once.
 */
export function computeExpenseFlags(
  claim: Claim,
  ownerExpenses: readonly (Claim & Pick<Expense, 'status'>)[],
  dailyLimit: number | null,
): ExpenseFlags {
  if (claim.amount === null) return { over_limit: null, possible_duplicate: false };

  const sameDayExpenses = ownerExpenses.filter(
    (expense) =>
      expense.id !== claim.id &&
      (expense.status === 'submitted' || expense.status === 'approved') &&
      expense.spent_on === claim.spent_on &&
      expense.currency === claim.currency,
  );
  const dayTotal = [claim, ...sameDayExpenses]
    .filter((expense) => expense.category_id === claim.category_id)
    .reduce((total, expense) => total + toHundredths(expense.amount ?? 0), 0);
  const limit = dailyLimit === null ? Infinity : toHundredths(dailyLimit);

  return {
    over_limit:
      dayTotal > limit ? { limit_hundredths: limit, day_total_hundredths: dayTotal } : null,
    possible_duplicate: sameDayExpenses.some((expense) => expense.amount === claim.amount),
  };
}

/** Computes the flags that `drafts` would get if they were submitted in the given order. */
export function predictBatchFlags(
  drafts: readonly Expense[],
  ownerExpenses: readonly Expense[],
  categories: readonly Category[],
): ExpenseFlags[] {
  const countedExpenses = [...ownerExpenses];
  return drafts.map((draft) => {
    const category = categories.find(({ id }) => id === draft.category_id);
    const flags = computeExpenseFlags(draft, countedExpenses, category?.daily_limit ?? null);
    countedExpenses.push({ ...draft, status: 'submitted' });
    return flags;
  });
}
