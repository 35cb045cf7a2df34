import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, type ReactElement } from 'react';

import type { DocumentViewProps } from './types';

interface Props extends Pick<DocumentViewProps, 'onProblem'> {
  page: PDFPageProxy;
  /** The largest width, in CSS pixels, at which the page must look sharp. */
  width: number;
}

/** Safari on iOS draws nothing once a page's canvases exceed its memory limit. */
const MAX_PIXEL_COUNT = 8_000_000;

/** Browser only. Fills its parent with one page of a PDF. */
export function PdfPageCanvas({ page, width, onProblem }: Props): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const pageSize = page.getViewport({ scale: 1 });
    const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (pageSize.width * pageSize.height));
    const scale = Math.min(maxScale, (width * window.devicePixelRatio) / pageSize.width);
    const viewport = page.getViewport({ scale });

    // A new canvas for each render keeps the previous one on screen until this one is complete.
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise.then(
      () => containerRef.current?.replaceChildren(canvas),
      (error: Error) => {
        if (error.name !== 'RenderingCancelledException') onProblem('damaged');
      },
    );
    return () => renderTask.cancel();
  }, [page, width, onProblem]);

  return <div ref={containerRef} style={{ position: 'relative', height: '100%' }} />;
}
