import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { CardSegment, Divider } from './Card';
import { ContentColumn } from './Screen';
import { Column } from './Stack';

export interface VirtualListProps<Item> {
  items: readonly Item[];
  /** Keep it referentially stable, or every visible row renders again. */
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same key share one card and one title. */
  getGroupKey?: (item: Item) => string | null;
  renderGroupTitle?: (firstItem: Item) => ReactElement;
  /** Set when `renderItem` draws its own card. */
  hasSeparateRows?: boolean;
  header?: ReactNode;
  /** The number of rows in the first frame. Lower it if `header` fills much of the screen. */
  initialRowCount?: number;
  footer?: ReactNode;
  onEndReached?: () => void;
  onRefresh?: () => Promise<void>;
}

interface Entry<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

/** Mounts about one screen of rows for the first frame, and two more on each side afterwards. */
export const WINDOWING = { initialNumToRender: 10, maxToRenderPerBatch: 6, windowSize: 5 };

function groupItems<Item>(
  items: readonly Item[],
  getGroupKey?: (item: Item) => string | null,
): Entry<Item>[] {
  const keys = items.map((item) => getGroupKey?.(item) ?? '');
  return items.map((item, index) => ({
    item,
    isFirst: keys[index] !== keys[index - 1],
    isLast: keys[index] !== keys[index + 1],
  }));
}

function EntryRow<Item>({
  item,
  isFirst,
  isLast,
  renderItem,
  renderGroupTitle,
  hasSeparateRows,
}: Entry<Item> &
  Pick<
    VirtualListProps<Item>,
    'renderItem' | 'renderGroupTitle' | 'hasSeparateRows'
  >): ReactElement {
  if (hasSeparateRows) return <ContentColumn paddingBottom="md">{renderItem(item)}</ContentColumn>;
  return (
    <ContentColumn paddingBottom={isLast ? 'lg' : 0}>
      {isFirst && renderGroupTitle && <Column paddingBottom="sm">{renderGroupTitle(item)}</Column>}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {renderItem(item)}
        {!isLast && <Divider />}
      </CardSegment>
    </ContentColumn>
  );
}

// `memo` drops the type parameter.
const MemoizedEntryRow = memo(EntryRow) as typeof EntryRow;

/**
 * A list of any length whose rows are drawn as cards. Rows are windowed but not recycled, because
 * recycling makes the keyboard and screen-reader order differ from the visual order.
 */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  getGroupKey,
  renderGroupTitle,
  hasSeparateRows = false,
  header,
  initialRowCount = WINDOWING.initialNumToRender,
  footer,
  onEndReached,
  onRefresh,
}: VirtualListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const entries = useMemo(() => groupItems(items, getGroupKey), [items, getGroupKey]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: Entry<Item> }) => (
      <MemoizedEntryRow
        {...entry}
        renderItem={renderItem}
        renderGroupTitle={renderGroupTitle}
        hasSeparateRows={hasSeparateRows}
      />
    ),
    [hasSeparateRows, renderGroupTitle, renderItem],
  );

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlatList
      {...WINDOWING}
      initialNumToRender={initialRowCount}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.item.id}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <ContentColumn gap="md" paddingTop="xs" paddingBottom={header ? 'md' : 0}>
          {header}
        </ContentColumn>
      }
      ListFooterComponent={<ContentColumn paddingBottom="sm">{footer}</ContentColumn>}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.3}
      refreshing={isRefreshing}
      onRefresh={onRefresh && handleRefresh}
    />
  );
}
