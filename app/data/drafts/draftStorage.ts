import type { BaseContext } from '../session/context';
import type { DurableWrite } from '../storage/durableWrite';
import { buildUserPrefix } from '../storage/keys';
import { listKeys } from '../storage/keyValueStorage';
import type { Draft } from './draft';
import { draftSchema } from './schemas';

/**
 * Stores each draft under its own key. Browser tabs share the storage, so an entry that another tab
 * has changed is never replaced or removed: this tab continues under a second key.
 */
export interface DraftStorage {
  /** Reads every entry, and returns the ids of their items. */
  load: () => Promise<string[]>;
  /** Returns the item's newest loaded entry that is not yet in use. Later writes replace it. */
  takeEntry: (id: string) => Draft | undefined;
  /** An undefined `draft` removes the entry. Of several queued writes, only the last is stored. */
  write: (id: string, draft: Draft | undefined) => Promise<void>;
}

interface Entry {
  key: string;
  /** The text that this session last read or wrote under `key`. */
  storedText: string | null;
  draft: Draft | undefined;
  lastWrite: Promise<unknown>;
}

export function createDraftStorage(
  { userId, device }: BaseContext,
  writeDurably: DurableWrite,
): DraftStorage {
  const { storage } = device;
  const prefix = buildUserPrefix(userId, 'drafts');
  const activeEntries = new Map<string, Entry>();
  let unusedEntries: (Entry & { draft: Draft })[] = [];

  async function readEntry(key: string): Promise<Entry & { draft: Draft }> {
    const storedText = await storage.getItem(key);
    const draft = draftSchema.parse(JSON.parse(storedText ?? 'null'));
    return { key, storedText, draft, lastWrite: Promise.resolve() };
  }

  async function flushEntry(id: string, entry: Entry): Promise<void> {
    const text = entry.draft ? JSON.stringify(entry.draft) : null;
    if (text === entry.storedText) return;
    const currentText = await storage.getItem(entry.key);
    if (currentText !== null && currentText !== entry.storedText) {
      entry.key = `${prefix}${id}/${device.createId()}`;
    }
    await (text === null ? storage.removeItem(entry.key) : storage.setItem(entry.key, text));
    entry.storedText = text;
  }

  return {
    async load() {
      const results = await Promise.allSettled((await listKeys(storage, prefix)).map(readEntry));
      // A damaged entry is skipped, and stays in the storage.
      unusedEntries = results
        .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
        .sort((first, second) => second.draft.updatedAt - first.draft.updatedAt);
      return [...new Set(unusedEntries.map(({ draft }) => draft.id))];
    },

    takeEntry(id) {
      const entry = unusedEntries.find(({ draft }) => draft.id === id);
      if (!entry) return undefined;
      unusedEntries = unusedEntries.filter((other) => other !== entry);
      activeEntries.set(id, entry);
      return entry.draft;
    },

    write(id, draft) {
      const entry = activeEntries.get(id) ?? {
        key: prefix + id,
        storedText: null,
        draft,
        lastWrite: Promise.resolve(),
      };
      activeEntries.set(id, entry);
      entry.draft = draft;
      const result = entry.lastWrite.then(() => writeDurably(() => flushEntry(id, entry)));
      entry.lastWrite = Promise.allSettled([result]);
      return result;
    },
  };
}
