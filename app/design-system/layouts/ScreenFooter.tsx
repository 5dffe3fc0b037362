import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '../tokens/dimensions';

/** The actions that stay at the bottom of a screen, clear of the home bar. */
export function ScreenFooter({ children }: { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg) }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    gap: SPACING.md,
  },
});
