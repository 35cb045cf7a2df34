import { wasApproved } from '@waystamp/domain/items';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/form/OptionSheet';
import { useItem, useTrips } from '../../data/hooks/items';
import { useTripOptions } from './useTripOptions';

const ALL_TRIPS_OPTION = { id: '', label: 'All trips' };

interface Props {
  tripId: string | undefined;
  onSelect: (tripId: string | undefined) => void;
}

/** Offers the trips that can have expenses: approved ones, and those cancelled after approval. */
function TripFilterSheet({
  tripId,
  onSelect,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { items: approvedTrips, loadMore: loadMoreApproved } = useTrips({ status: 'approved' });
  const { items: cancelledTrips, loadMore: loadMoreCancelled } = useTrips({ status: 'cancelled' });
  const trips = useMemo(
    () => [...approvedTrips, ...cancelledTrips.filter(wasApproved)],
    [approvedTrips, cancelledTrips],
  );
  const tripOptions = useTripOptions(trips);
  const loadMore = useCallback(() => {
    loadMoreApproved();
    loadMoreCancelled();
  }, [loadMoreApproved, loadMoreCancelled]);
  return (
    <OptionSheet
      title="Trip"
      options={[ALL_TRIPS_OPTION, ...tripOptions]}
      selectedIds={[tripId ?? ALL_TRIPS_OPTION.id]}
      onSelect={(id) => onSelect(id === ALL_TRIPS_OPTION.id ? undefined : id)}
      onLoadMore={loadMore}
      onClose={onClose}
    />
  );
}

export function TripFilterChip({ tripId, onSelect }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const trip = useItem('trip', tripId ?? null).record;
  return (
    <>
      <Chip
        label={trip?.dest_city ?? ALL_TRIPS_OPTION.label}
        trailingIcon="chevron-down"
        isSelected={tripId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TripFilterSheet tripId={tripId} onSelect={onSelect} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
