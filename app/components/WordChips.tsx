import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AnimatedPressable,
  AppText,
  PillButton,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  useColors,
} from '../design-system';
import { getWordContext } from '../domain/coaching/findWordInSentence';
import type { MissedWord } from '../domain/sessions/session';
import { useModelVoice } from '../stores/useModelVoice';
import { formatCount } from './labels';
import { WordSheet } from './word-sheet/WordSheet';

const PAGE_SIZE = 20;

type CountedWord = MissedWord & { missCount?: number };

function WordChip({
  word,
  missCount,
  onPress,
}: CountedWord & { onPress: () => void }): ReactElement {
  const { missed } = useColors();
  return (
    <AnimatedPressable
      aria-label={
        missCount === undefined ? word : `${word}, missed ${formatCount(missCount, 'time')}`
      }
      onPress={onPress}
      style={[styles.chip, { backgroundColor: missed.fill }]}
    >
      <AppText variant="strong" color={missed.text} style={styles.word}>
        {word}
      </AppText>
      {missCount !== undefined && missCount > 1 && (
        <AppText variant="secondary" color={missed.text}>
          ×{missCount}
        </AppText>
      )}
    </AnimatedPressable>
  );
}

/** Missed words, each of which opens the Word Sheet. */
export function WordChips({ words }: { words: readonly CountedWord[] }): ReactElement {
  const [selectedWord, setSelectedWord] = useState<MissedWord | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const speakWord = useModelVoice();

  function selectWord(missedWord: MissedWord): void {
    setSelectedWord(missedWord);
    speakWord(missedWord.word, missedWord.language);
  }

  return (
    <Row gap="sm" isWrapping>
      {words.slice(0, visibleCount).map((missedWord) => (
        <WordChip
          key={missedWord.language + missedWord.word}
          {...missedWord}
          onPress={() => selectWord(missedWord)}
        />
      ))}
      {words.length > visibleCount && (
        <PillButton
          label={`${words.length - visibleCount} more`}
          variant="neutral"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selectedWord && (
        <WordSheet
          word={selectedWord.word}
          language={selectedWord.language}
          wordContext={getWordContext(selectedWord)}
          onSpeak={(rate) => speakWord(selectedWord.word, selectedWord.language, rate)}
          onClose={() => setSelectedWord(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  word: { flexShrink: 1, minWidth: 0, marginVertical: SPACING.sm },
});
