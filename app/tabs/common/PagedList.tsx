import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Hint } from '../../components/Hint';
import { VirtualList, type VirtualListProps } from '../../components/VirtualList';
import { useCommands, useIsOnline } from '../../data/hooks/session';
import type { ListState } from '../../data/hooks/types';
import { useColors } from '../../theme/useColors';
import { LoadState } from './LoadState';

interface Props<Item> extends Omit<
  VirtualListProps<Item>,
  'items' | 'footer' | 'onEndReached' | 'onRefresh'
> {
  list: ListState<Item>;
  emptyState: ReactNode;
}

function ListEnd({ list, emptyState }: Pick<Props<unknown>, 'list' | 'emptyState'>): ReactNode {
  const isOnline = useIsOnline();
  const colors = useColors();
  if (list.status === 'error') return <LoadState status="error" />;
  if (list.items.length === 0) {
    return list.status === 'ready' ? emptyState : <LoadState status={list.status} />;
  }
  if (!list.hasMore) return null;
  if (!isOnline) return <Hint>The rest loads when you are back online.</Hint>;
  return <ActivityIndicator aria-label="Loading more" color={colors['color-muted']} />;
}

/** A list of the data layer, with paging, pull to refresh and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  list,
  emptyState,
  ...listProps
}: Props<Item>): ReactElement {
  const commands = useCommands();
  return (
    <VirtualList
      {...listProps}
      items={list.items}
      footer={<ListEnd list={list} emptyState={emptyState} />}
      onEndReached={list.loadMore}
      onRefresh={() => commands.refresh()}
    />
  );
}
