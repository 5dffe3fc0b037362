import type { ReactElement } from 'react';

import { MascotHeader } from '../../components/MascotHeader';
import {
  AppText,
  ListRow,
  PanelLayout,
  PillButton,
  RowGroup,
  ScreenFooter,
  ScrollContent,
} from '../../design-system';
import type { MissedWord } from '../../domain/sessions/session';
import { useAppNavigation } from '../../navigators/routes';

interface DrillSummaryProps {
  words: readonly MissedWord[];
  correctWordIndexes: readonly number[];
}

function getSummaryHeadline(correctCount: number, wordCount: number): string {
  if (correctCount === wordCount) return 'You got them all!';
  return correctCount > 0 ? 'You are getting there!' : 'Try them another time.';
}

export function DrillSummary({ words, correctWordIndexes }: DrillSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const correctCount = correctWordIndexes.length;
  return (
    <PanelLayout
      header={
        <MascotHeader isCelebrating={correctCount === words.length}>
          <AppText variant="overline" tone="secondaryText">
            Missed words
          </AppText>
          <AppText
            variant="display"
            role="heading"
            maxFontSizeMultiplier={1}
          >{`${correctCount} of ${words.length}`}</AppText>
          <AppText variant="strong">{getSummaryHeadline(correctCount, words.length)}</AppText>
        </MascotHeader>
      }
    >
      <ScrollContent>
        <RowGroup>
          {words.map(({ word }, index) =>
            correctWordIndexes.includes(index) ? (
              <ListRow
                key={index}
                title={word}
                value="Got it"
                tile={{ icon: 'checkmark', color: 'green' }}
              />
            ) : (
              <ListRow
                key={index}
                title={word}
                value="For next time"
                tile={{ icon: 'time', color: 'yellow' }}
              />
            ),
          )}
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <PillButton label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </PanelLayout>
  );
}
