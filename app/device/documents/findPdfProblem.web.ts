import pTimeout from 'p-timeout';

import { containsAscii } from './containsAscii';
import { openPdf, toPdfProblem } from './pdfjs';
import type { PdfProblem } from './types';

const CHECK_TIMEOUT_MS = 15_000;

/** Finds no problem if pdf.js cannot be downloaded in time, so that attaching works offline. */
export async function findPdfProblem(bytes: Uint8Array): Promise<PdfProblem | undefined> {
  // A complete, unencrypted PDF is the usual case, and does not wait for that download.
  if (containsAscii(bytes, '%%EOF') && !containsAscii(bytes, '/Encrypt')) return undefined;
  try {
    const check = openPdf(bytes).then((pdf) => pdf.destroy());
    await pTimeout(check, { milliseconds: CHECK_TIMEOUT_MS });
    return undefined;
  } catch (error) {
    return toPdfProblem(error);
  }
}
