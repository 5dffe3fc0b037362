import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens/dimensions';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
