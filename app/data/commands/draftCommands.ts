import type { ContentOf, ItemType } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { selectCachedRecords } from '../cache/query';
import { getCachedItem } from '../cache/recordCache';
import { hasContent, type Draft } from '../drafts/draft';
import { FailureError } from '../failure';
import type { SessionContext } from '../session/context';
import type { SyncWorker } from '../sync/syncWorker';
import type { AttachmentCommands } from './attachmentCommands';

/** These commands await the device only, so they work offline. */
export interface DraftCommands {
  /** Cheap enough for every keystroke. The first call for an id creates the draft. */
  saveDraft: <Type extends ItemType>(
    type: Type,
    id: string,
    content: ContentOf<Type>,
  ) => Promise<void>;
  /**
   * Pins the revision that an editor loaded, so that a later edit on another device becomes a
   * conflict instead of being overwritten. Returns the function that releases it.
   */
  beginEditing: (type: ItemType, id: string) => () => void;
  discardDraft: (type: ItemType, id: string) => Promise<void>;
  /**
   * Resolves to the id that holds the chosen text. For a locked or discarded item, `local` moves
   * the text and the unsent files to a new draft, and `remote` deletes them.
   */
  resolveConflict: (type: ItemType, id: string, choice: 'local' | 'remote') => Promise<string>;
}

export function createDraftCommands(
  { userId, store, device, queries, drafts, fileChanges }: SessionContext,
  worker: SyncWorker,
  { addAttachment }: AttachmentCommands,
): DraftCommands {
  async function dropLocalChanges(id: string): Promise<void> {
    await Promise.all(fileChanges.list(id).map(fileChanges.finish));
    await drafts.remove(id);
  }

  /** For a deleted item. The removals delete any file that an interrupted upload has stored. */
  async function withdrawUploads(id: string): Promise<void> {
    for (const { attachment } of fileChanges.listUploads(id))
      await fileChanges.addRemoval(attachment);
    await drafts.remove(id);
  }

  async function copyToNewDraft({ type, id, content }: Draft): Promise<string> {
    const isLocked = getCachedItem(store.getState().records, type, id) !== undefined;
    const newId = device.createId();
    try {
      await drafts.save(drafts.build(type, newId, content));
      for (const { attachment } of fileChanges.listUploads(id)) {
        // After a lost reply, an upload can be pending although the locked item has the file.
        if (store.getState().records.attachments.get(attachment.id)?.uploaded && isLocked) continue;
        const bytes = await fileChanges.readBytes(attachment.id);
        if (bytes) await addAttachment(newId, { mime: attachment.mime, bytes });
      }
      return newId;
    } catch (error) {
      await Promise.allSettled([discardDraft(type, newId)]);
      throw error;
    }
  }

  async function discardDraft(type: ItemType, id: string): Promise<void> {
    const { records, completeQueryKeys } = store.getState();
    const remote = getCachedItem(records, type, id);
    const content = drafts.get(id)?.content ?? remote;
    if (!content) return;
    if (remote && remote.status !== 'draft') {
      throw new FailureError({ reason: 'invalid_transition' });
    }
    const draft = drafts.build(type, id, content);
    const baseRevision = Math.max(draft.baseRevision, remote?.revision ?? 0);
    const fileQuery = queries.attachments({ id, owner_id: userId });
    const discardsEarlierFiles = !completeQueryKeys.has(fileQuery.key);
    const discardedFileIds = [
      ...selectCachedRecords(records, fileQuery),
      ...fileChanges.list(id).map(({ attachment }) => attachment),
    ].map((attachment) => attachment.id);
    await Promise.all([
      drafts.save({
        ...draft,
        baseRevision,
        isDiscarded: true,
        discardedFileIds,
        discardsEarlierFiles,
      }),
      ...fileChanges.listUploads(id).map(({ attachment }) => fileChanges.addRemoval(attachment)),
    ]);
    const wasNeverSent = baseRevision === 0 && draft.sentContents.length === 0;
    if (wasNeverSent) await dropLocalChanges(id);
    worker.requestSync(id);
  }

  return {
    async saveDraft(type, id, content) {
      const remote = getCachedItem(store.getState().records, type, id);
      const draft = drafts.build(type, id, content);
      if (drafts.get(id) || !remote || !hasContent(remote, draft.content)) await drafts.save(draft);
      else drafts.advancePin(id, remote.revision);
    },

    beginEditing(type, id) {
      const unpin = drafts.pinRevision(type, id);
      return () => {
        unpin();
        worker.requestSync(id);
      };
    },

    discardDraft,

    async resolveConflict(type, id, choice) {
      const draft = drafts.get(id);
      if (!draft || !drafts.isInConflict(id)) return id;
      const remote = getCachedItem(store.getState().records, type, id);
      let chosenId = id;
      if (remote && isEditable(remote.status)) {
        drafts.advancePin(id, remote.revision);
        if (choice === 'remote') await drafts.remove(id);
        else await drafts.save({ ...draft, baseRevision: remote.revision, sentContents: [] });
      } else {
        if (choice === 'local') chosenId = await copyToNewDraft(draft);
        await (remote ? dropLocalChanges(id) : withdrawUploads(id));
      }
      worker.requestSync(chosenId);
      return chosenId;
    },
  };
}
