import { findCountryName } from '@waystamp/domain/countries';
import { formatTripDates } from '@waystamp/domain/formatDates';
import type { Trip } from '@waystamp/domain/records';
import { memo, type ReactElement } from 'react';
import { useToday } from '../../data/hooks/session';
import { joinDetails } from '../../messages/joinDetails';
import { TRANSPORT_STYLES } from '../items/itemLabels';
import { ItemRow } from '../items/ItemRow';

interface Props {
  trip: Trip;
  onOpen?: () => void;
}

export const TripRow = memo(function TripRow({ trip, onOpen }: Props): ReactElement {
  const today = useToday();
  const destination = [trip.dest_city.trim(), findCountryName(trip.dest_country)]
    .filter(Boolean)
    .join(', ');
  return (
    <ItemRow
      item={trip}
      icon={TRANSPORT_STYLES[trip.transport].icon}
      title={destination || 'No destination yet'}
      subtitle={joinDetails(formatTripDates(trip, today), trip.purpose)}
      onOpen={onOpen}
    />
  );
});
