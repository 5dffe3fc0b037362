import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { isCharacterLanguage } from '../../../domain/text/language';
import { containsToken, findRangeFrom } from '../../../domain/text/ranges';
import type { Token } from '../../../domain/text/types';
import { getCurrentToken } from '../../../stores/practice/practiceState';
import { getTokenMark, useSentenceMarks } from '../useSentenceMarks';
import { getClusters, type Cluster } from './getClusters';
import type { SentenceRun } from './getDisplayBlocks';
import type { TextViewOptions } from './TextViewOptions';
import { TokenView } from './TokenView';

interface SentenceViewProps {
  run: SentenceRun;
  options: TextViewOptions;
}

/** Renders its clusters as siblings, so that the sentences of a block share lines. */
export const SentenceView = memo(function SentenceView({
  run,
  options,
}: SentenceViewProps): ReactElement {
  const { practice, target, annotations, styles, hasSentenceFocus } = options;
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

  function renderToken(token: Token, text: string): ReactElement {
    return (
      <TokenView
        key={token.index}
        token={token}
        text={text}
        mark={getTokenMark(marks, token)}
        isCurrent={token.index === currentIndex}
        isDimmed={isOutOfFocus || !containsToken(target, token.index)}
        options={options}
      />
    );
  }

  function renderPunctuation(text: string): ReactElement | null {
    return text === '' ? null : (
      <Text style={[styles.text, isOutOfFocus && styles.dimmedText, localStyles.shrinkable]}>
        {text}
      </Text>
    );
  }

  function renderContent({
    tokens,
    annotation,
    prefix,
    suffix,
  }: Cluster): ReactElement | ReactElement[] {
    if (!isCharacterLanguage(passage.language))
      return tokens.map((token) => renderToken(token, prefix + token.text + suffix));
    return (
      <>
        {renderPunctuation(prefix)}
        <View style={localStyles.shrinkable}>
          {styles.ruby && <Text style={styles.ruby}>{annotation?.text ?? '\u00a0'}</Text>}
          <View style={localStyles.tokens}>
            {tokens.map((token) => renderToken(token, token.text))}
          </View>
        </View>
        {renderPunctuation(suffix)}
      </>
    );
  }

  return (
    <>
      {clusters.map((cluster) => (
        <View
          key={cluster.tokens[0]?.index}
          style={[
            localStyles.cluster,
            styles.cluster,
            cluster.hasTrailingSpace ? styles.space : styles.noSpace,
          ]}
        >
          {renderContent(cluster)}
        </View>
      ))}
    </>
  );
});

const localStyles = StyleSheet.create({
  cluster: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  tokens: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
