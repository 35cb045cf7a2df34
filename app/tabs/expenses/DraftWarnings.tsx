import { computeExpenseFlags } from '@waystamp/domain/expenseFlags';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useCategories } from '../../data/hooks/directory';
import { useExpensesOnDate } from '../../data/hooks/items';
import { toExpenseContent, type ExpenseFormValues } from './expenseFormValues';
import { FlagNotices } from './FlagNotices';

interface Props {
  id: string;
  control: Control<ExpenseFormValues>;
}

/** The flags that the server would set if the form were submitted now. */
export function DraftWarnings({ id, control }: Props): ReactElement {
  const content = useWatch({ control, compute: toExpenseContent });
  const category = useCategories().items.find((candidate) => candidate.id === content.category_id);
  const sameDayExpenses = useExpensesOnDate(content.spent_on);
  const flags = computeExpenseFlags(
    { id, ...content },
    sameDayExpenses,
    category?.daily_limit ?? null,
  );
  return (
    <FlagNotices
      flags={flags}
      amount={content.amount}
      currency={content.currency}
      categoryName={category?.name}
      isBeforeSubmit
    />
  );
}
