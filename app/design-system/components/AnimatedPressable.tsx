import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, PRESSED_SCALE } from '../tokens/motion';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

interface AnimatedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: it shrinks while pressed, or only fades under reduced motion. */
export function AnimatedPressable({
  style,
  ...pressableProps
}: AnimatedPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 1 - PRESSED_SCALE;
  const idleOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? 0.45 : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: idleOpacity - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
  }));

  return (
    <ReanimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATION_MS.press }))}
      style={[style, animatedStyle]}
    />
  );
}
