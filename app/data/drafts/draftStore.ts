import type { ItemType } from '@waystamp/domain/records';
import { getCachedItem } from '../cache/recordCache';
import { getServerTime } from '../session/clock';
import type { BaseContext } from '../session/context';
import { withEntry, withMember } from '../session/immutable';
import type { DurableWrite } from '../storage/durableWrite';
import { hasConflict, pickContent, type Content, type Draft } from './draft';
import { createDraftStorage } from './draftStorage';

/** The drafts in the store and on the device. The store changes synchronously. */
export interface DraftStore {
  load: () => Promise<void>;
  get: (id: string) => Draft | undefined;
  /** Returns the item's draft with `content`, without saving it. */
  build: (type: ItemType, id: string, content: Content) => Draft;
  /** Rejects as `storage_full`, in which case the draft is kept in memory and still syncs. */
  save: (draft: Draft) => Promise<void>;
  /** It never rejects: an entry that stays on the device is reconciled at the next start. */
  remove: (id: string) => Promise<void>;
  markRefused: (id: string) => void;
  isInConflict: (id: string) => boolean;
  /** Makes the current revision the base of later edits, until the returned function is called. */
  pinRevision: (type: ItemType, id: string) => () => void;
  /** Tells an open editor that its text now derives from `revision`. */
  advancePin: (id: string, revision: number) => void;
  /** The revision that the user's view of the item derives from, or 0 for a new item. */
  getBaseRevision: (type: ItemType, id: string) => number;
}

const LIST_UPDATE_DELAY_MS = 400;

export function createDraftStore(
  context: BaseContext,
  writeDurably: DurableWrite,
  flushCache: () => void,
): DraftStore {
  const { store, scope } = context;
  const storage = createDraftStorage(context, writeDurably);
  const pins = new Map<string, { revision: number; editorCount: number }>();
  const listTimer = scope.createTimer(updateListedDrafts);

  function getDraft(id: string): Draft | undefined {
    return store.getState().drafts.get(id);
  }

  function updateListedDrafts(): void {
    store.setState(({ drafts }) => ({ listedDrafts: drafts }));
  }

  function setDraft(id: string, draft: Draft | undefined): void {
    const drafts = withEntry(store.getState().drafts, id, draft);
    const isTyping = pins.has(id) && draft?.isDiscarded === false;
    store.setState(isTyping ? { drafts } : { drafts, listedDrafts: drafts });
    if (isTyping) listTimer.restart(LIST_UPDATE_DELAY_MS);
  }

  function setFlag(name: 'unsavedDraftIds' | 'refusedDraftIds', id: string, isSet: boolean): void {
    const ids = store.getState()[name];
    if (ids.has(id) !== isSet) store.setState({ [name]: withMember(ids, id, isSet) });
  }

  /** Another tab's text waits while an editor is open, whose next keystroke would replace it. */
  function activateStoredEntry(id: string): void {
    const draft = getDraft(id) || pins.has(id) ? undefined : storage.takeEntry(id);
    if (draft) setDraft(id, draft);
  }

  function getBaseRevision(type: ItemType, id: string): number {
    const cachedItem = getCachedItem(store.getState().records, type, id);
    return getDraft(id)?.baseRevision ?? pins.get(id)?.revision ?? cachedItem?.revision ?? 0;
  }

  return {
    async load() {
      for (const id of await storage.load()) activateStoredEntry(id);
    },
    get: getDraft,
    getBaseRevision,

    build(type, id, content) {
      const now = getServerTime(store.getState());
      const previous = getDraft(id);
      return {
        type,
        id,
        content: pickContent(type, content),
        baseRevision: getBaseRevision(type, id),
        sentContents: previous?.sentContents ?? [],
        isDiscarded: false,
        discardedFileIds: [],
        createdAt: previous?.createdAt ?? now,
        updatedAt: now,
      };
    },

    async save(draft) {
      setDraft(draft.id, draft);
      try {
        await storage.write(draft.id, draft);
        setFlag('unsavedDraftIds', draft.id, false);
      } catch (error) {
        setFlag('unsavedDraftIds', draft.id, getDraft(draft.id) !== undefined);
        throw error;
      }
    },

    async remove(id) {
      setDraft(id, undefined);
      setFlag('unsavedDraftIds', id, false);
      setFlag('refusedDraftIds', id, false);
      // The cache takes the text over first, or a kill now would reopen an older revision.
      flushCache();
      const removal = storage.write(id, undefined);
      activateStoredEntry(id);
      await Promise.allSettled([removal]);
    },

    markRefused: (id) => setFlag('refusedDraftIds', id, true),

    isInConflict(id) {
      const { records, refusedDraftIds } = store.getState();
      const draft = getDraft(id);
      if (!draft) return false;
      return hasConflict(draft, getCachedItem(records, draft.type, id), refusedDraftIds.has(id));
    },

    pinRevision(type, id) {
      const pin = pins.get(id) ?? { revision: getBaseRevision(type, id), editorCount: 0 };
      pins.set(id, pin);
      pin.editorCount += 1;
      return () => {
        pin.editorCount -= 1;
        if (pin.editorCount > 0) return;
        pins.delete(id);
        updateListedDrafts();
        activateStoredEntry(id);
      };
    },

    advancePin(id, revision) {
      const pin = pins.get(id);
      if (pin) pin.revision = revision;
    },
  };
}
