import { summarizeTrip } from '@waystamp/domain/items';
import type { Item, TimelineEntry, Trip } from '@waystamp/domain/records';
import { applyStatusChange } from '@waystamp/domain/spend';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import { getItemReference, getReference, type TransactionScope } from '../database/documents';
import { buildQuery } from '../database/queries';
import { writeNotifications } from '../notifications/notifications';
import { buildTransitionNotifications } from '../notifications/transitionNotifications';
import { addToExpenseDay } from './expenseDays';
import { prepareSubmission } from './prepareSubmission';
import { toRouteFields } from './routes';
import type { TransitionContext } from './transitionContext';

/** Returns the item with the fields that are particular to the action. */
async function applyAction(scope: TransactionScope, context: TransitionContext): Promise<Item> {
  const { input, item, actor, now } = context;
  if (input.action === 'submit') return prepareSubmission(scope, context);
  if (input.action === 'cancel') return item;
  return { ...item, decided_by_id: actor.id, decided_at: now };
}

async function updateTripSummaries(
  { firestore, transaction }: TransactionScope,
  trip: Trip,
): Promise<void> {
  // The query takes no locks: every expense transition writes the trip, which this one holds.
  const { docs } = await buildQuery(firestore, 'expensesByTrip', {
    owner_id: trip.owner_id,
    trip_id: trip.id,
  }).get();
  for (const snapshot of docs) {
    if (snapshot.data().trip_summary === null) continue;
    transaction.update(snapshot.ref, { trip_summary: summarizeTrip(trip) });
  }
}

/** Writes every effect of a permitted transition, and returns the item as it will be stored. */
export async function applyTransition(
  scope: TransactionScope,
  context: TransitionContext,
): Promise<Item> {
  const { firestore, transaction } = scope;
  const { input, item, parentTrip, actor, owner, route, now } = context;
  const entry: TimelineEntry = {
    id: input.requestId,
    actor_id: actor.id,
    actor_name: actor.full_name,
    action: input.action,
    comment: input.comment || null,
    at: now,
  };
  const changedItem = await applyAction(scope, context);
  const nextItem: Item = {
    ...changedItem,
    // A draft that is cancelled without a submission stays private.
    ...(changedItem.submitted_at !== null && toRouteFields(owner, route)),
    status: TRANSITIONS[input.action].to,
    revision: item.revision + 1,
    updated_at: now,
    timeline: [...item.timeline, entry],
  };

  if (nextItem.item_type === 'trip' && nextItem.status === 'cancelled') {
    await updateTripSummaries(scope, nextItem);
  }
  if (nextItem.item_type === 'expense' && input.action === 'submit')
    addToExpenseDay(scope, nextItem);
  if (item.item_type === 'expense' && parentTrip) {
    transaction.update(getReference(firestore, 'travelRequests', parentTrip.id), {
      spend: applyStatusChange(parentTrip.spend, item, nextItem.status),
    });
  }
  transaction.set(getItemReference(firestore, item.item_type, item.id), nextItem);
  transaction.create(getReference(firestore, 'approvals', entry.id), {
    ...entry,
    org_id: item.org_id,
    owner_id: item.owner_id,
    item_type: item.item_type,
    item_id: item.id,
  });
  writeNotifications(scope, buildTransitionNotifications(nextItem, context));
  return nextItem;
}
