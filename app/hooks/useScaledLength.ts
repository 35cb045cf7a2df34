import { useWindowDimensions } from 'react-native';
import { toTextLength } from '../theme/metrics';

/** Returns a layout length that grows with the system's text size, so that rows wrap in time. */
export function useScaledLength(points: number): ReturnType<typeof toTextLength> {
  return toTextLength(points * useWindowDimensions().fontScale);
}
