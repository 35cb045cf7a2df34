import { useEffect, useEffectEvent, type RefObject } from 'react';

import { clampValue, type Point } from './zoom';

/** A mouse wheel reports about 100 a notch, which unclamped would nearly triple the zoom. */
const MAX_WHEEL_DELTA = 25;

function measurePinch({ touches }: TouchEvent): { distance: number; focus: Point } | undefined {
  const [first, second] = Array.from(touches);
  if (!first || !second) return undefined;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    focus: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Browser only. Reports each step of a touch pinch, a trackpad pinch or Ctrl + wheel. */
export function usePinch(
  targetRef: RefObject<HTMLElement | null>,
  onPinch: (scaleChange: number, focus: Point) => void,
): void {
  const reportPinch = useEffectEvent(onPinch);

  useEffect(() => {
    let previousDistance: number | undefined;

    function handleTouch(event: TouchEvent): void {
      const pinch = measurePinch(event);
      if (pinch && event.cancelable) event.preventDefault();
      if (pinch && previousDistance && event.type === 'touchmove') {
        reportPinch(pinch.distance / previousDistance, pinch.focus);
      }
      previousDistance = pinch?.distance;
    }

    function handleWheel(event: WheelEvent): void {
      if (!event.ctrlKey) return;
      event.preventDefault();
      const delta = clampValue(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
      reportPinch(Math.exp(-delta / 100), { x: event.clientX, y: event.clientY });
    }

    // React's own touch and wheel listeners are passive, so they cannot stop the page from zooming.
    const controller = new AbortController();
    const options = { passive: false, signal: controller.signal };
    targetRef.current?.addEventListener('touchstart', handleTouch, options);
    targetRef.current?.addEventListener('touchmove', handleTouch, options);
    targetRef.current?.addEventListener('wheel', handleWheel, options);
    return () => controller.abort();
  }, [targetRef]);
}
