import type { Expense } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { createId } from '../../data/createId';
import { useToday } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ScreenHeader } from '../common/ScreenHeader';
import { DocumentThumbnails } from '../documents/DocumentThumbnails';
import { ConflictNotice } from '../items/ConflictNotice';
import { DiscardButton } from '../items/DiscardButton';
import { EditFooter } from '../items/EditFooter';
import { formatTripLabel } from '../items/itemLabels';
import { ReturnNotice } from '../items/ReturnNotice';
import { Timeline } from '../items/Timeline';
import { useExpenseTrip } from '../items/useExpenseLinks';
import { ExpenseOverview } from './ExpenseOverview';

function ExpenseFooter({ expense }: { expense: Expense }): ReactElement | null {
  const navigation = useAppNavigation();
  if (isEditable(expense.status)) return <EditFooter item={expense} />;
  if (expense.trip_summary?.status !== 'approved') return null;
  return (
    <ScreenFooter>
      <Button
        label="Add another"
        icon="add"
        onPress={() => navigation.replace('NewExpense', { id: createId(), previousId: expense.id })}
      />
    </ScreenFooter>
  );
}

export function ExpenseDetail({ expense }: { expense: Expense }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const trip = useExpenseTrip(expense);
  const tripId = expense.trip_id;
  return (
    <Screen header={<ScreenHeader title="Expense" />} footer={<ExpenseFooter expense={expense} />}>
      <ScreenContent>
        <ExpenseOverview expense={expense} />
        <ConflictNotice
          itemType="expense"
          id={expense.id}
          onResolved={(id) => navigation.setParams({ id })}
        />
        <ReturnNotice item={expense} />
        <Section title="Documents">
          <DocumentThumbnails expense={expense} />
        </Section>
        <RowGroup>
          {tripId === null ? (
            <ValueRow label="Trip" value="Not chosen yet" />
          ) : (
            <ValueRow
              label="Trip"
              value={trip && formatTripLabel(trip, today)}
              onPress={() => navigation.navigate('Trip', { id: tripId }, { pop: true })}
            />
          )}
          {expense.description ? (
            <ValueRow label="Description" value={expense.description} />
          ) : null}
        </RowGroup>
        <Timeline item={expense} />
        {expense.status === 'draft' && <DiscardButton itemType="expense" id={expense.id} />}
      </ScreenContent>
    </Screen>
  );
}
