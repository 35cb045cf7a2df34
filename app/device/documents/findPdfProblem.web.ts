import { openPdf, toPdfProblem } from './pdfjs';
import type { PdfProblem } from './types';
import { withTimeout } from './withTimeout';

const CHECK_TIMEOUT_MS = 8_000;

/** Finds no problem if pdf.js cannot be downloaded in time, so that attaching works offline. */
export async function findPdfProblem(bytes: Uint8Array): Promise<PdfProblem | undefined> {
  try {
    const check = openPdf(bytes).then((pdf) => pdf.destroy());
    await withTimeout(check, CHECK_TIMEOUT_MS);
    return undefined;
  } catch (error) {
    return toPdfProblem(error);
  }
}
