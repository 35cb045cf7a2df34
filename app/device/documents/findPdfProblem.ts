import { containsAscii } from './containsAscii';
import type { PdfProblem } from './types';

/**
 * Must pass before a PDF reaches the native renderer: on Android a PDF that needs a password throws
 * a SecurityException there, which nothing catches.
 */
export async function findPdfProblem(bytes: Uint8Array): Promise<PdfProblem | undefined> {
  if (!containsAscii(bytes, '/Encrypt')) return undefined;
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  try {
    // Many invoices are encrypted only to restrict editing. They open with the empty password.
    await PDFDocument.load(bytes, { password: '', updateMetadata: false });
    return undefined;
  } catch (error) {
    // The library has no error class for a wrong password.
    return /password/i.test(String(error)) ? 'password_required' : 'damaged';
  }
}
