import { PURGE_BATCH_SIZE } from '@waystamp/domain/contracts';
import type { PurgeRecord } from '@waystamp/domain/records';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getReference, readByIds } from '../database/documents';
import { buildQuery, toRecords } from '../database/queries';

export async function confirmRemovedFiles(
  firestore: Firestore,
  userId: string,
  fileIds: readonly string[],
): Promise<void> {
  const collection = getCollection(firestore, 'purgeRecords');
  const batch = firestore.batch();
  for (const record of (await readByIds(firestore, collection, fileIds)).values()) {
    if (record.user_id === userId) batch.delete(collection.doc(record.id));
  }
  await batch.commit();
}

/**
 * Returns the next files to remove: the unconfirmed ones, or else a new batch. Each attachment is
 * replaced by its purge record atomically, so an interruption never loses a file's path.
 */
export async function listPendingFiles(
  firestore: Firestore,
  userId: string,
): Promise<PurgeRecord[]> {
  const recordsQuery = buildQuery(firestore, 'purgeRecordsByUser', { user_id: userId });
  const unconfirmed = await recordsQuery.limit(PURGE_BATCH_SIZE).get();
  if (!unconfirmed.empty) return toRecords(unconfirmed.docs);

  const attachmentsQuery = buildQuery(firestore, 'attachmentsByOwner', { owner_id: userId });
  const attachments = toRecords((await attachmentsQuery.limit(PURGE_BATCH_SIZE).get()).docs);
  const records = attachments.map(({ id, org_id, object_path }) => ({
    id,
    org_id,
    user_id: userId,
    object_path,
  }));
  const batch = firestore.batch();
  for (const record of records) {
    batch.set(getReference(firestore, 'purgeRecords', record.id), record);
    batch.delete(getReference(firestore, 'attachments', record.id));
  }
  await batch.commit();
  return records;
}
