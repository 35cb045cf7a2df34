import type { Item } from '@waystamp/domain/records';
import { useCallback, useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useExpenses, useTrips } from '../../data/hooks/items';
import type { ListState } from '../../data/hooks/types';
import { PagedList } from '../common/PagedList';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { STATUS_STYLES } from '../items/statusStyles';
import { TripRow } from './TripRow';

const TEXTS = {
  draft: {
    title: 'Drafts',
    emptyTitle: 'No drafts',
    emptyMessage: 'Trips and expenses that you have not submitted wait here.',
  },
  submitted: {
    title: 'Pending',
    emptyTitle: 'Nothing pending',
    emptyMessage: 'What you submit stays here until it is decided.',
  },
};

export type CountedStatus = keyof typeof TEXTS;

/** All trips of `status`, then its expenses. Like the count, it omits drafts of cancelled trips. */
function useCountedItems(status: CountedStatus): ListState<Item> {
  const trips = useTrips({ status });
  const expenses = useExpenses({ status });
  const cancelledTrips = useTrips({ status: 'cancelled' }).items;
  const items = useMemo(() => {
    const excludedTripIds = new Set<string | null>(
      status === 'draft' ? cancelledTrips.map(({ id }) => id) : [],
    );
    return [
      ...trips.items,
      ...expenses.items.filter(({ trip_id }) => !excludedTripIds.has(trip_id)),
    ];
  }, [status, trips.items, expenses.items, cancelledTrips]);
  return { ...(trips.hasMore || trips.status !== 'ready' ? trips : expenses), items };
}

const getItemType = (item: Item): string => item.item_type;
const renderTypeTitle = (item: Item): ReactElement => (
  <SectionTitle>{item.item_type === 'trip' ? 'Trips' : 'Expenses'}</SectionTitle>
);

interface Props {
  status: CountedStatus;
  onClose: () => void;
}

export function CountedItemsSheet({ status, onClose }: Props): ReactElement {
  const list = useCountedItems(status);
  const { title, emptyTitle, emptyMessage } = TEXTS[status];
  const renderItem = useCallback(
    (item: Item) =>
      item.item_type === 'trip' ? (
        <TripRow trip={item} onOpen={onClose} />
      ) : (
        <ExpenseRow expense={item} onOpen={onClose} />
      ),
    [onClose],
  );
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <PagedList
        list={list}
        renderItem={renderItem}
        getGroupKey={getItemType}
        renderGroupTitle={renderTypeTitle}
        emptyState={
          <EmptyState icon={STATUS_STYLES[status].icon} title={emptyTitle} message={emptyMessage} />
        }
      />
    </Sheet>
  );
}
