import type { Item } from '@waystamp/domain/records';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Screen, ScreenContent } from '../../components/Screen';
import { useItem, useReviewQueue } from '../../data/hooks/items';
import type { ItemReference, QueueFilter } from '../../navigation/routes';
import { LoadState } from '../common/LoadState';
import { usePrefetchDocuments } from '../documents/usePrefetchDocuments';
import { Review } from './Review';
import { useWaitingCount } from './useWaitingCount';

interface Props extends ItemReference {
  filter: QueueFilter;
  /** Receives the position in the queue, such as `2 of 5`. */
  renderHeader: (positionText: string | undefined) => ReactNode;
  /** Called after a decision, with undefined at the end of the queue. */
  onAdvance: (nextItem: Item | undefined) => void;
}

/** The review of one item of a queue, which moves on to the next after each decision. */
export function QueueReview({
  itemType,
  id,
  filter,
  renderHeader,
  onAdvance,
}: Props): ReactElement {
  const { record: item, status } = useItem(itemType, id);
  const { items: queue, loadMore } = useReviewQueue(filter);
  const waitingCount = useWaitingCount(filter);
  const index = queue.findIndex((queuedItem) => queuedItem.id === id);
  const nextItem = queue[index + 1] ?? queue.find((queuedItem) => queuedItem.id !== id);
  usePrefetchDocuments(nextItem?.item_type === 'expense' ? nextItem : undefined);

  const isLastLoaded = index === queue.length - 1;
  useEffect(() => {
    if (isLastLoaded) loadMore();
  }, [isLastLoaded, loadMore]);

  const hasPosition = index >= 0 && index < waitingCount;
  const header = renderHeader(
    hasPosition ? `${index + 1} of ${waitingCount.toLocaleString()}` : undefined,
  );
  if (item)
    return <Review key={id} item={item} header={header} onDecided={() => onAdvance(nextItem)} />;
  return (
    <Screen header={header}>
      <ScreenContent>
        <LoadState status={status} />
      </ScreenContent>
    </Screen>
  );
}
