import type { AttachmentMimeType } from '@waystamp/domain/records';

export interface MediaFile {
  /** The attachment's id. */
  id: string;
  mime: AttachmentMimeType;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Storage for expense documents. Each method acts as the signed-in user and rejects on failure. */
export interface MediaStore {
  /**
   * Stores `file` at `buildObjectPath(expenseId, file.id)` and returns that path. The caller must
   * own the attachment record of an editable expense. A repeated call succeeds and never replaces
   * the stored bytes.
   */
  put(expenseId: string, file: MediaFile): Promise<string>;
  /** Returns the stored bytes. The caller must be allowed to read the attachment record. */
  get(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /**
   * Deletes the file, and succeeds if it is already absent. The caller must own the editable
   * expense, be the uploader of a file whose attachment record is gone, or be an administrator
   * while a purge record lists `path`.
   */
  remove(path: string): Promise<void>;
}
