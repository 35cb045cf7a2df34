import { STATUSES, type Expense, type Status } from '@waystamp/domain/records';
import { useState, type ReactElement } from 'react';
import { ChipBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Section';
import { useExpenses } from '../../data/hooks/items';
import { useToday } from '../../data/hooks/session';
import { PagedList } from '../common/PagedList';
import { TabHeader } from '../common/ScreenHeader';
import { formatTripLabel } from '../items/itemLabels';
import { StatusChips } from '../items/StatusChips';
import { useExpenseTrip } from '../items/useExpenseLinks';
import { renderExpenseRow } from './ExpenseRow';
import { NewExpenseButton } from './NewExpenseButton';
import { TripFilterChip } from './TripFilterChip';

const EXPENSE_STATUSES = STATUSES.filter((status) => status !== 'cancelled');

function TripTitle({ expense }: { expense: Expense }): ReactElement {
  const today = useToday();
  const trip = useExpenseTrip(expense);
  if (expense.trip_id === null) return <SectionTitle>No trip yet</SectionTitle>;
  return <SectionTitle>{trip ? formatTripLabel(trip, today) : 'Trip'}</SectionTitle>;
}

const getTripId = (expense: Expense): string | null => expense.trip_id;
const renderTripTitle = (expense: Expense): ReactElement => <TripTitle expense={expense} />;

function NoExpenses({ isFiltered }: { isFiltered: boolean }): ReactElement {
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="Nothing matches"
        message="Choose another status or trip."
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title="No expenses yet"
      message="Add what you spent on an approved trip, with its receipt."
    >
      <NewExpenseButton label="New expense" />
    </EmptyState>
  );
}

export function ExpensesScreen(): ReactElement {
  const [status, setStatus] = useState<Status>();
  const [tripId, setTripId] = useState<string>();
  const expenses = useExpenses({ status, tripId });
  const isFiltered = status !== undefined || tripId !== undefined;
  const hasNoExpenses = !isFiltered && expenses.status === 'ready' && expenses.items.length === 0;
  return (
    <PagedList
      list={expenses}
      renderItem={renderExpenseRow}
      getGroupKey={getTripId}
      renderGroupTitle={renderTripTitle}
      emptyState={<NoExpenses isFiltered={isFiltered} />}
      header={
        <>
          <TabHeader title="Expenses">
            {!hasNoExpenses && <NewExpenseButton label="New expense" tripId={tripId} />}
          </TabHeader>
          {!hasNoExpenses && (
            <ChipBar>
              <TripFilterChip tripId={tripId} onSelect={setTripId} />
              <StatusChips statuses={EXPENSE_STATUSES} selected={status} onSelect={setStatus} />
            </ChipBar>
          )}
        </>
      }
    />
  );
}
