import type { PdfProblem } from './types';

export type RefusalReason =
  | PdfProblem
  | 'empty'
  | 'unsupported_type'
  | 'too_large'
  | 'photo_too_large'
  | 'too_many'
  | 'conversion_failed'
  | 'converter_unavailable'
  | 'unreadable';

/** A picked file cannot be attached. The screen chooses the words for each `reason`. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, options?: ErrorOptions) {
    super(`The document was refused: ${reason}`, options);
    this.reason = reason;
  }
}
