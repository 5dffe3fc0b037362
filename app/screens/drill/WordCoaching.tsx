import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from '../../components/Confetti';
import {
  AppText,
  Column,
  FONT_FAMILY,
  ListRow,
  RowGroup,
  SPACING,
  useAnnouncement,
  useColors,
} from '../../design-system';
import { findSoundTip } from '../../domain/coaching/findSoundTip';
import { findWordInSentence, getWordContext } from '../../domain/coaching/findWordInSentence';
import type { MissedWord } from '../../domain/sessions/session';
import { isAttemptActive, type DrillPhase } from '../../stores/drill/createDrillStore';
import { useWordLookup } from '../../stores/queries/dictionaryQueries';
import { getFeedback } from './getFeedback';
import { MarkedText } from './MarkedText';

const LONG_WORD_LENGTH = 10;

/** Before the first attempt, the tip is about what was heard during the reading. */
function getHeardText(phase: DrillPhase, missedWord: MissedWord): string | null {
  if (phase.kind === 'ready') return missedWord.heardText;
  return phase.kind === 'incorrect' ? phase.heardText : null;
}

interface WordCoachingProps {
  missedWord: MissedWord;
  phase: DrillPhase;
}

export function WordCoaching({ missedWord, phase }: WordCoachingProps): ReactElement {
  const { word, sentence, language } = missedWord;
  const colors = useColors();
  const heardText = getHeardText(phase, missedWord);
  const lookup = useWordLookup(word, language, getWordContext(missedWord)).data;
  const heardIpa = useWordLookup(heardText, language).data?.ipa;
  const tip = lookup?.ipa && heardIpa ? findSoundTip(lookup.ipa, heardIpa, language) : null;
  const feedback = getFeedback(phase, heardText, tip);
  const isCorrect = phase.kind === 'correct';
  // The microphone would hear an announcement.

  useAnnouncement(isAttemptActive(phase) ? undefined : `${feedback.title} ${feedback.subtitle}`);

  return (
    <>
      <Column gap="md" style={styles.word}>
        <View>
          <AppText
            variant={word.length > LONG_WORD_LENGTH ? 'title' : 'display'}
            role="heading"
            testID="drill-word"
            color={isCorrect ? colors.correct.text : undefined}
            isCentered
          >
            {word}
          </AppText>
          {isCorrect && <Confetti />}
        </View>
        {lookup?.reading != null && lookup.reading !== word && (
          <AppText variant="lead" isCentered>
            {lookup.reading}
          </AppText>
        )}
        {lookup?.ipa != null && (
          <AppText variant="lead" tone="accentText" isCentered>
            /
            <MarkedText
              text={lookup.ipa}
              range={tip}
              markStyle={{ color: colors.missed.text, textDecorationLine: 'underline' }}
            />
            /
          </AppText>
        )}
        <AppText tone="secondaryText" isCentered>
          <MarkedText
            text={sentence}
            range={findWordInSentence(missedWord)}
            markStyle={{ color: colors.text, fontFamily: FONT_FAMILY.bold }}
          />
        </AppText>
      </Column>
      <View role="status" style={styles.feedback}>
        <RowGroup>
          <ListRow {...feedback} />
        </RowGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  word: { flexGrow: 1, justifyContent: 'center', padding: SPACING.sm },
  feedback: { flexGrow: 1, flexBasis: 100 },
});
