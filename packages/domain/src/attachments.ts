import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from './limits';
import { ATTACHMENT_MIME_TYPES, type Attachment } from './records';

export type AttachmentMetadata = Pick<Attachment, 'mime' | 'size_bytes' | 'uploaded'>;

/** The rules accept no other `object_path`, which binds each stored file to one expense. */
export function buildObjectPath(expenseId: string, attachmentId: string): string {
  return `expenses/${expenseId}/${attachmentId}`;
}

/** Returns the message that blocks the submission of an expense with these attachments. */
export function findAttachmentError(
  attachments: readonly AttachmentMetadata[],
): string | undefined {
  if (attachments.length === 0) return 'Add at least one document.';
  if (attachments.length > MAX_ATTACHMENT_COUNT) {
    return `An expense can have at most ${MAX_ATTACHMENT_COUNT} documents.`;
  }
  if (attachments.some(({ size_bytes }) => size_bytes > MAX_ATTACHMENT_BYTES)) {
    return 'Each document can be at most 10 MB.';
  }
  if (attachments.some(({ mime }) => !ATTACHMENT_MIME_TYPES.includes(mime))) {
    return 'Documents must be JPEG, PNG, HEIC or PDF.';
  }
  if (attachments.some(({ uploaded }) => !uploaded)) {
    return 'Wait until every document is uploaded.';
  }
  return undefined;
}
