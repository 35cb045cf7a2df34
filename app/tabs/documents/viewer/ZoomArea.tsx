import { useEffect, useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { getDoubleTapZoom, type ZoomAreaProps } from './zoom';
import { createZoomTransform } from './zoomTransform';

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export function ZoomArea(props: ZoomAreaProps): ReactElement {
  const { viewport, contentSize, zoom, onZoomChange, children } = props;
  const { width, height } = contentSize;
  const transform = useMemo(
    () => createZoomTransform(viewport, { width, height }),
    [viewport, width, height],
  );
  useEffect(() => transform.zoomTo(zoom), [transform, zoom]);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange, focalX, focalY }) =>
        transform.zoomTo(transform.getZoom() * scaleChange, { x: focalX, y: focalY }),
      )
      .onEnd(() => onZoomChange(transform.getZoom())),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => transform.panBy({ x: changeX, y: changeY })),
    Gesture.Tap()
      .withTestId('double-tap')
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart((focus) => {
        transform.zoomTo(getDoubleTapZoom(transform.getZoom()), focus);
        onZoomChange(transform.getZoom());
      }),
  );
  const transforms = [...transform.translation.getTranslateTransform(), { scale: transform.scale }];

  return (
    // On Android a Modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={{ width, height, transform: transforms }}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
