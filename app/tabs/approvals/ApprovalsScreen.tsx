import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { Item } from '@waystamp/domain/records';
import { useCallback, useEffect, type ReactElement } from 'react';
import { Column, Row } from '../../components/Stack';
import { useReviewQueue } from '../../data/hooks/items';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import type { TabParamList } from '../../navigation/routes';
import { usePushPermission } from '../push/usePushPermission';
import { Queue } from './Queue';
import { QueueReview } from './QueueReview';

export function ApprovalsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Approvals'>): ReactElement {
  const { filter = 'all', itemType, id } = route.params ?? {};
  const stackNavigation = useAppNavigation();
  const isWide = useIsWide();
  const list = useReviewQueue(filter);
  const { offerPush } = usePushPermission();
  useEffect(offerPush, [offerPush]);

  const selectItem = useCallback(
    (item: Item | undefined) => navigation.setParams({ itemType: item?.item_type, id: item?.id }),
    [navigation],
  );
  const pushReview = useCallback(
    (item: Item) =>
      stackNavigation.navigate('Review', { itemType: item.item_type, id: item.id, filter }),
    [stackNavigation, filter],
  );

  // The selection is stored, not derived, so another reviewer's decision never swaps the open item.
  const [firstItem] = list.items;
  useEffect(() => {
    if (isWide && id === undefined && firstItem) selectItem(firstItem);
  }, [isWide, id, firstItem, selectItem]);

  const selection = isWide && itemType && id !== undefined ? { itemType, id } : undefined;
  return (
    <Row flex={1} minHeight={0} alignItems="stretch">
      <Column
        flex={1}
        {...(selection && { maxWidth: 380, borderRightWidth: 1, borderColor: 'divider' })}
      >
        <Queue
          list={list}
          filter={filter}
          selectedId={selection?.id}
          onFilter={(nextFilter) => navigation.replaceParams({ filter: nextFilter })}
          onOpen={isWide ? selectItem : pushReview}
        />
      </Column>
      {selection && (
        <QueueReview
          {...selection}
          filter={filter}
          renderHeader={() => <Column height={20} />}
          onAdvance={selectItem}
        />
      )}
    </Row>
  );
}
