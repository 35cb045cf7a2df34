import type { Attachment } from '@waystamp/domain/records';
import type { BaseContext } from '../session/context';
import { withEntry } from '../session/immutable';
import type { UploadState } from '../session/state';
import type { DurableWrite } from '../storage/durableWrite';
import { buildUserPrefix } from '../storage/keys';
import { listKeys, readJson } from '../storage/keyValueStorage';
import type { FileChange, Upload } from './draft';
import { fileChangeSchema } from './schemas';

/** Pending uploads, with their bytes, and pending removals, in the store and on the device. */
export interface FileChangeStore {
  load: () => Promise<void>;
  list: (expenseId: string) => FileChange[];
  listUploads: (expenseId: string) => Upload[];
  /** False once `change` is finished, or replaced by a removal. */
  isPending: (change: FileChange) => boolean;
  readBytes: (attachmentId: string) => Promise<Uint8Array<ArrayBuffer> | undefined>;
  addUpload: (upload: Upload, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Replaces any upload of `attachment`, and deletes its bytes. */
  addRemoval: (attachment: Attachment) => Promise<void>;
  /** Forgets `change` and its bytes, if it is still pending. It never rejects. */
  finish: (change: FileChange) => Promise<void>;
  setUploadState: (upload: Upload, state: UploadState | undefined) => void;
}

export function createFileChangeStore(
  { userId, store, device }: BaseContext,
  writeDurably: DurableWrite,
): FileChangeStore {
  const { storage, fileStorage } = device;
  const prefix = buildUserPrefix(userId, 'files');

  function buildFileName(attachmentId: string): string {
    return `${userId}/unsent/${attachmentId}`;
  }

  function setChange(attachmentId: string, change: FileChange | undefined): void {
    store.setState(({ fileChanges, uploadStates }) => ({
      fileChanges: withEntry(fileChanges, attachmentId, change),
      uploadStates: withEntry(uploadStates, attachmentId, undefined),
    }));
  }

  function writeEntry(change: FileChange): Promise<void> {
    const key = prefix + change.attachment.id;
    return writeDurably(() => storage.setItem(key, JSON.stringify(change)));
  }

  async function removeBytes(attachmentId: string): Promise<void> {
    await Promise.allSettled([fileStorage.remove(buildFileName(attachmentId))]);
  }

  function listChanges(expenseId: string): FileChange[] {
    const changes = [...store.getState().fileChanges.values()];
    return changes.filter(({ attachment }) => attachment.expense_id === expenseId);
  }

  function isPending(change: FileChange): boolean {
    return store.getState().fileChanges.get(change.attachment.id) === change;
  }

  return {
    async load() {
      const keys = await listKeys(storage, prefix);
      const values = await Promise.all(keys.map((key) => readJson(storage, key)));
      const changes = values
        .flatMap((value) => fileChangeSchema.safeParse(value).data ?? [])
        .sort((first, second) => first.attachment.created_at - second.attachment.created_at);
      store.setState({
        fileChanges: new Map(changes.map((change) => [change.attachment.id, change])),
      });
    },
    list: listChanges,
    listUploads: (expenseId) => listChanges(expenseId).filter((change) => change.kind === 'upload'),
    isPending,
    readBytes: (attachmentId) => fileStorage.read(buildFileName(attachmentId)),

    async addUpload(upload, bytes) {
      const { id } = upload.attachment;
      await writeDurably(() => fileStorage.write(buildFileName(id), bytes));
      try {
        await writeEntry(upload);
      } catch (error) {
        await removeBytes(id);
        throw error;
      }
      setChange(id, upload);
    },

    async addRemoval(attachment) {
      // The store changes first, so that an upload that ends now does not delete the new entry.
      const removal: FileChange = { kind: 'removal', attachment };
      setChange(attachment.id, removal);
      await writeEntry(removal);
      await removeBytes(attachment.id);
    },

    async finish(change) {
      const { id } = change.attachment;
      if (!isPending(change)) return;
      // The bytes go first: without their entry, nothing would ever delete them.
      await removeBytes(id);
      if (!isPending(change)) return;
      setChange(id, undefined);
      await Promise.allSettled([storage.removeItem(prefix + id)]);
    },

    setUploadState(upload, state) {
      if (!isPending(upload)) return;
      store.setState(({ uploadStates }) => ({
        uploadStates: withEntry(uploadStates, upload.attachment.id, state),
      }));
    },
  };
}
