import { memo, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { findRangeFrom } from '../../../domain/text/ranges';
import { getCurrentToken } from '../../../stores/practice/practiceState';
import { getTokenMark, useSentenceMarks } from '../useSentenceMarks';
import { ClusterView } from './ClusterView';
import { getClusters } from './getClusters';
import type { SentenceRun } from './getDisplayBlocks';
import type { TextViewOptions } from './TextViewOptions';

interface SentenceViewProps {
  run: SentenceRun;
  options: TextViewOptions;
}

/** Renders its clusters as siblings, so that the sentences of a block share lines. */
export const SentenceView = memo(function SentenceView({
  run,
  options,
}: SentenceViewProps): ReactElement[] {
  const { practice, annotations, hasSentenceFocus } = options;
  const passage = practice.tokenizedText;
  const clusters = useMemo(
    () => getClusters(passage, run, annotations),
    [passage, run, annotations],
  );
  const marks = useSentenceMarks(practice, run.sentence);
  const isOutOfFocus = useStore(practice.store, (state) => {
    const currentToken = hasSentenceFocus ? getCurrentToken(state, passage) : undefined;
    return currentToken !== undefined && currentToken.sentenceIndex !== run.sentence.index;
  });
  const currentIndex = marks.highlight
    ? findRangeFrom(passage.tokens, marks.highlight.charStart)?.index
    : marks.nextTokenIndex;

  return clusters.map((cluster) => (
    <ClusterView
      key={cluster.tokens[0]?.index}
      cluster={cluster}
      marks={cluster.tokens.map((token) => getTokenMark(marks, token))}
      currentTokenIndex={cluster.tokens.find((token) => token.index === currentIndex)?.index}
      isOutOfFocus={isOutOfFocus}
      options={options}
    />
  ));
});
