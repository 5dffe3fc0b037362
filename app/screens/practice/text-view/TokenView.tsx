import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useColors } from '../../../design-system';
import type { Token } from '../../../domain/text/types';
import { getTokenLabel, type TokenMark } from '../useSentenceMarks';
import type { TextViewOptions } from './TextViewOptions';

const HIT_SLOP = { top: 6, bottom: 6 };

interface TokenViewProps {
  token: Token;
  /** The token with any punctuation that shares its fill. */
  text: string;
  mark: TokenMark;
  isCurrent: boolean;
  isDimmed: boolean;
  options: TextViewOptions;
}

// A word is a view of its own, because nested text on a phone ignores padding and rounded corners.
export function TokenView(props: TokenViewProps): ReactElement {
  const { token, text, mark, isCurrent, isDimmed, options } = props;
  const { styles, wordActions, scrollToView } = options;
  const { accentText } = useColors();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (isCurrent && viewRef.current) scrollToView(viewRef.current);
  }, [isCurrent, scrollToView]);

  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={getTokenLabel(token, mark)}
      hitSlop={HIT_SLOP}
      onPress={() => wordActions.openWord(token.charStart)}
      onLongPress={() => wordActions.playWord(token.charStart)}
      style={({ pressed }) => [
        styles.token,
        styles.marks[mark].token,
        pressed && localStyles.pressed,
      ]}
    >
      <Text style={[styles.text, isDimmed && styles.dimmedText, styles.marks[mark].text]}>
        {text}
      </Text>
      {mark === 'next' && <View style={[localStyles.underline, { backgroundColor: accentText }]} />}
    </Pressable>
  );
}

const localStyles = StyleSheet.create({
  pressed: { opacity: 0.5 },
  underline: { position: 'absolute', left: 1, right: 1, bottom: -1, height: 3, borderRadius: 2 },
});
