import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { CATEGORY_COLORS, DURATION_MS } from '../design-system';

const PARTICLE_COUNT = 20;
const COLORS = Object.values(CATEGORY_COLORS);

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 70 + (index % 4) * 28;
  const motionStyle = useAnimatedStyle(() => {
    const value = progress.get();
    return {
      opacity: 1 - value ** 6,
      transform: [
        { translateX: Math.cos(angle) * distance * value },
        { translateY: Math.sin(angle) * distance * value + 30 * value ** 2 },
        { rotate: `${index * 50 * value}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor: COLORS[index % COLORS.length] }, motionStyle]}
    />
  );
}

/** One burst from the centre of the parent. Reduced motion omits it. */
export function Confetti(): ReactElement | null {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATION_MS.celebration, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 14, borderRadius: 3 },
});
