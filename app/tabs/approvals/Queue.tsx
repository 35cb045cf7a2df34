import type { Item } from '@waystamp/domain/records';
import { useCallback, type ReactElement } from 'react';
import { ChipBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ListState } from '../../data/hooks/types';
import type { QueueFilter } from '../../navigation/routes';
import { FilterChips } from '../common/FilterChips';
import { PagedList } from '../common/PagedList';
import { TabHeader } from '../common/ScreenHeader';
import { QueueRow } from './QueueRow';
import { useWaitingCount } from './useWaitingCount';

const FILTER_LABELS: Record<QueueFilter, string> = {
  all: 'All',
  trip: 'Trips',
  expense: 'Expenses',
  decided: 'Decided',
};

interface Props {
  list: ListState<Item>;
  filter: QueueFilter;
  selectedId: string | undefined;
  onFilter: (filter: QueueFilter) => void;
  onOpen: (item: Item) => void;
}

export function Queue({ list, filter, selectedId, onFilter, onOpen }: Props): ReactElement {
  const waitingCount = useWaitingCount(filter);
  const renderRow = useCallback(
    (item: Item) => <QueueRow item={item} isSelected={item.id === selectedId} onOpen={onOpen} />,
    [onOpen, selectedId],
  );
  const isHistory = filter === 'decided';
  return (
    <PagedList
      list={list}
      renderItem={renderRow}
      hasSeparateRows
      header={
        <>
          <Column>
            <TabHeader title="Approvals" />
            <Text variant="caption" muted>
              {isHistory
                ? 'Your decisions, newest first'
                : `${waitingCount.toLocaleString()} waiting, oldest first`}
            </Text>
          </Column>
          <ChipBar>
            <FilterChips labels={FILTER_LABELS} selected={filter} onSelect={onFilter} />
          </ChipBar>
        </>
      }
      emptyState={
        isHistory ? (
          <EmptyState
            icon="archive-outline"
            title="No decisions yet"
            message="What you approve, reject or return is listed here."
          />
        ) : (
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing waiting"
            message="New requests appear here as they are submitted."
          />
        )
      }
    />
  );
}
