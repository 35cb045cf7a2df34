import { useLayoutEffect, useRef, type PointerEvent, type ReactElement } from 'react';

import { usePinch } from './usePinch';
import {
  clampValue,
  getDoubleTapZoom,
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
  type ZoomAreaProps,
} from './zoom';

interface Props extends ZoomAreaProps {
  /** Reports the vertical position, from 0 at the top to 1 at the bottom. */
  onScrollProgress?: (progress: number) => void;
}

function getCenter(element: Element): Point {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A scroll container, so the browser itself pans by touch, wheel, scroll bar and arrow keys. */
export function ZoomArea(props: Props): ReactElement {
  const { contentSize, zoom, onZoomChange, onScrollProgress, children } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const contentRef = useRef<HTMLDivElement>(null);
  /** The window coordinates of the gesture that requested the next zoom. */
  const focusRef = useRef<Point>(undefined);
  /** Ahead of `zoom` when several steps of a pinch arrive before the next render. */
  const requestedZoomRef = useRef(zoom);

  // The size is set here and not in `style`, to measure the content before and after the change.
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    const content = contentRef.current;
    if (!scroller || !content) return;
    const focus = focusRef.current ?? getCenter(scroller);
    focusRef.current = undefined;
    requestedZoomRef.current = zoom;

    const before = content.getBoundingClientRect();
    content.style.width = `${contentSize.width * zoom}px`;
    content.style.height = `${contentSize.height * zoom}px`;
    if (before.width === 0) return;
    const after = content.getBoundingClientRect();
    const ratio = after.width / before.width;
    scroller.scrollBy(
      after.x + (focus.x - before.x) * ratio - focus.x,
      after.y + (focus.y - before.y) * ratio - focus.y,
    );
  }, [zoom, contentSize.width, contentSize.height]);

  function requestZoom(requestedZoom: number, focus: Point): void {
    if (requestedZoom === requestedZoomRef.current) return;
    requestedZoomRef.current = requestedZoom;
    focusRef.current = focus;
    onZoomChange(requestedZoom);
  }

  function panWithMouse({ pointerType, buttons, movementX, movementY }: PointerEvent): void {
    if (pointerType === 'mouse' && buttons === 1) {
      scrollerRef.current?.scrollBy(-movementX, -movementY);
    }
  }

  usePinch(scrollerRef, (scaleChange, focus) =>
    requestZoom(clampValue(requestedZoomRef.current * scaleChange, MIN_ZOOM, MAX_ZOOM), focus),
  );

  return (
    <div
      ref={scrollerRef}
      role="group"
      aria-label="Document content"
      tabIndex={0}
      onDoubleClick={({ clientX, clientY }) =>
        requestZoom(getDoubleTapZoom(zoom), { x: clientX, y: clientY })
      }
      onScroll={({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) =>
        onScrollProgress?.(scrollTop / Math.max(1, scrollHeight - clientHeight))
      }
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        overflow: 'auto',
        overscrollBehavior: 'contain',
        touchAction: 'pan-x pan-y',
        userSelect: 'none',
        outlineOffset: -2,
      }}
    >
      <div
        ref={contentRef}
        onPointerMove={panWithMouse}
        style={{
          display: 'flex',
          flexDirection: 'column',
          justifyContent: 'space-evenly',
          flex: 'none',
          width: 0,
          margin: 'auto',
          cursor: zoom > MIN_ZOOM ? 'grab' : undefined,
        }}
      >
        {children}
      </div>
    </div>
  );
}
