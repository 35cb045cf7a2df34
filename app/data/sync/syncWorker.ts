import type { ItemType } from '@waystamp/domain/records';
import type { SessionContext } from '../session/context';
import type { Timer } from '../session/scope';
import { fitsLengthLimits, syncItem } from './syncItem';

/** Sends drafts and files whenever the server is reachable. It never submits anything. */
export interface SyncWorker {
  /** Syncs one item now, after any run for it that is in progress. */
  flushItem: (type: ItemType, id: string) => Promise<void>;
  /** Starts a pass without the typing delay, and ends the backoff of `id`, or of every item. */
  requestSync: (id?: string) => void;
}

/** Firestore sustains about one write a second to a document. */
const TYPING_DELAY_MS = 1000;
const MAX_PARALLEL_UPLOADS = 2;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

export function startSyncWorker(context: SessionContext): SyncWorker {
  const { store, scope, drafts, fileChanges } = context;
  const runs = new Map<string, Promise<unknown>>();
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, Timer>();
  const passTimer = scope.createTimer(runPass);
  let isPassQueued = false;

  /** Returns the type, by id, of each item with a change that can be sent. */
  function findPendingItems(): Map<string, ItemType> {
    const state = store.getState();
    const items = new Map<string, ItemType>();
    for (const draft of state.drafts.values()) {
      const isSendable = fitsLengthLimits(draft) && !drafts.isInConflict(draft.id);
      if (draft.isDiscarded || isSendable) items.set(draft.id, draft.type);
    }
    for (const { kind, attachment } of state.fileChanges.values()) {
      const { id, expense_id } = attachment;
      const canUpload = state.services?.mediaStore && state.uploadStates.get(id) !== 'lost';
      const isRefused = state.refusedDraftIds.has(expense_id) && drafts.isInConflict(expense_id);
      const draft = drafts.get(expense_id);
      const cannotBeCreated = draft?.baseRevision === 0 && !fitsLengthLimits(draft);
      if (isRefused || cannotBeCreated) continue;
      if (kind === 'removal' || canUpload) items.set(expense_id, 'expense');
    }
    return items;
  }

  function startBackoff(id: string): void {
    const failureCount = failureCounts.get(id) ?? 0;
    const timer = backoffTimers.get(id) ?? scope.createTimer(() => requestSync(id));
    timer.restart(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    backoffTimers.set(id, timer);
    failureCounts.set(id, failureCount + 1);
  }

  async function flushItem(type: ItemType, id: string): Promise<void> {
    const run = Promise.allSettled([runs.get(id)]).then(() => syncItem(context, type, id));
    runs.set(id, run);
    try {
      await run;
      failureCounts.delete(id);
    } catch (error) {
      startBackoff(id);
      throw error;
    } finally {
      if (runs.get(id) === run) runs.delete(id);
      if (isPassQueued) passTimer.restart(0);
    }
  }

  function hasUploads(id: string): boolean {
    return fileChanges.listUploads(id).length > 0;
  }

  /** Starts items independently, so that a slow upload holds up no other item's text. */
  function runPass(): void {
    isPassQueued = false;
    if (!store.getState().isOnline) return;
    for (const [id, type] of findPendingItems()) {
      if (backoffTimers.has(id)) continue;
      const isAtUploadLimit = [...runs.keys()].filter(hasUploads).length >= MAX_PARALLEL_UPLOADS;
      if (runs.has(id) || (isAtUploadLimit && hasUploads(id))) isPassQueued = true;
      else void Promise.allSettled([flushItem(type, id)]);
    }
  }

  function requestSync(id?: string): void {
    for (const [itemId, timer] of backoffTimers) {
      if (id !== undefined && id !== itemId) continue;
      timer.cancel();
      backoffTimers.delete(itemId);
    }
    passTimer.restart(0);
  }

  store.subscribe((state, previous) => {
    if (!state.isOnline || state.drafts.size + state.fileChanges.size === 0) return;
    if (!previous.isOnline || state.services !== previous.services) requestSync();
    // A changed record can end a conflict, as when a locked item is returned.
    else if (state.drafts !== previous.drafts || state.records !== previous.records) {
      passTimer.startIfIdle(TYPING_DELAY_MS);
    }
  });

  return { flushItem, requestSync };
}
