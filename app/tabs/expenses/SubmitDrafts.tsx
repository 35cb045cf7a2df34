import { predictBatchFlags } from '@waystamp/domain/expenseFlags';
import type { Expense } from '@waystamp/domain/records';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useCategories } from '../../data/hooks/directory';
import { useExpenses } from '../../data/hooks/items';
import { useIsOnline } from '../../data/hooks/session';
import type { ListState } from '../../data/hooks/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeFailure, NEEDS_CONNECTION } from '../../messages/describeFailure';
import { formatCount } from '../../messages/formatCount';
import { formatItemAmount } from '../items/itemLabels';
import { useSubmitDrafts } from './useSubmitDrafts';

function useAllPages<Item>({ items, hasMore, loadMore }: ListState<Item>): Item[] {
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore, items.length]);
  return items;
}

function getDraftName(draft: Expense): string {
  return draft.merchant.trim() || (formatItemAmount(draft) ?? 'Unnamed draft');
}

function BatchWarnings({ tripId, drafts }: { tripId: string; drafts: Expense[] }): ReactElement {
  const tripExpenses = useAllPages(useExpenses({ tripId }));
  // A day's total also counts the expenses of an adjacent trip.
  const otherExpenses = useExpenses({}).items.filter((expense) => expense.trip_id !== tripId);
  const flags = predictBatchFlags(
    drafts,
    [...tripExpenses, ...otherExpenses],
    useCategories().items,
  );
  const overLimitNames = drafts
    .filter((_draft, index) => flags[index]?.over_limit)
    .map(getDraftName);
  const duplicateNames = drafts
    .filter((_draft, index) => flags[index]?.possible_duplicate)
    .map(getDraftName);
  return (
    <>
      {overLimitNames.length > 0 && (
        <Notice tone="warning" title="Over limit:" message={overLimitNames.join(', ')} />
      )}
      {duplicateNames.length > 0 && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title="Possible duplicate:"
          message={duplicateNames.join(', ')}
        />
      )}
    </>
  );
}

/** Submits a trip's ready drafts in one action, and says what each remaining one lacks. */
export function SubmitDrafts({ tripId }: { tripId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const submission = useSubmitDrafts();
  const draftsOldestFirst = [...useAllPages(useExpenses({ tripId, status: 'draft' }))].reverse();
  if (draftsOldestFirst.length === 0) return null;

  return (
    <Card padding="lg" gap="md">
      <Text strong>{`${formatCount(draftsOldestFirst.length, 'expense')} not submitted yet`}</Text>
      <BatchWarnings tripId={tripId} drafts={draftsOldestFirst} />
      {draftsOldestFirst.map((draft) => {
        const failure = submission.failuresById.get(draft.id);
        return (
          failure && (
            <Pressable
              key={draft.id}
              borderRadius="control"
              onPress={() => navigation.navigate('EditExpense', { id: draft.id })}
            >
              <Notice
                tone="danger"
                icon="create-outline"
                title={`${getDraftName(draft)}:`}
                message={describeFailure(failure)}
              />
            </Pressable>
          )
        );
      })}
      <ErrorNotice message={submission.errorMessage} />
      <Button
        label="Submit ready drafts"
        variant="outlined"
        disabled={!isOnline}
        isBusy={submission.isPending}
        onPress={() => submission.run(draftsOldestFirst)}
      />
      {!isOnline && <Hint>{NEEDS_CONNECTION}</Hint>}
    </Card>
  );
}
