import { writeItem, writeRecords } from './database';
import { callAs } from './environment';
import { buildAttachment, buildExpense, buildTransitionInput, buildTrip } from './records';

const ACTIONS_TO_REACH = {
  draft: [],
  submitted: ['submit'],
  approved: ['submit', 'approve'],
  rejected: ['submit', 'reject'],
  returned: ['submit', 'return'],
  cancelled: ['submit', 'cancel'],
};

export async function applyAction(actor, item, action, overrides = {}) {
  const input = buildTransitionInput(item, action, overrides);
  return (await callAs(actor, 'transitionItem', input)).item;
}

export function getActor({ employee, approver }, action) {
  return action === 'submit' || action === 'cancel' ? employee : approver;
}

async function advanceItem(team, draft, status) {
  let item = await writeItem(draft);
  for (const action of ACTIONS_TO_REACH[status]) {
    item = await applyAction(getActor(team, action), item, action);
  }
  return item;
}

/** Adds a trip of `team.employee`, and brings it to `status` through the callable. */
export function addTrip(team, status, content = {}) {
  return advanceItem(team, buildTrip(team.employee, content), status);
}

/** Adds an expense with one uploaded document, and brings it to `status` through the callable. */
export async function addExpense(team, trip, status, content = {}) {
  const links = { trip_id: trip.id, category_id: team.category.id };
  const draft = buildExpense(team.employee, { ...links, ...content });
  await writeRecords('attachments', [buildAttachment(draft)]);
  return advanceItem(team, draft, status);
}

/** Writes a content change as the owner's device does. */
export function editItem(item, changes) {
  return writeItem({ ...item, ...changes, revision: item.revision + 1 });
}
