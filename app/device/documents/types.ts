import type { AttachmentMimeType } from '@waystamp/domain/records';

/**
 * Durable files on this device. Names are relative, such as `${userId}/unsent/${attachmentId}`,
 * because the app's directory moves when iOS installs an update.
 */
export interface FileStorage {
  /** Creates or replaces `name` atomically. Rejects if the device has no space. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to `undefined` if `name` is absent. */
  read(name: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Succeeds if `name` is already absent. */
  remove(name: string): Promise<void>;
  /** Returns the full relative name of each file under `directory`, at any depth. */
  list(directory: string): Promise<string[]>;
}

/** A validated document in the form in which it is stored and uploaded. */
export interface PreparedDocument {
  mime: AttachmentMimeType;
  bytes: Uint8Array<ArrayBuffer>;
}
