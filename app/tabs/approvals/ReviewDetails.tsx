import { formatTripDates } from '@waystamp/domain/formatDates';
import { formatMoney } from '@waystamp/domain/money';
import type { Expense, Item, TripSummary } from '@waystamp/domain/records';
import { sumSpend } from '@waystamp/domain/spend';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useTripSpend } from '../../data/hooks/items';
import { useToday } from '../../data/hooks/session';
import { formatElapsedTime } from '../../messages/formatInstants';
import { joinDetails } from '../../messages/joinDetails';
import { ExpenseOverview } from '../expenses/ExpenseOverview';
import { formatHundredths, TRANSPORT_STYLES } from '../items/itemLabels';
import { Timeline } from '../items/Timeline';
import { OtherCurrencyTotals } from '../trips/OtherCurrencyTotals';
import { TripFacts, TripOverview } from '../trips/TripOverview';

function OwnerRow({ item }: { item: Item }): ReactElement {
  const ownerName = item.owner_name ?? '';
  const waitingSince = item.status === 'submitted' ? item.submitted_at : null;
  return (
    <ListRow
      leading={<Avatar name={ownerName} />}
      title={ownerName}
      subtitle={joinDetails(
        item.owner_department,
        waitingSince === null ? null : `waiting ${formatElapsedTime(waitingSince)}`,
      )}
    />
  );
}

function TripSpendRow({ expense, trip }: { expense: Expense; trip: TripSummary }): ReactElement {
  const today = useToday();
  const spend = useTripSpend(expense);
  const { approved, pending } = sumSpend(spend ?? [], trip.currency);
  const estimateText = `${formatMoney(trip.est_amount ?? 0, trip.currency)} estimated`;
  const spendText = `${formatHundredths(approved, trip.currency)} approved and ${formatHundredths(pending, trip.currency)} pending of ${estimateText}`;
  return (
    <ListRow
      leading={<IconTile icon={TRANSPORT_STYLES[trip.transport].icon} />}
      title={`${trip.dest_city}, ${formatTripDates(trip, today)}`}
    >
      <Column width="100%">
        <Text variant="caption" muted>
          {spend ? spendText : estimateText}
        </Text>
        <OtherCurrencyTotals spend={spend ?? []} tripCurrency={trip.currency} />
      </Column>
    </ListRow>
  );
}

interface Props {
  item: Item;
  /** An expense's receipt, unless the layout shows it elsewhere. */
  preview?: ReactNode;
}

/** The read-only detail that a reviewer sees. */
export function ReviewDetails({ item, preview }: Props): ReactElement {
  const [firstSeenRevision] = useState(item.revision);
  return (
    <>
      {item.status === 'submitted' && item.revision !== firstSeenRevision && (
        <Notice
          tone="info"
          icon="refresh-outline"
          title="Submitted again."
          message="This is the new version; check it before you decide."
        />
      )}
      {item.item_type === 'trip' ? (
        <>
          <TripOverview trip={item} />
          <TripFacts trip={item}>
            <OwnerRow item={item} />
          </TripFacts>
        </>
      ) : (
        <>
          <ExpenseOverview expense={item} />
          {preview}
          <RowGroup>
            <OwnerRow item={item} />
            {item.trip_summary && <TripSpendRow expense={item} trip={item.trip_summary} />}
            {item.description ? <ValueRow label="Description" value={item.description} /> : null}
          </RowGroup>
        </>
      )}
      <Timeline item={item} />
    </>
  );
}
