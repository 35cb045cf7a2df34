import type { Attachment } from '@waystamp/domain/records';
import type { RecordUpdater } from '../backend';
import type { Upload } from '../drafts/draft';
import { FailureError, toFailure } from '../failure';
import { requireMediaStore } from '../requireMediaStore';
import type { SessionContext } from '../session/context';

async function transactAttachment(
  { server, subscriptions }: SessionContext,
  id: string,
  updater: RecordUpdater<Attachment>,
): Promise<Attachment | undefined> {
  const record = await server.request(({ backend }) =>
    backend.transactRecord('attachments', id, updater),
  );
  subscriptions.storeRecord('attachments', id, record);
  return record;
}

function setUploaded(
  context: SessionContext,
  id: string,
  uploaded: boolean,
): Promise<Attachment | undefined> {
  return transactAttachment(context, id, (current) =>
    current && current.uploaded !== uploaded ? { ...current, uploaded } : current,
  );
}

function removeFromMediaStore({ server }: SessionContext, attachment: Attachment): Promise<void> {
  return server.request((services) => requireMediaStore(services).remove(attachment.object_path));
}

/** Writes the record as not uploaded, then the file, then `uploaded`. Each step can be repeated. */
async function uploadFile(context: SessionContext, upload: Upload): Promise<void> {
  const { scope, server, fileChanges, fileCache } = context;
  const { id, expense_id, mime } = upload.attachment;
  fileChanges.setUploadState(upload, 'uploading');
  const bytes = await fileChanges.readBytes(id);
  // A transaction outlives its timeout, by when the user may have removed the file.
  const canCreateRecord = (): boolean =>
    bytes !== undefined && fileChanges.isPending(upload) && !scope.isClosed();
  const record = await transactAttachment(
    context,
    id,
    (current) => current ?? (canCreateRecord() ? upload.attachment : undefined),
  );
  if (!record?.uploaded) {
    if (!bytes) return fileChanges.setUploadState(upload, 'lost');
    await server.transfer(bytes.byteLength, (services) =>
      requireMediaStore(services).put(expense_id, { id, mime, bytes }),
    );
    const isRemovedElsewhere = !(await setUploaded(context, id, true));
    if (isRemovedElsewhere) await removeFromMediaStore(context, upload.attachment);
  }
  if (bytes) await fileCache.write(id, bytes);
  await fileChanges.finish(upload);
}

/** Reverses an upload, so that a record marked `uploaded` always has its file. */
async function removeStoredFile(context: SessionContext, attachment: Attachment): Promise<void> {
  const { id } = attachment;
  // The loop repeats only if another device completes the upload between two steps.
  let record: Attachment | undefined;
  do {
    record = await setUploaded(context, id, false);
    // Without a record there can still be a file, if another device deleted it during the upload.
    if (record || context.store.getState().services?.mediaStore) {
      await removeFromMediaStore(context, attachment);
    }
    record &&= await transactAttachment(context, id, (current) =>
      current?.uploaded ? current : undefined,
    );
  } while (record);
  await context.fileCache.remove(id);
}

/** Sends the file changes of an editable expense. A failed upload does not hold up the others. */
export async function syncFiles(context: SessionContext, expenseId: string): Promise<void> {
  const { store, server, fileChanges } = context;
  for (const removal of fileChanges.list(expenseId).filter(({ kind }) => kind === 'removal')) {
    await removeStoredFile(context, removal.attachment);
    await fileChanges.finish(removal);
  }
  if (!store.getState().services?.mediaStore) return;

  let failure: FailureError | undefined;
  for (const upload of fileChanges.listUploads(expenseId)) {
    const isLost = store.getState().uploadStates.get(upload.attachment.id) === 'lost';
    if (isLost || !fileChanges.isPending(upload)) continue;
    try {
      await uploadFile(context, upload);
    } catch (error) {
      fileChanges.setUploadState(upload, 'failed');
      server.diagnoseFailure();
      if (toFailure(error).reason === 'unreachable') throw error;
      failure = new FailureError({ reason: 'upload_failed' }, error);
    }
  }
  if (failure) throw failure;
}

/** For a locked or deleted expense, keeps only the uploads that are not part of it. */
export async function dropObsoleteFileChanges(
  context: SessionContext,
  expenseId: string,
  isDeleted: boolean,
): Promise<void> {
  const { store, fileChanges } = context;
  for (const change of fileChanges.list(expenseId)) {
    // The record of an unfinished upload would otherwise outlive its deleted expense.
    const record = await transactAttachment(context, change.attachment.id, (current) =>
      isDeleted && !current?.uploaded ? undefined : current,
    );
    // Another device may have deleted the record just as this device stored the file.
    if (!record && store.getState().services?.mediaStore)
      await removeFromMediaStore(context, change.attachment);
    const isUnsent = change.kind === 'upload' && (isDeleted || !record?.uploaded);
    if (!isUnsent) await fileChanges.finish(change);
  }
}
