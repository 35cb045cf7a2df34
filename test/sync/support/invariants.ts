import type { Item } from '@waystamp/domain/records';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import { evaluateQuery, PAGE_SIZE } from '../../../app/data/cache/query';
import { createCountsView } from '../../../app/data/views/countsView';
import { createListView } from '../../../app/data/views/listView';
import { decodeText } from '../../../app/tests/data/support/records';
import type { TestDevice } from '../../../app/tests/data/support/testDevice';
import { waitUntil } from './environment';
import { describeAction, listTokens } from './model';
import { listClients, type World } from './world';

function subtractValues(values: Iterable<string>, excludedValues: Iterable<string>): string[] {
  const excluded = new Set(excludedValues);
  return [...values].filter((value) => !excluded.has(value));
}

export function expectOnlyOwnData({ state, storage }: TestDevice): void {
  const userId = state.user.id;
  const { travelRequests, expenses, attachments, notifications, users } = state.records;
  const foreignRecords = [travelRequests, expenses, attachments, notifications, users]
    .flatMap((records) => [...records.values()])
    .filter(
      ({ id, owner_id, user_id, reviewer_ids = [] }) =>
        ![id, owner_id, user_id, ...reviewer_ids].includes(userId),
    );
  const ownKeys = storage.listKeys(`/users/${userId}/`);
  const foreignCacheKeys = subtractValues(storage.listKeys('/cache/'), ownKeys);
  const foreignChangeIds = [...state.drafts.keys(), ...state.fileChanges.keys()].filter(
    (id) => !ownKeys.some((key) => key.includes(id)),
  );
  expect([...foreignRecords, ...foreignCacheKeys, ...foreignChangeIds]).toEqual([]);
}

function expectEachEditAndFileOnce({ model, environment }: World, items: Item[], attachments) {
  const { files } = environment.media;
  const statusesById = new Map(items.map(({ id, status }) => [id, status]));
  const readToken = ({ uploaded, object_path, expense_id }) =>
    uploaded && files.has(object_path)
      ? decodeText(files.get(object_path))
      : `(${statusesById.get(expense_id)}) with uploaded ${uploaded}, stored ${files.has(object_path)}`;
  const storedTokens = [
    ...items.flatMap((item) => listTokens(item).map((token) => `${item.id} ${token}`)),
    ...attachments
      .filter(({ expense_id }) => statusesById.has(expense_id))
      .map((attachment) => `${attachment.expense_id} ${readToken(attachment)}`),
  ].sort();
  const recordedPaths = attachments.map(({ object_path }) => object_path);

  expect({
    lost: subtractValues(model.requiredTokens, storedTokens),
    doubled: storedTokens.filter((token, index) => token === storedTokens[index - 1]),
    neverSaved: subtractValues(storedTokens, model.savedTokens),
    filesWithoutRecord: subtractValues(files.keys(), recordedPaths),
  }).toEqual({ lost: [], doubled: [], neverSaved: [], filesWithoutRecord: [] });
}

function expectLegalTimeline({ timeline, status }: Item): void {
  let currentStatus = 'draft';
  for (const { action } of timeline) {
    expect(TRANSITIONS[action].from).toContain(currentStatus);
    currentStatus = TRANSITIONS[action].to;
  }
  expect(status).toBe(currentStatus);
}

/** Each transition was asked for by its actor, on the version of the item that they saw. */
function expectOnlyRequestedActions({ model, tripId }: World, items: Item[]): void {
  const storedActions = items
    .filter(({ id }) => id !== tripId)
    .flatMap(({ id, timeline }) =>
      timeline.map(({ action, actor_id }, index) => describeAction(id, action, actor_id, index)),
    );
  expect({
    notRequested: subtractValues(storedActions, model.attemptedActions),
    lost: subtractValues(model.confirmedActions, storedActions),
  }).toEqual({ notRequested: [], lost: [] });
}

function expectRecordsOnceForEachTransition(items: Item[], approvals, notifications): void {
  const transitions = items.flatMap(({ id, timeline }) =>
    timeline.map(({ action }, index) => ({ item_id: id, action, index })),
  );
  // Cancelling a draft concerns nobody else. Every other transition here has one recipient.
  const notified = transitions.filter(({ action, index }) => action !== 'cancel' || index > 0);
  const summarize = (rows) => rows.map(({ item_id, action }) => `${item_id} ${action}`).sort();
  expect(summarize(approvals)).toEqual(summarize(transitions));
  expect(summarize(notifications)).toEqual(summarize(notified));
}

function expectServerStateShown({ session, state }: TestDevice, items: Item[], notifications) {
  const { queries, userId } = session;
  for (const query of [queries.trips(), queries.expenses(), ...queries.reviewQueue('all')]) {
    const type = query.collection === 'expenses' ? 'expense' : 'trip';
    const itemsOfType = items.filter(({ item_type }) => item_type === type);
    const firstPage = evaluateQuery(query, itemsOfType).slice(0, PAGE_SIZE);
    expect(createListView(session, [query]).select(state).items).toEqual(firstPage);
  }
  const ownItems = items.filter(({ owner_id }) => owner_id === userId);
  const waitingItems = items.filter(
    ({ status, reviewer_ids }) => status === 'submitted' && reviewer_ids.includes(userId),
  );
  expect(createCountsView(session).select(state)).toEqual({
    drafts: ownItems.filter(({ status }) => status === 'draft').length,
    pending: ownItems.filter(({ status }) => status === 'submitted').length,
    unread: notifications.filter(({ user_id }) => user_id === userId).length,
    waitingTrips: waitingItems.filter(({ item_type }) => item_type === 'trip').length,
    waitingExpenses: waitingItems.filter(({ item_type }) => item_type === 'expense').length,
  });
}

/** Checks every invariant of a settled world, and returns how many records it checked. */
export async function checkInvariants(world: World): Promise<Record<string, number>> {
  const [trips, expenses, attachments, approvals, notifications] = await Promise.all(
    ['travelRequests', 'expenses', 'attachments', 'approvals', 'notifications'].map((collection) =>
      world.environment.listRecords(collection),
    ),
  );
  const items = [...trips, ...expenses];
  expectEachEditAndFileOnce(world, items, attachments);
  items.forEach(expectLegalTimeline);
  expectOnlyRequestedActions(world, items);
  expectRecordsOnceForEachTransition(items, approvals, notifications);
  for (const { device } of listClients(world)) {
    expectOnlyOwnData(device);
    await waitUntil(() => expectServerStateShown(device, items, notifications));
  }
  return { items: items.length, files: attachments.length, transitions: approvals.length };
}
