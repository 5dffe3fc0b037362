import type { ReactElement } from 'react';

import { PillButton, Row, ScreenFooter } from '../../design-system';
import type { PracticeParams } from '../../navigators/routes';
import type { SessionReport } from '../../stores/queries/sessionQueries';

interface ResultActionsProps {
  report: SessionReport;
  isLocked: boolean;
  onPractice: (position: Omit<PracticeParams, 'passageId'>) => void;
  onDone: () => void;
}

export function ResultActions({
  report,
  isLocked,
  onPractice,
  onDone,
}: ResultActionsProps): ReactElement {
  const { passage, session } = report;
  const { sentenceIndex, tokenStart, tokenEnd } = session;
  const hasNextSentence =
    sentenceIndex !== null && passage !== null && tokenEnd < passage.wordCount;
  const icon = isLocked ? 'lock-closed' : undefined;

  return (
    <ScreenFooter>
      {hasNextSentence && (
        <PillButton
          label="Next sentence"
          icon={icon}
          onPress={() => onPractice({ sentenceIndex: sentenceIndex + 1 })}
        />
      )}
      <Row align="stretch">
        {passage && (
          <PillButton
            label="Practise again"
            icon={icon}
            variant="neutral"
            isFlexible
            onPress={() => onPractice(sentenceIndex === null ? { tokenStart } : { sentenceIndex })}
          />
        )}
        <PillButton
          label="Done"
          variant={hasNextSentence ? 'neutral' : 'primary'}
          isFlexible
          onPress={onDone}
        />
      </Row>
    </ScreenFooter>
  );
}
