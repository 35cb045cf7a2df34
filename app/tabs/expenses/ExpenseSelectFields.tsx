import type { ReactElement } from 'react';
import { SelectField, type SelectControlProps } from '../../components/form/SelectField';
import { useCategories } from '../../data/hooks/directory';
import { useItem, useTrips } from '../../data/hooks/items';
import { useToday } from '../../data/hooks/session';
import { formatTripLabel } from '../items/itemLabels';
import { useTripOptions } from './useTripOptions';

export function CategoryField(fieldProps: SelectControlProps): ReactElement {
  const categories = useCategories().items;
  return (
    <SelectField
      {...fieldProps}
      options={categories
        .filter(({ active }) => active)
        .map(({ id, name }) => ({ id, label: name }))}
      fallbackText={categories.find(({ id }) => id === fieldProps.value)?.name}
    />
  );
}

export function TripField(fieldProps: SelectControlProps): ReactElement {
  const today = useToday();
  const approvedTrips = useTrips({ status: 'approved' });
  const selectedTrip = useItem('trip', fieldProps.value).record;
  const options = useTripOptions(approvedTrips.items);
  return (
    <SelectField
      {...fieldProps}
      options={options}
      fallbackText={selectedTrip && formatTripLabel(selectedTrip, today)}
      helpText={
        options.length === 0
          ? 'You have no approved trip yet. Keep this as a draft until you do.'
          : undefined
      }
      onLoadMore={approvedTrips.loadMore}
    />
  );
}
