import type { ReactNode } from 'react';

import type { Size } from '../../../device/documents/types';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;

export const PREVIEW_MARGIN = 10;

export interface Point {
  x: number;
  y: number;
}

export interface ZoomProps {
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

export interface ZoomAreaProps extends ZoomProps {
  viewport: Size;
  /** The size at `MIN_ZOOM` of the box that `children` fill. */
  contentSize: Size;
  children: ReactNode;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getDoubleTapZoom(zoom: number): number {
  return zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
}

/** Scales `size`, keeping its proportions, to fit inside `bounds` less `margin`. */
export function fitInside(size: Size, bounds: Size, margin = 0): Size {
  const scale = Math.min(
    (bounds.width - 2 * margin) / size.width,
    (bounds.height - 2 * margin) / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}
