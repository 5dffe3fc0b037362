import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../tokens/dimensions';

/** Receives the offset of the field that has the focus, or null when it loses it. */
export const FocusedFieldContext = createContext<((offset: number | null) => void) | null>(null);

interface ScrollContentProps {
  /** The height of whatever floats over the end of the content. */
  bottomInset?: number;
  children: ReactNode;
}

/** A screen's scrolling column. It scrolls the focused field into view when the keyboard shrinks it. */
export function ScrollContent({ bottomInset = 0, children }: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const focusedOffset = useRef<number | null>(null);
  const setFocusedOffset = useCallback(
    (offset: number | null) => (focusedOffset.current = offset),
    [],
  );

  function scrollToFocusedField(): void {
    if (focusedOffset.current !== null)
      scrollRef.current?.scrollTo({ y: focusedOffset.current - SPACING.sm });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      <FocusedFieldContext value={setFocusedOffset}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
});
