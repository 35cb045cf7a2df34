import { Animated } from 'react-native';

import type { Size } from '../../../device/documents/types';
import { clampValue, MAX_ZOOM, MIN_ZOOM, type Point } from './zoom';

interface ZoomTransform {
  /** Animated values, so that a gesture moves the content without rendering. */
  scale: Animated.Value;
  translation: Animated.ValueXY;
  getZoom(): number;
  /** Keeps the content under `focus` in place. It defaults to the viewport's center. */
  zoomTo(zoom: number, focus?: Point): void;
  panBy(distance: Point): void;
}

/** The transform of content that is centered in `viewport` and cannot be dragged out of it. */
export function createZoomTransform(viewport: Size, contentSize: Size): ZoomTransform {
  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  const scale = new Animated.Value(MIN_ZOOM);
  const translation = new Animated.ValueXY();
  let zoom = MIN_ZOOM;
  let offset = { x: 0, y: 0 };

  function panBy(distance: Point): void {
    const maxX = Math.max(0, (contentSize.width * zoom - viewport.width) / 2);
    const maxY = Math.max(0, (contentSize.height * zoom - viewport.height) / 2);
    offset = {
      x: clampValue(offset.x + distance.x, -maxX, maxX),
      y: clampValue(offset.y + distance.y, -maxY, maxY),
    };
    translation.setValue(offset);
  }

  function zoomTo(requestedZoom: number, focus = center): void {
    const previousZoom = zoom;
    zoom = clampValue(requestedZoom, MIN_ZOOM, MAX_ZOOM);
    scale.setValue(zoom);
    const growth = zoom / previousZoom - 1;
    panBy({
      x: (center.x + offset.x - focus.x) * growth,
      y: (center.y + offset.y - focus.y) * growth,
    });
  }

  return { scale, translation, getZoom: () => zoom, zoomTo, panBy };
}
