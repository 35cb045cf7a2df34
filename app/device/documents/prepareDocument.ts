import { MAX_ATTACHMENT_BYTES } from '@waystamp/domain/limits';

import { detectFileType, HEADER_BYTE_COUNT } from './detectFileType';
import { encodePhoto } from './encodePhoto';
import { findPdfProblem } from './findPdfProblem';
import { isHeicTruncated } from './isHeicTruncated';
import { MAX_PHOTO_BYTES } from './photoSettings';
import { RefusalError } from './refusal';
import type { PhotoType, PickedFile, PreparedDocument } from './types';

async function preparePdf(file: PickedFile): Promise<PreparedDocument> {
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) throw new RefusalError('too_large');
  const bytes = await file.readBytes();
  const problem = await findPdfProblem(bytes);
  if (problem) throw new RefusalError(problem);
  return { mime: 'application/pdf', bytes };
}

async function preparePhoto(file: PickedFile, type: PhotoType): Promise<PreparedDocument> {
  if (file.sizeBytes > MAX_PHOTO_BYTES) throw new RefusalError('photo_too_large');
  const bytes = await file.readBytes();
  if (type === 'heic' && isHeicTruncated(bytes)) throw new RefusalError('damaged');
  try {
    return await encodePhoto(bytes, type);
  } catch (cause) {
    if (cause instanceof RefusalError) throw cause;
    throw new RefusalError(type === 'heic' ? 'conversion_failed' : 'damaged', { cause });
  }
}

/** Validates `file` and converts it to its stored form. Rejects only with a `RefusalError`. */
export async function prepareDocument(file: PickedFile): Promise<PreparedDocument> {
  try {
    const header = await file.readHeader(HEADER_BYTE_COUNT);
    if (header.length === 0) throw new RefusalError('empty');
    const type = detectFileType(header);
    if (!type) throw new RefusalError('unsupported_type');

    const document = type === 'pdf' ? await preparePdf(file) : await preparePhoto(file, type);
    if (document.bytes.length > MAX_ATTACHMENT_BYTES) throw new RefusalError('too_large');
    return document;
  } catch (cause) {
    throw cause instanceof RefusalError ? cause : new RefusalError('unreadable', { cause });
  }
}
