import type { Trip } from '@waystamp/domain/records';
import { useMemo } from 'react';
import type { Option } from '../../components/form/searchOptions';
import { useToday } from '../../data/hooks/session';
import { joinDetails } from '../../messages/joinDetails';
import { formatTripLabel } from '../items/itemLabels';

export function useTripOptions(trips: readonly Trip[]): Option[] {
  const today = useToday();
  return useMemo(
    () =>
      trips.map((trip) => ({
        id: trip.id,
        label: formatTripLabel(trip, today),
        description: joinDetails(trip.status === 'cancelled' ? 'Cancelled' : null, trip.purpose),
      })),
    [trips, today],
  );
}
