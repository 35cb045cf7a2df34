import { randomUUID } from 'node:crypto';
import type { PreparedDocument } from '@waystamp/app/device/documents/types';
import { buildObjectPath } from '@waystamp/domain/attachments';
import type { Attachment, Expense } from '@waystamp/domain/records';
import { createFile } from '../fileServer/createFile';
import { getAdminFirestore, getStoredFilePath } from './stackServer';

/** Writes an attachment record and, unless `uploaded` is false, its stored file. */
export async function createAttachment(
  expense: Expense,
  { mime, bytes }: PreparedDocument,
  overrides: Partial<Pick<Attachment, 'uploaded' | 'created_at'>> = {},
): Promise<Attachment> {
  const id = randomUUID();
  const attachment: Attachment = {
    id,
    org_id: expense.org_id,
    owner_id: expense.owner_id,
    expense_id: expense.id,
    object_path: buildObjectPath(expense.id, id),
    mime,
    size_bytes: bytes.length,
    uploaded: true,
    created_at: Date.now(),
    ...overrides,
  };
  if (attachment.uploaded) await createFile(getStoredFilePath(attachment.object_path), bytes);
  await getAdminFirestore().collection('attachments').doc(id).create(attachment);
  return attachment;
}
