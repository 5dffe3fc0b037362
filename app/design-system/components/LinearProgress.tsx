import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS } from '../tokens/dimensions';

interface LinearProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function LinearProgress({ label, fraction }: LinearProgressProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      <View
        style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.primary.fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.pill } });
