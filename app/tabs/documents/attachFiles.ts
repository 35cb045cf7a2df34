import { MAX_ATTACHMENT_COUNT } from '@waystamp/domain/limits';

import { prepareDocument } from '../../device/documents/prepareDocument';
import { RefusalError, type RefusalReason } from '../../device/documents/refusal';
import type { PickedFile, PreparedDocument } from '../../device/documents/types';

/** Each message follows the file's name. */
const REFUSAL_MESSAGES: Record<RefusalReason | 'save_failed', string> = {
  empty: 'is empty. Save or download it again.',
  unsupported_type: 'is not a JPEG, PNG, HEIC or PDF file.',
  too_large: 'is larger than 10 MB. Add a smaller file or a photo of it.',
  photo_too_large: 'is larger than 50 MB, too large to shrink. Add a smaller photo.',
  too_many: `was not added. An expense can have at most ${MAX_ATTACHMENT_COUNT} documents.`,
  conversion_failed:
    'could not be converted from HEIC to JPEG. Take the photo again or add a JPEG.',
  converter_unavailable: 'is a HEIC photo, which needs a connection to be converted.',
  password_required: 'needs a password. Add a copy without one, or a screenshot.',
  damaged: 'is damaged and cannot be opened. Save or download it again.',
  unreadable: 'could not be read. Pick it again.',
  save_failed: 'could not be saved on this device. Free up some space and try again.',
};

interface AttachOptions {
  /** How many more documents the expense can take. */
  freeSlotCount: number;
  saveDocument(document: PreparedDocument): Promise<void>;
  /** Called once for each file, with a message for the user if it was not attached. */
  onSettled(refusalMessage: string | undefined): void;
}

/**
 * Works on one file at a time, to hold one decoded photo in memory. A refusal stops no other file.
 * Returns the files that could not be saved, unreleased: a camera's photo has no other copy.
 */
export async function attachFiles(
  files: PickedFile[],
  options: AttachOptions,
): Promise<PickedFile[]> {
  const unsavedFiles: PickedFile[] = [];
  let attachedCount = 0;
  for (const file of files) {
    try {
      if (attachedCount >= options.freeSlotCount) throw new RefusalError('too_many');
      await options.saveDocument(await prepareDocument(file));
      attachedCount += 1;
      options.onSettled(undefined);
    } catch (error) {
      const reason = error instanceof RefusalError ? error.reason : 'save_failed';
      if (reason === 'save_failed') unsavedFiles.push(file);
      options.onSettled(`${file.name} ${REFUSAL_MESSAGES[reason]}`);
    }
    if (!unsavedFiles.includes(file)) file.release?.();
  }
  return unsavedFiles;
}
