import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { WordSheet } from '../../components/word-sheet/WordSheet';
import { PanelLayout, ScreenFooter } from '../../design-system';
import { sliceText } from '../../domain/text/ranges';
import type { PracticeParams } from '../../navigators/routes';
import { isInSession } from '../../stores/practice/practiceState';
import type { PassageDetails } from '../../stores/queries/passageQueries';
import { isReadingBlocked, useSpeechSupport } from '../../stores/queries/speechQueries';
import { PhotoView } from './photo-view/PhotoView';
import { PracticeControls } from './PracticeControls';
import { PracticeHeader } from './PracticeHeader';
import { PracticeNotices } from './PracticeNotices';
import { ReadingAidsSheet } from './ReadingAidsSheet';
import { SaveFailureDialog } from './SaveFailureDialog';
import { TextView } from './text-view/TextView';
import { usePassageWords } from './usePassageWords';
import { usePractice } from './usePractice';
import { usePracticeView } from './usePracticeView';

export function PracticeContent({
  params,
  ...details
}: PassageDetails & { params: PracticeParams }): ReactElement {
  const { passage } = details;
  const practice = usePractice(passage);
  const view = usePracticeView(practice, details, params);
  const { wordActions, annotations, openedWord, closeWord } = usePassageWords(practice);
  const support = useSpeechSupport(passage.language);
  const isReading = useStore(practice.store, (state) => isInSession(state.phase));
  const [isShowingAids, setIsShowingAids] = useState(false);

  function playFromWord(charIndex: number): void {
    closeWord();
    void practice.playTarget(view.selectWord(charIndex), charIndex);
  }

  return (
    <PanelLayout
      header={
        <PracticeHeader
          title={passage.title}
          practice={practice}
          view={view}
          onOpenAids={() => setIsShowingAids(true)}
        />
      }
    >
      {view.kind === 'photo' ? (
        <PhotoView {...details} practice={practice} view={view} onOpenWord={wordActions.openWord} />
      ) : (
        <TextView
          practice={practice}
          target={view.target}
          annotations={annotations}
          wordActions={wordActions}
        />
      )}
      <ScreenFooter>
        <PracticeNotices
          practice={practice}
          target={view.target}
          support={support}
          isImageMissing={view.imageStatus === 'missing'}
        />
        <PracticeControls
          practice={practice}
          target={view.target}
          isReadDisabled={isReadingBlocked(support)}
          onPlayWord={wordActions.playWord}
        />
      </ScreenFooter>
      {openedWord && (
        <WordSheet
          word={sliceText(passage.text, openedWord)}
          language={passage.language}
          wordContext={{ text: passage.text, charStart: openedWord.charStart }}
          onSpeak={(rate) => void practice.speakWord(sliceText(passage.text, openedWord), rate)}
          onPlayFromHere={isReading ? undefined : () => playFromWord(openedWord.charStart)}
          onClose={closeWord}
        />
      )}
      {isShowingAids && (
        <ReadingAidsSheet language={passage.language} onClose={() => setIsShowingAids(false)} />
      )}
      <SaveFailureDialog practice={practice} />
    </PanelLayout>
  );
}
