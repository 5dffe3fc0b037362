import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { getBoxStyle } from '../../../components/boxLayout';
import { FIXED_COLORS } from '../../../design-system';
import { sliceText } from '../../../domain/text/ranges';
import type { Practice } from '../../../stores/practice/createPractice';
import { getTokenLabel, getTokenMark, useSentenceMarks, type TokenMark } from '../useSentenceMarks';
import type { PageSentence } from './getPageSentences';

const LINE_HIT_SLOP = 6;

/** Multiplying leaves the print dark, as a highlighter pen does. */
const TINT_STYLE: ViewStyle = { borderRadius: 3, mixBlendMode: 'multiply' };

const MARK_STYLES: Record<TokenMark, ViewStyle | undefined> = {
  none: undefined,
  spoken: { ...TINT_STYLE, backgroundColor: FIXED_COLORS.photoSpoken },
  correct: { ...TINT_STYLE, backgroundColor: FIXED_COLORS.photoCorrect },
  next: { borderBottomWidth: 2, borderColor: FIXED_COLORS.photoSelection },
};

interface SentenceOverlayProps extends PageSentence {
  practice: Practice;
  isSelected: boolean;
  onPress: () => void;
  onOpenWord: (charIndex: number) => void;
}

/** Screen readers get each sentence once, and the words of the selected sentence. */
export function SentenceOverlay(props: SentenceOverlayProps): ReactElement {
  const { sentence, lineBoxes, words, practice, isSelected, onPress, onOpenWord } = props;
  const marks = useSentenceMarks(practice, sentence);
  const hiddenProps = { 'aria-hidden': true, tabIndex: -1 } as const;

  return (
    <>
      {lineBoxes.map((box, index) => (
        <Pressable
          key={index}
          {...(index > 0 && hiddenProps)}
          role="button"
          aria-label={sliceText(practice.tokenizedText.text, sentence)}
          hitSlop={LINE_HIT_SLOP}
          onPress={onPress}
          style={getBoxStyle(box)}
        >
          <View style={[styles.outline, isSelected && styles.selectedOutline]} />
        </Pressable>
      ))}
      {words.map(({ token, box }, index) => {
        const mark = getTokenMark(marks, token);
        return (
          <Pressable
            key={index}
            {...(!isSelected && hiddenProps)}
            role="button"
            aria-label={getTokenLabel(token, mark)}
            onPress={onPress}
            onLongPress={() => onOpenWord(token.charStart)}
            style={[getBoxStyle(box), MARK_STYLES[mark]]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -2,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: FIXED_COLORS.photoOutline,
  },
  selectedOutline: { borderWidth: 1.5, borderColor: FIXED_COLORS.photoSelection },
});
