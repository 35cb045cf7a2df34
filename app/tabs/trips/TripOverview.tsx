import { findCountryName } from '@waystamp/domain/countries';
import type { Trip } from '@waystamp/domain/records';
import { sumSpend } from '@waystamp/domain/spend';
import type { PropsWithChildren, ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import {
  describeLodging,
  formatHundredths,
  formatItemAmount,
  TRANSPORT_STYLES,
} from '../items/itemLabels';
import { OtherCurrencyTotals } from './OtherCurrencyTotals';
import { SpendBar } from './SpendBar';
import { TripHero } from './TripHero';

function Figure({ amountText, label }: { amountText: string; label: string }): ReactElement {
  return (
    <Column maxWidth="100%">
      <Text strong tabular>
        {amountText}
      </Text>
      <Text variant="caption" muted>
        {label}
      </Text>
    </Column>
  );
}

/** A trip's heading card with its spend against the estimate, for its owner and its reviewers. */
export function TripOverview({ trip }: { trip: Trip }): ReactElement {
  const { approved, pending } = sumSpend(trip.spend, trip.currency);
  const showsSpend = trip.status === 'approved' || trip.spend.length > 0;
  const estimateText = formatItemAmount(trip);
  return (
    <TripHero trip={trip} overline={findCountryName(trip.dest_country)}>
      {showsSpend && <SpendBar trip={trip} />}
      <Column gap="xs">
        <Row justifyContent="space-between" flexWrap="wrap" gap="sm">
          {showsSpend && (
            <Figure amountText={formatHundredths(approved, trip.currency)} label="approved" />
          )}
          {showsSpend && (
            <Figure amountText={formatHundredths(pending, trip.currency)} label="pending" />
          )}
          {estimateText !== undefined && <Figure amountText={estimateText} label="estimated" />}
        </Row>
        <OtherCurrencyTotals spend={trip.spend} tripCurrency={trip.currency} />
      </Column>
    </TripHero>
  );
}

/** The trip's remaining fields. `children` is a first row. */
export function TripFacts({ trip, children }: PropsWithChildren<{ trip: Trip }>): ReactElement {
  return (
    <RowGroup>
      {children}
      <ValueRow label="Transport" value={TRANSPORT_STYLES[trip.transport].label} />
      <ValueRow label="Accommodation" value={describeLodging(trip.lodging)} />
      {trip.notes ? <ValueRow label="Notes" value={trip.notes} /> : null}
    </RowGroup>
  );
}
