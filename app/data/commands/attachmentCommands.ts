import { buildObjectPath } from '@waystamp/domain/attachments';
import type { Attachment } from '@waystamp/domain/records';
import type { PreparedDocument } from '../../device/documents/types';
import { pickContent } from '../drafts/draft';
import { FailureError, throwAsFailure } from '../failure';
import { requireMediaStore } from '../requireMediaStore';
import { getServerTime } from '../session/clock';
import type { SessionContext } from '../session/context';
import type { SyncWorker } from '../sync/syncWorker';
import type { AttachmentView } from '../views/attachmentsView';
import { createDeduplicator } from './deduplicator';

type Bytes = Uint8Array<ArrayBuffer>;

export interface AttachmentCommands {
  /** The expense must exist, at least as a draft on this device. It awaits the device only. */
  addAttachment: (expenseId: string, document: PreparedDocument) => Promise<void>;
  removeAttachment: (expenseId: string, attachmentId: string) => Promise<void>;
  retryAttachment: (expenseId: string, attachmentId: string) => void;
  /** Reads the unsent file, else the device's cache, else the MediaStore. */
  readAttachment: (attachment: AttachmentView) => Promise<Bytes>;
}

export function createAttachmentCommands(
  { store, device, server, drafts, fileChanges, fileCache }: SessionContext,
  worker: SyncWorker,
): AttachmentCommands {
  const deduplicateRead = createDeduplicator<Bytes>();
  let lastCreatedAt = 0;

  function buildAttachment(expenseId: string, { mime, bytes }: PreparedDocument): Attachment {
    const state = store.getState();
    const id = device.createId();
    // Documents are listed by `created_at`, so those added together need distinct values.
    lastCreatedAt = Math.max(getServerTime(state), lastCreatedAt + 1);
    return {
      id,
      org_id: state.user.org_id,
      owner_id: state.user.id,
      expense_id: expenseId,
      object_path: buildObjectPath(expenseId, id),
      mime,
      size_bytes: bytes.byteLength,
      uploaded: false,
      created_at: lastCreatedAt,
    };
  }

  async function readBytes({ id, object_path, size_bytes, state }: AttachmentView): Promise<Bytes> {
    const localBytes = (await fileChanges.readBytes(id)) ?? (await fileCache.read(id));
    if (localBytes) return localBytes;
    if (state === 'lost' || state === 'elsewhere') throw new FailureError({ reason: 'not_found' });
    const bytes = await server.transfer(size_bytes, (services) =>
      requireMediaStore(services).get(object_path),
    );
    void fileCache.write(id, bytes);
    return bytes;
  }

  return {
    async addAttachment(expenseId, document) {
      const { records } = store.getState();
      const content = drafts.get(expenseId)?.content ?? records.expenses.get(expenseId);
      if (!content) throw new FailureError({ reason: 'not_found' });
      const attachment = buildAttachment(expenseId, document);
      const expenseContent = pickContent('expense', content);
      await fileChanges.addUpload({ kind: 'upload', attachment, expenseContent }, document.bytes);
      worker.requestSync(expenseId);
    },

    async removeAttachment(expenseId, attachmentId) {
      const state = store.getState();
      const attachment =
        state.fileChanges.get(attachmentId)?.attachment ??
        state.records.attachments.get(attachmentId);
      if (!attachment) return;
      await fileChanges.addRemoval(attachment);
      worker.requestSync(expenseId);
    },

    retryAttachment(expenseId, attachmentId) {
      const state = store.getState();
      const change = state.fileChanges.get(attachmentId);
      if (change?.kind !== 'upload' || state.uploadStates.get(attachmentId) !== 'failed') return;
      fileChanges.setUploadState(change, undefined);
      worker.requestSync(expenseId);
    },

    readAttachment: (attachment) =>
      deduplicateRead(attachment.id, () => readBytes(attachment).catch(throwAsFailure)),
  };
}
