import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PageSwitcher } from '../../../components/PageSwitcher';
import { AppText, Column, CONTENT_COLUMN, SPACING } from '../../../design-system';
import { findRangeFrom, sliceText } from '../../../domain/text/ranges';
import { useAppContext } from '../../../stores/AppContext';
import type { Practice } from '../../../stores/practice/createPractice';
import { getCurrentToken, isInSession } from '../../../stores/practice/practiceState';
import type { PassageDetails } from '../../../stores/queries/passageQueries';
import type { PracticeView } from '../usePracticeView';
import { getPageSentences } from './getPageSentences';
import { SentenceOverlay } from './SentenceOverlay';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewProps extends PassageDetails {
  practice: Practice;
  view: PracticeView;
  onOpenWord: (charIndex: number) => void;
}

export function PhotoView({
  passage,
  boxes,
  practice,
  view,
  onOpenWord,
}: PhotoViewProps): ReactElement {
  const { fileStorage } = useAppContext().services;
  const { store, tokenizedText } = practice;
  const selectedIndex = view.target.sentenceIndex ?? 0;
  const isReading = useStore(store, (state) => isInSession(state.phase));
  const [chosenPageIndex, setChosenPageIndex] = useState(
    () => boxes.sentenceBoxes.find((box) => box.sentenceIndex >= selectedIndex)?.imageIndex ?? 0,
  );
  // A sentence can continue on the next page, and the view follows the voice or the reader there.
  const pageIndex = useStore(store, (state) => {
    const token = getCurrentToken(state, tokenizedText);
    return (
      (token && findRangeFrom(boxes.wordBoxes, token.charStart)?.imageIndex) ?? chosenPageIndex
    );
  });
  const pageSentences = useMemo(
    () => getPageSentences(tokenizedText, boxes, pageIndex),
    [tokenizedText, boxes, pageIndex],
  );
  const image = passage.images[pageIndex];
  // A sentence that was typed in Review is not on the page.
  const hasBox = boxes.sentenceBoxes.some((box) => box.sentenceIndex === selectedIndex);
  const sentenceWithoutBox = hasBox ? undefined : tokenizedText.sentences[selectedIndex];

  function playSentence(sentenceIndex: number): void {
    if (isReading) return;
    setChosenPageIndex(pageIndex);
    void practice.playTarget(view.selectSentence(sentenceIndex));
  }

  function changePage(newPageIndex: number): void {
    setChosenPageIndex(newPageIndex);
    view.selectSentence(
      boxes.sentenceBoxes.find((box) => box.imageIndex === newPageIndex)?.sentenceIndex ??
        selectedIndex,
    );
  }

  return (
    <Column isFlexible gap="md" style={styles.content}>
      {image && (
        <ZoomableImage key={image.path} image={{ ...image, uri: fileStorage.getUri(image.path) }}>
          {pageSentences.map((pageSentence) => (
            <SentenceOverlay
              key={pageSentence.sentence.index}
              {...pageSentence}
              practice={practice}
              isSelected={pageSentence.sentence.index === selectedIndex}
              onPress={() => playSentence(pageSentence.sentence.index)}
              onOpenWord={onOpenWord}
            />
          ))}
        </ZoomableImage>
      )}
      {sentenceWithoutBox && (
        <AppText variant="lead" numberOfLines={4} isCentered>
          {sliceText(passage.text, sentenceWithoutBox)}
        </AppText>
      )}
      <PageSwitcher
        caption={`Sentence ${selectedIndex + 1} of ${tokenizedText.sentences.length} · Pinch to zoom`}
        pageIndex={pageIndex}
        pageCount={passage.images.length}
        isDisabled={isReading}
        onChange={changePage}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { ...CONTENT_COLUMN, padding: SPACING.md } });
