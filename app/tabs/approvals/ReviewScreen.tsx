import type { Item } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { Hint } from '../../components/Hint';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/routes';
import { ScreenHeader } from '../common/ScreenHeader';
import { QueueReview } from './QueueReview';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const navigation = useAppNavigation();
  const { itemType, id, filter = 'all' } = route.params;

  function showNextItem(nextItem: Item | undefined): void {
    if (!navigation.isFocused()) return;
    if (nextItem) navigation.setParams({ itemType: nextItem.item_type, id: nextItem.id });
    else navigation.popTo('Tabs', { screen: 'Approvals', params: { filter } });
  }

  return (
    <QueueReview
      itemType={itemType}
      id={id}
      filter={filter}
      onAdvance={showNextItem}
      renderHeader={(positionText) => (
        <ScreenHeader title="Review">
          <Hint>{positionText}</Hint>
        </ScreenHeader>
      )}
    />
  );
}
