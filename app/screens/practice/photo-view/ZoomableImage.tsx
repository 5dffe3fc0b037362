import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { fitImage } from '../../../components/boxLayout';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { DURATION_MS, RADIUS } from '../../../design-system';
import type { ImageFile } from '../../../services/image-source/ImageSource';
import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_TOLERANCE = 12;

interface ZoomableImageProps {
  image: ImageFile;
  /** Drawn inside the transformed view, so that marks and touches stay exact at any zoom. */
  children: ReactNode;
}

export function ZoomableImage({ image, children }: ZoomableImageProps): ReactElement {
  const [viewport, onLayout] = useLayoutSize();
  const bounds = { viewport, content: fitImage(image, viewport) };
  const zoom = useSharedValue({ ...NO_ZOOM });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, focalX, focalY, bounds));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), changeX, changeY, bounds));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_TOLERANCE)
    .onStart(({ x, y }) => {
      const { scale } = zoom.get();
      const target = scaleZoom(zoom.get(), scale > 1 ? 1 / scale : DOUBLE_TAP_SCALE, x, y, bounds);
      zoom.set(withTiming({ ...target }, { duration: DURATION_MS.fade }));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[bounds.content, zoomStyle]}>
          <Image
            accessibilityLabel="Your page"
            source={{ uri: image.uri }}
            resizeMethod="scale"
            style={styles.image}
          />
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
  },
  image: { width: '100%', height: '100%', borderRadius: RADIUS.tile },
});
