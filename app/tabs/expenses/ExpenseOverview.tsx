import { formatDate } from '@waystamp/domain/formatDates';
import type { Expense } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../data/hooks/session';
import { joinDetails } from '../../messages/joinDetails';
import { formatItemAmount } from '../items/itemLabels';
import { STATUS_STYLES } from '../items/statusStyles';
import { useCategoryName, useExpenseTrip } from '../items/useExpenseLinks';
import { FlagNotices } from './FlagNotices';

/** An expense's amount, status and flags, for its owner and its reviewers. */
export function ExpenseOverview({ expense }: { expense: Expense }): ReactElement {
  const today = useToday();
  const categoryName = useCategoryName(expense);
  const trip = useExpenseTrip(expense);
  const canEdit = isEditable(expense.status);
  return (
    <>
      <Column>
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="md">
          <Heading level={2}>{formatItemAmount(expense) ?? 'No amount yet'}</Heading>
          <Badge {...STATUS_STYLES[expense.status]} />
        </Row>
        <Text variant="caption" muted>
          {joinDetails(
            expense.merchant,
            categoryName,
            expense.spent_on && formatDate(expense.spent_on, today),
          )}
        </Text>
      </Column>
      {trip?.status === 'cancelled' && (
        <Notice
          tone="warning"
          icon="ban-outline"
          title="Trip cancelled."
          message={canEdit ? 'Move this expense to another approved trip.' : undefined}
        />
      )}
      {/* The stored flags describe the last submission, which an edit makes outdated. */}
      {!canEdit && (
        <FlagNotices
          flags={expense}
          amount={expense.amount}
          currency={expense.currency}
          categoryName={categoryName}
        />
      )}
    </>
  );
}
