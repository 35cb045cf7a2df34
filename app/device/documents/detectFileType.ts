import { filetypename, register } from 'magic-bytes.js';

import { containsAscii } from './containsAscii';
import type { PhotoType } from './types';

/** PDF readers accept a signature anywhere in this many bytes, and invoice generators rely on it. */
export const HEADER_BYTE_COUNT = 1024;

// "ftypheix", the brand of 10-bit HEIC, is missing from the library's table.
register('heif', ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'], undefined, 4);

/** Returns the supported type that `header`, the first `HEADER_BYTE_COUNT` bytes, declares. */
export function detectFileType(header: Uint8Array): PhotoType | 'pdf' | undefined {
  const typeNames = filetypename(header);
  if (typeNames.includes('jpg')) return 'jpeg';
  if (typeNames.includes('png')) return 'png';
  if (typeNames.includes('heif')) return 'heic';
  // An uncompressed archive also has the signature of its first PDF near its start.
  if (typeNames.includes('zip')) return undefined;
  return containsAscii(header, '%PDF-') ? 'pdf' : undefined;
}
