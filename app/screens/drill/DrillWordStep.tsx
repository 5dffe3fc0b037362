import { useEffect, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { BackButton } from '../../components/BackButton';
import { ListeningBar } from '../../components/ListeningBar';
import { RecognizerNotice } from '../../components/RecognizerNotice';
import { SpeakButtons } from '../../components/SpeakButtons';
import {
  CircleButton,
  PanelLayout,
  PillButton,
  ProgressHeader,
  Row,
  ScreenFooter,
  ScrollContent,
} from '../../design-system';
import type { MissedWord } from '../../domain/sessions/session';

import { isAttemptActive, type DrillState } from '../../stores/drill/createDrillStore';
import { isReadingBlocked, useSpeechSupport } from '../../stores/queries/speechQueries';
import { useModelVoice } from '../../stores/useModelVoice';
import { WordCoaching } from './WordCoaching';

interface DrillWordStepProps {
  store: StoreApi<DrillState>;
  missedWord: MissedWord;
  wordIndex: number;
  wordCount: number;
}

export function DrillWordStep({
  store,
  missedWord,
  wordIndex,
  wordCount,
}: DrillWordStepProps): ReactElement {
  const { word, language } = missedWord;
  const { startAttempt, stopAttempt, goToNextWord } = store.getState();
  const phase = useStore(store, (state) => state.phase);
  const support = useSpeechSupport(language);
  const speakWord = useModelVoice();
  const isWordFinished = phase.kind === 'correct' || phase.kind === 'attemptsExhausted';

  useEffect(() => speakWord(word, language), [speakWord, word, language]);

  const mainButton = isWordFinished ? (
    <PillButton
      label={wordIndex + 1 < wordCount ? 'Next word' : 'Finish'}
      isFlexible
      onPress={goToNextWord}
    />
  ) : (
    <PillButton
      label={phase.kind === 'ready' ? 'Say it' : 'Try again'}
      icon="mic"
      isFlexible
      isDisabled={isReadingBlocked(support)}
      onPress={() => void startAttempt()}
    />
  );

  return (
    <PanelLayout
      header={
        <ProgressHeader
          title="Missed words"
          subtitle={`Word ${wordIndex + 1} of ${wordCount}`}
          progress={(wordIndex + 1) / wordCount}
          leading={<BackButton />}
        >
          <CircleButton label="Skip" icon="play-skip-forward" onPress={goToNextWord} />
        </ProgressHeader>
      }
    >
      <ScrollContent>
        <WordCoaching missedWord={missedWord} phase={phase} />
      </ScrollContent>
      <ScreenFooter>
        <RecognizerNotice language={language} support={support} />
        {isAttemptActive(phase) ? (
          <ListeningBar
            store={store}
            isListening={phase.kind === 'listening'}
            onStop={stopAttempt}
          />
        ) : (
          <Row>
            <SpeakButtons variant="neutral" onSpeak={(rate) => speakWord(word, language, rate)} />
            {mainButton}
          </Row>
        )}
      </ScreenFooter>
    </PanelLayout>
  );
}
