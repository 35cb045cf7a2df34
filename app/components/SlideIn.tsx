import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { TRANSITION_DURATION_MS } from '../theme/metrics';

let isMotionReduced = false;
function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
}
void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

interface Props extends PropsWithChildren {
  /** The initial vertical offset in points. */
  offset: number;
  style?: ViewStyle;
}

/** Slides its content into position on mount, unless the system asks for reduced motion. */
export function SlideIn({ offset, style, children }: Props): ReactElement {
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : offset));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
