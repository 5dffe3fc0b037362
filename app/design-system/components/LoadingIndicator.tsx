import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from '../theme';
import { SPACING } from '../tokens/dimensions';

/** Most reads end sooner than this, and then no spinner flashes. */
const APPEARANCE_DELAY_MS = 200;

export function LoadingIndicator(): ReactElement {
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={styles.container}>
      <ActivityIndicator accessibilityLabel="Loading" size="large" color={colors.accentText} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
