import type { Action, Item } from '@waystamp/domain/records';
import { toFailure } from '../../../app/data/failure';
import { createListView } from '../../../app/data/views/listView';
import { listEditableItems } from './draftSteps';
import { describeAction } from './model';
import type { Step, StepContext } from './step';

/** Any other reason fails the test. `unexpected` is an injected failure or lost contention. */
const EXPECTED_REASONS = [
  'already_decided',
  'draft_conflict',
  'forbidden',
  'invalid_item',
  'invalid_transition',
  'not_found',
  'stale_revision',
  'unexpected',
  'unreachable',
  'upload_failed',
];

function getOutcome(command: Promise<Item>): Promise<string> {
  return command.then(
    () => 'confirmed',
    (error) => toFailure(error).reason,
  );
}

async function performAction({ world, client, pick }: StepContext, item: Item, action: Action) {
  const { commands, network } = client.device;
  const description = describeAction(item.id, action, client.owner.id, item.timeline.length);
  const sendAction = () =>
    getOutcome(
      action === 'submit'
        ? commands.submitItem(item.item_type, item.id)
        : commands.applyAction(item, action, 'Comment'),
    );

  world.model.attemptedActions.add(description);
  const lostReplyCount = network.lostReplyCounts.transitionItem;
  if (pick([true, false, false, false])) network.injectOnce('transitionItem', 'lostReply');
  const isDoubleTap = pick([true, false, false, false]);
  let [outcome] = await Promise.all([sendAction(), isDoubleTap && sendAction()]);
  if (network.lostReplyCounts.transitionItem !== lostReplyCount) {
    outcome = await sendAction();
    expect({ outcomeOfRetryAfterLostReply: outcome }).toEqual({
      outcomeOfRetryAfterLostReply: 'confirmed',
    });
  }

  world.model.countEvent(`outcome: ${outcome}`);
  if (outcome === 'confirmed') world.model.confirmedActions.add(description);
  else expect(EXPECTED_REASONS).toContain(outcome);
}

export const submitItem: Step = async (context) => {
  const { client, pick } = context;
  const item = pick(listEditableItems(client));
  if (!item || !client.device.state.isOnline) return false;
  await performAction(context, item, 'submit');
  client.editor?.close();
  return true;
};

export const cancelTrip: Step = async (context) => {
  const { session, state } = context.client.device;
  const { items } = createListView(session, [session.queries.trips()]).select(state);
  const isCancellable = ({ id, status }) =>
    id !== context.world.tripId && ['draft', 'submitted', 'approved'].includes(status);
  const trip = context.pick(items.filter(isCancellable));
  if (!trip || !state.isOnline) return false;
  await performAction(context, trip, 'cancel');
  return true;
};

/** Sometimes decides on the item as first shown, which may have been returned and resubmitted. */
export const decideItem: Step = async (context) => {
  const { client, pick } = context;
  const { session, state } = client.device;
  const { items } = createListView(session, session.queries.reviewQueue('all')).select(state);
  for (const item of items) {
    if (!client.firstSeenItems.has(item.id)) client.firstSeenItems.set(item.id, item);
  }
  const item = pick(items);
  if (!item || !state.isOnline) return false;
  const shownItem = pick([item, client.firstSeenItems.get(item.id)]);
  await performAction(context, shownItem, pick(['approve', 'reject', 'return', 'return']));
  return true;
};
