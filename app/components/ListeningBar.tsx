import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

import {
  AppText,
  DURATION_MS,
  PillButton,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  useColors,
} from '../design-system';
import { formatDuration } from './labels';

const BAR_WEIGHTS = [0.35, 0.6, 0.85, 0.55, 1, 0.5, 0.75, 0.95, 0.5, 0.7, 0.4];
const MINIMUM_BAR_HEIGHT = 5;
const BAR_HEIGHT_RANGE = 26;

type LevelStore = Pick<StoreApi<{ level: number }>, 'subscribe'>;

function LevelBar({ level, weight }: { level: SharedValue<number>; weight: number }): ReactElement {
  const { accentText } = useColors();
  const heightStyle = useAnimatedStyle(() => ({
    height: MINIMUM_BAR_HEIGHT + BAR_HEIGHT_RANGE * weight * level.get(),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: accentText }, heightStyle]} />;
}

/** Follows the store outside React, because the level changes about ten times a second. */
function LevelMeter({ store }: { store: LevelStore }): ReactElement {
  const level = useSharedValue(0);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.level !== previousState.level)
          level.set(withTiming(state.level, { duration: DURATION_MS.press }));
      }),
    [store, level],
  );
  return (
    <Row gap="xs" role="img" aria-label="Microphone level" style={styles.meter}>
      {BAR_WEIGHTS.map((weight, index) => (
        <LevelBar key={index} level={level} weight={weight} />
      ))}
    </Row>
  );
}

function ElapsedTime({ isRunning }: { isRunning: boolean }): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedSec((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return (
    <AppText variant="strong" role="timer" maxFontSizeMultiplier={1.3} style={styles.time}>
      {formatDuration(elapsedSec)}
    </AppText>
  );
}

interface ListeningBarProps {
  store: LevelStore;
  /** False while the microphone opens or closes, when Stop shows a spinner. */
  isListening: boolean;
  onStop: () => void;
}

export function ListeningBar({ store, isListening, onStop }: ListeningBarProps): ReactElement {
  const { control } = useColors();
  return (
    <Row>
      <Row
        isFlexible
        justify="space-between"
        style={[styles.capsule, { backgroundColor: control }]}
      >
        <LevelMeter store={store} />
        <ElapsedTime isRunning={isListening} />
      </Row>
      <PillButton
        label="Stop"
        icon="stop"
        variant="inverse"
        isBusy={!isListening}
        onPress={onStop}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: { height: SIZE.button, paddingHorizontal: SPACING.lg + 4, borderRadius: RADIUS.pill },
  meter: { flexShrink: 1, height: '100%', overflow: 'hidden' },
  bar: { width: 4, borderRadius: 2 },
  time: { fontVariant: ['tabular-nums'] },
});
