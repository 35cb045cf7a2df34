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

export type PhotoType = 'jpeg' | 'png' | 'heic';

/** A file as a picker returned it. Its name is for messages only: it may misstate the type. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads at most `byteCount` bytes from the start. */
  readHeader(byteCount: number): Promise<Uint8Array>;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes the picker's copy, if the picker made one. */
  release?(): void;
}

/** The pickers of this device. Each resolves to an empty array if the user cancels. */
export interface Pickers {
  pickPhotos(): Promise<PickedFile[]>;
  pickFiles(): Promise<PickedFile[]>;
  takePhoto(request: CameraRequest): Promise<PickedFile[] | 'denied'>;
  /** Returns, once, the photo that `userId` was taking when Android killed the app. */
  recoverPhoto(userId: string): Promise<RecoveredPhoto | undefined>;
}

export interface CameraRequest {
  userId: string;
  expenseId: string;
  /** Awaited before a camera opens that may cause the system to kill the app. */
  saveDraft: () => Promise<void>;
}

export interface RecoveredPhoto {
  expenseId: string;
  files: PickedFile[];
}

/** Bytes made available at a URI, for APIs that take no bytes. */
export interface TemporaryFile {
  uri: string;
  release(): void;
}

export type PdfProblem = 'password_required' | 'damaged';

export interface Size {
  width: number;
  height: number;
}
