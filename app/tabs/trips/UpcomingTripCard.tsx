import { countDaysBetween } from '@waystamp/domain/dates';
import type { CalendarDate } from '@waystamp/domain/records';
import { sumSpend } from '@waystamp/domain/spend';
import { findCurrentOrNextTrip, type DatedTrip } from '@waystamp/domain/tripSelection';
import type { ReactElement } from 'react';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTrips } from '../../data/hooks/items';
import { useToday } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { NewExpenseButton } from '../expenses/NewExpenseButton';
import { formatHundredths, formatItemAmount } from '../items/itemLabels';
import { OtherCurrencyTotals } from './OtherCurrencyTotals';
import { SpendBar } from './SpendBar';
import { TripHero } from './TripHero';

function describeTiming({ start_date, end_date }: DatedTrip, today: CalendarDate): string {
  const daysUntilStart = countDaysBetween(today, start_date);
  if (daysUntilStart > 1) return `Next · in ${daysUntilStart} days`;
  if (daysUntilStart === 1) return 'Next · tomorrow';
  return `Now · day ${1 - daysUntilStart} of ${countDaysBetween(start_date, end_date) + 1}`;
}

/** The current or next approved trip, at the top of Home. */
export function UpcomingTripCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const trip = findCurrentOrNextTrip(useTrips({ status: 'approved' }).items, today);
  if (!trip) return null;

  const { approved, pending } = sumSpend(trip.spend, trip.currency);
  return (
    <TripHero
      trip={trip}
      overline={describeTiming(trip, today)}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    >
      <SpendBar trip={trip} />
      <Row flexWrap="wrap" gap="sm">
        <Column flexGrow={100} flexShrink={1}>
          <Text strong tabular>
            {formatHundredths(approved + pending, trip.currency)}
          </Text>
          <Text variant="caption" muted>
            of {formatItemAmount(trip)} estimated
          </Text>
        </Column>
        <Column flexGrow={1} maxWidth="100%">
          <NewExpenseButton label="Add expense" tripId={trip.id} />
        </Column>
      </Row>
      <OtherCurrencyTotals spend={trip.spend} tripCurrency={trip.currency} />
    </TripHero>
  );
}
