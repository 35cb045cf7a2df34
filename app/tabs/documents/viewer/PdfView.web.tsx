import pTimeout from 'p-timeout';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useState, type ReactElement } from 'react';

import { openPdf, toPdfProblem } from '../../../device/documents/pdfjs';
import type { Size } from '../../../device/documents/types';
import { DocumentLoading } from '../DocumentLoading';
import { PdfPageCanvas } from './PdfPageCanvas';
import type { DocumentViewProps, PdfViewProps } from './types';
import { fitInside, PREVIEW_MARGIN } from './zoom';
import { ZoomArea } from './ZoomArea.web';

export const IS_PDF_ZOOM_CONTROLLED = true;

const LOAD_TIMEOUT_MS = 60_000;
const MAX_PAGE_WIDTH = 880;
const PAGE_MARGIN = 12;

function getPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

function getPageSize(page: PDFPageProxy): Size {
  return page.getViewport({ scale: 1 });
}

function usePdfPages({ file: { bytes }, onProblem }: DocumentViewProps): PDFPageProxy[] {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  useEffect(() => {
    let isCurrent = true;
    const pdfPromise = openPdf(bytes);
    pTimeout(pdfPromise.then(getPages), { milliseconds: LOAD_TIMEOUT_MS }).then(
      (loadedPages) => {
        if (!isCurrent) return;
        if (loadedPages.length === 0) onProblem('damaged');
        else setPages(loadedPages);
      },
      (error: unknown) => {
        if (isCurrent) onProblem(toPdfProblem(error) ?? 'load_failed');
      },
    );
    return () => {
      isCurrent = false;
      // A document that failed to open has nothing to destroy.
      pdfPromise.then((pdf) => pdf.destroy()).catch(() => undefined);
    };
  }, [bytes, onProblem]);
  return pages;
}

/** The first page, without gestures. */
export function PdfPreview(props: DocumentViewProps): ReactElement {
  const pages = usePdfPages(props);
  const [firstPage] = pages;
  if (!firstPage) return <DocumentLoading />;

  const size = fitInside(getPageSize(firstPage), props.viewport, PREVIEW_MARGIN);
  return (
    <div
      role="img"
      aria-label={`Page 1 of ${pages.length}`}
      style={{ ...size, margin: 'auto', background: 'white' }}
    >
      <PdfPageCanvas page={firstPage} width={size.width} onProblem={props.onProblem} />
    </div>
  );
}

/** Every page in one column. Only those near the viewport hold a canvas. */
export function PdfView(props: PdfViewProps): ReactElement {
  const { viewport, zoom, onZoomChange, onPageChange, onProblem } = props;
  const pages = usePdfPages(props);
  const pageCount = pages.length;
  const [pageIndex, setPageIndex] = useState(0);

  useEffect(() => {
    if (pageCount > 0) onPageChange({ pageIndex, pageCount });
  }, [pageIndex, pageCount, onPageChange]);
  if (pageCount === 0) return <DocumentLoading />;

  const width = Math.min(MAX_PAGE_WIDTH, viewport.width - 2 * PAGE_MARGIN);
  const pageHeights = pages.map(getPageSize).map((size) => (width * size.height) / size.width);
  const height = pageHeights.reduce(
    (sum, pageHeight) => sum + pageHeight + PAGE_MARGIN,
    PAGE_MARGIN,
  );
  const visiblePageCount = Math.ceil(viewport.height / (Math.min(...pageHeights) * zoom));

  function trackPage(scrollProgress: number): void {
    let remainingHeight = scrollProgress * height;
    const index = pageHeights.findIndex((pageHeight) => {
      remainingHeight -= pageHeight + PAGE_MARGIN;
      return remainingHeight < 0;
    });
    setPageIndex(index === -1 ? pageCount - 1 : index);
  }

  return (
    <ZoomArea
      viewport={viewport}
      contentSize={{ width, height }}
      zoom={zoom}
      onZoomChange={onZoomChange}
      onScrollProgress={trackPage}
    >
      {pages.map((page, index) => (
        <div
          key={page.pageNumber}
          role="img"
          aria-label={`Page ${page.pageNumber} of ${pageCount}`}
          style={{ aspectRatio: `${width} / ${pageHeights[index]}`, background: 'white' }}
        >
          {Math.abs(index - pageIndex) <= visiblePageCount + 1 && (
            // Whole zoom steps, so that a pinch does not start a render on every frame.
            <PdfPageCanvas page={page} width={width * Math.ceil(zoom)} onProblem={onProblem} />
          )}
        </div>
      ))}
    </ZoomArea>
  );
}
