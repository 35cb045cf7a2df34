import type { Action, Item, ItemType, Notification } from '@waystamp/domain/records';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import type { TransitionContext } from '../workflow/transitionContext';
import { describeItem } from './describeItem';
import { buildNotifications } from './notifications';

const ITEM_LABELS: Record<ItemType, string> = { trip: 'Trip', expense: 'Expense' };

const ACTION_LABELS: Record<Action, string> = {
  submit: 'to review',
  approve: 'approved',
  reject: 'rejected',
  return: 'returned',
  cancel: 'cancelled',
};

function getOtherPartyIds(item: Item, { input, route }: TransitionContext): string[] {
  if (TRANSITIONS[input.action].by === 'reviewer') return [item.owner_id];
  if (item.submitted_at === null) return [];
  // The cancellation of an approved trip concerns the reviewer who approved it.
  const deciderId = route.reviewerIds.find((id) => id === item.decided_by_id);
  return deciderId === undefined ? route.recipientIds : [deciderId];
}

/** `item` is the item after the transition. */
export function buildTransitionNotifications(
  item: Item,
  context: TransitionContext,
): Notification[] {
  const { actor, today, now } = context;
  const { requestId, action, comment } = context.input;
  const isSubmission = action === 'submit';
  const summary = `${describeItem(item, today)}, ${isSubmission ? 'from' : 'by'} ${actor.full_name}`;
  return buildNotifications(requestId, getOtherPartyIds(item, context), {
    org_id: item.org_id,
    kind: isSubmission ? 'new_pending' : 'decision',
    action,
    item_type: item.item_type,
    item_id: item.id,
    title: `${ITEM_LABELS[item.item_type]} ${ACTION_LABELS[action]}`,
    body: comment ? `${summary}: “${comment}”` : summary,
    mentioned_user_ids: [...new Set([item.owner_id, actor.id])],
    created_at: now,
  });
}
