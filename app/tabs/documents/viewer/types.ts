import type { Size } from '../../../device/documents/types';
import type { DocumentFile, DocumentProblem } from '../useDocumentFile';
import type { ZoomProps } from './zoom';

export interface DocumentViewProps {
  file: DocumentFile;
  /** The size of the area that the view fills. */
  viewport: Size;
  onProblem: (problem: DocumentProblem) => void;
}

export interface PagePosition {
  pageIndex: number;
  pageCount: number;
}

export interface PdfViewProps extends DocumentViewProps, ZoomProps {
  onPageChange: (position: PagePosition) => void;
}
