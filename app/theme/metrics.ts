import { Platform } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 20, sheet: 24, full: 999 };

/** For a named font family, Android draws any weight below 700 as regular. */
export const STRONG_FONT_WEIGHT = Platform.OS === 'android' ? '700' : '600';

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const WIDE_BREAKPOINT = 900;
export const MAX_CONTENT_WIDTH = 640;
export const TRANSITION_DURATION_MS = 180;

/**
 * Returns a text length that follows the system's text size. Phones scale plain numbers
 * themselves; a browser scales only relative units.
 */
export function toTextLength(points: number): number | `${number}rem` {
  return Platform.OS === 'web' ? `${points / 16}rem` : points;
}

/** A whole-point `lineHeight` keeps row heights whole, so virtualized rows meet without a seam. */
export function toTextMetrics(
  fontSize: number,
  lineHeight: number,
): { fontSize: ReturnType<typeof toTextLength>; lineHeight: number } {
  return { fontSize: toTextLength(fontSize), lineHeight: lineHeight / fontSize };
}
