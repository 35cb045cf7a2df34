import {
  ITEM_COLLECTIONS,
  type Action,
  type Decision,
  type Expense,
  type Item,
  type ItemType,
} from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { findLengthErrors, hasErrors, type FieldErrors } from '@waystamp/domain/validation';
import { getCachedItem } from '../cache/recordCache';
import { hasContent, pickContent } from '../drafts/draft';
import { FailureError, toFailure, type Failure } from '../failure';
import { requireMediaStore } from '../requireMediaStore';
import { getUtcOffsetMinutes } from '../session/clock';
import type { SessionContext } from '../session/context';
import type { SyncWorker } from '../sync/syncWorker';
import { createDeduplicator } from './deduplicator';
import { findSubmitErrors } from './findSubmitErrors';
import { createRequestIdSource } from './requestIds';

/** A concurrent repeat of an action shares its promise. The store holds the item that it returns. */
export interface WorkflowCommands {
  /** Validates with the trip, category and documents. A waiting upload counts as ready. */
  findSubmitErrors: (expense: Expense) => Promise<FieldErrors>;
  /** Sends the draft and its files, then submits. */
  submitItem: (type: ItemType, id: string) => Promise<Item>;
  applyAction: (item: Item, action: Decision | 'cancel', comment: string | null) => Promise<Item>;
}

type ItemVersion = Pick<Item, 'item_type' | 'id' | 'revision'>;

const OUTDATED_CACHE_REASONS: Failure['reason'][] = [
  'stale_revision',
  'already_decided',
  'invalid_transition',
];

export function createWorkflowCommands(
  context: SessionContext,
  worker: SyncWorker,
): WorkflowCommands {
  const { store, server, subscriptions, drafts, fileChanges } = context;
  const deduplicate = createDeduplicator<Item>();
  const getRequestId = createRequestIdSource(context);

  async function reloadItem({ item_type, id }: ItemVersion): Promise<void> {
    const collection = ITEM_COLLECTIONS[item_type];
    const item = await server.request(({ backend }) => backend.fetchRecord(collection, id));
    subscriptions.storeRecord(collection, id, item);
  }

  async function sendAction(
    version: ItemVersion,
    action: Action,
    comment: string | null,
  ): Promise<Item> {
    const { item_type: itemType, id: itemId, revision } = version;
    const requestId = await getRequestId(`${itemId}/${revision}/${action}/${comment ?? ''}`);
    const input = { requestId, itemType, itemId, action, revision, comment };
    try {
      const { item } = await server.request(({ backend }) =>
        backend.callFunction('transitionItem', {
          ...input,
          utcOffsetMinutes: getUtcOffsetMinutes(),
        }),
      );
      subscriptions.storeRecord(ITEM_COLLECTIONS[itemType], itemId, item);
      return item;
    } catch (error) {
      if (OUTDATED_CACHE_REASONS.includes(toFailure(error).reason)) {
        await Promise.allSettled([reloadItem(version)]);
      }
      throw error;
    }
  }

  /** Sends the item's local changes, or throws the reason why one of them stays on the device. */
  async function flushLocalChanges(type: ItemType, id: string): Promise<void> {
    while (drafts.get(id) || fileChanges.list(id).length > 0) {
      const fieldErrors = findLengthErrors(drafts.get(id)?.content ?? {});
      if (hasErrors(fieldErrors)) throw new FailureError({ reason: 'invalid_item', fieldErrors });
      await server.runWhileOnline(() => worker.flushItem(type, id));
      if (drafts.isInConflict(id)) throw new FailureError({ reason: 'draft_conflict' });
      const { uploadStates } = store.getState();
      const uploads = fileChanges.listUploads(id);
      if (uploads.some(({ attachment }) => uploadStates.get(attachment.id) === 'lost')) {
        throw new FailureError({ reason: 'upload_failed' });
      }
    }
  }

  function countTransitions(type: ItemType, id: string): number {
    return getCachedItem(store.getState().records, type, id)?.timeline.length ?? 0;
  }

  /** Flushes, and returns the version that the user saw, so that the server refuses any other. */
  async function prepareVersion(type: ItemType, id: string): Promise<ItemVersion> {
    const seenRevision = Math.max(1, drafts.getBaseRevision(type, id));
    const seenTransitionCount = countTransitions(type, id);
    const seenContent =
      drafts.get(id)?.content ?? getCachedItem(store.getState().records, type, id);
    const unpin = drafts.pinRevision(type, id);
    try {
      await flushLocalChanges(type, id);
      // The user may have typed on while files were uploading.
      const item = getCachedItem(store.getState().records, type, id);
      if (item && seenContent && !hasContent(item, pickContent(type, seenContent))) {
        throw new FailureError({ reason: 'stale_revision' });
      }
      const isOutdated = countTransitions(type, id) !== seenTransitionCount;
      const revision = isOutdated ? seenRevision : drafts.getBaseRevision(type, id);
      if (revision === 0) throw new FailureError({ reason: 'not_found' });
      return { item_type: type, id, revision };
    } finally {
      unpin();
    }
  }

  async function submitItem(type: ItemType, id: string): Promise<Item> {
    if (type === 'expense') await server.request(async (services) => requireMediaStore(services));
    const version = await prepareVersion(type, id);
    // After a lost reply, a listener may already have delivered the submission.
    const item = getCachedItem(store.getState().records, type, id);
    const isSubmitted = item && !isEditable(item.status) && item.status !== 'cancelled';
    return isSubmitted ? item : sendAction(version, 'submit', null);
  }

  return {
    findSubmitErrors: (expense) => findSubmitErrors(context, expense),
    submitItem: (type, id) => deduplicate(`${id}/submit`, () => submitItem(type, id)),
    applyAction: (item, action, comment) =>
      deduplicate(`${item.id}/${action}`, async () => {
        // A draft that is cancelled may so far exist on this device only.
        const hasUnsentText = isEditable(item.status) && drafts.get(item.id) !== undefined;
        const version = hasUnsentText ? await prepareVersion(item.item_type, item.id) : item;
        return sendAction(version, action, comment);
      }),
  };
}
