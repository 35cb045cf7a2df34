/** Browser only. The build copies the worker and the `/pdfjs` assets from pdfjs-dist. */
import type { getDocument, PDFDocumentProxy, PDFWorker } from 'pdfjs-dist';

import type { PdfProblem } from './types';

interface Pdfjs {
  getDocument: typeof getDocument;
  worker: PDFWorker;
}

const PROBLEMS_BY_ERROR_NAME: Record<string, PdfProblem> = {
  PasswordException: 'password_required',
  InvalidPDFException: 'damaged',
};

let pdfjsPromise: Promise<Pdfjs> | undefined;

/** pdf.js can start its own worker, but after one failed download it never tries again. */
function startWorker(): Promise<Worker> {
  return new Promise((resolve, reject) => {
    const worker = new Worker('/pdf.worker.min.mjs', { type: 'module' });
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', () => reject(new Error('The pdf.js worker failed to load.')));
  });
}

async function loadPdfjs(): Promise<Pdfjs> {
  const [library, port] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    startWorker(),
  ]);
  return { getDocument: library.getDocument, worker: library.PDFWorker.create({ port }) };
}

/** The caller must `destroy()` the result. */
export async function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  pdfjsPromise ??= loadPdfjs().catch((error: unknown) => {
    pdfjsPromise = undefined;
    throw error;
  });
  const pdfjs = await pdfjsPromise;
  return pdfjs.getDocument({
    // A copy, because the transfer to the worker empties the buffer.
    data: bytes.slice(),
    worker: pdfjs.worker,
    isEvalSupported: false,
    cMapUrl: '/pdfjs/cmaps/',
    iccUrl: '/pdfjs/iccs/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
  }).promise;
}

/** Returns `undefined` if an error of `openPdf` is not the file's fault. */
export function toPdfProblem(error: unknown): PdfProblem | undefined {
  return error instanceof Error ? PROBLEMS_BY_ERROR_NAME[error.name] : undefined;
}
