import { formatDate } from '@waystamp/domain/formatDates';
import type { Expense } from '@waystamp/domain/records';
import { memo, type ReactElement } from 'react';
import { useToday } from '../../data/hooks/session';
import { joinDetails } from '../../messages/joinDetails';
import { ItemRow } from '../items/ItemRow';
import { useCategoryName, useExpenseTrip } from '../items/useExpenseLinks';
import { getCategoryIcon } from './categoryIcons';

interface Props {
  expense: Expense;
  onOpen?: () => void;
}

export const ExpenseRow = memo(function ExpenseRow({ expense, onOpen }: Props): ReactElement {
  const today = useToday();
  const categoryName = useCategoryName(expense);
  const trip = useExpenseTrip(expense);
  return (
    <ItemRow
      item={expense}
      icon={getCategoryIcon(categoryName)}
      title={expense.merchant.trim() || 'No merchant yet'}
      subtitle={joinDetails(categoryName, expense.spent_on && formatDate(expense.spent_on, today))}
      warning={trip?.status === 'cancelled' ? 'Trip cancelled' : undefined}
      onOpen={onOpen}
    />
  );
});

export function renderExpenseRow(expense: Expense): ReactElement {
  return <ExpenseRow expense={expense} />;
}
