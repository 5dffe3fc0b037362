import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../tokens/dimensions';

interface ScrollContentProps {
  /** The height of whatever floats over the end of the content. */
  bottomInset?: number;
  children: ReactNode;
}

export function ScrollContent({ bottomInset = 0, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
});
