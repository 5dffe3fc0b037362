import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { isCharacterLanguage } from '../../../domain/text/language';
import { containsToken } from '../../../domain/text/ranges';
import type { TokenMark } from '../useSentenceMarks';
import type { Cluster } from './getClusters';
import type { TextViewOptions } from './TextViewOptions';
import { TokenView } from './TokenView';

interface ClusterViewProps {
  cluster: Cluster;
  /** One for each of the cluster's tokens. */
  marks: readonly TokenMark[];
  /** The token to keep in view, if it is in this cluster. */
  currentTokenIndex: number | undefined;
  isOutOfFocus: boolean;
  options: TextViewOptions;
}

function ClusterContent({
  cluster,
  marks,
  currentTokenIndex,
  isOutOfFocus,
  options,
}: ClusterViewProps): ReactElement {
  const { tokens, annotation, prefix, suffix, hasTrailingSpace } = cluster;
  const { practice, target, styles } = options;
  // In Chinese and Japanese, punctuation is as wide as a character, and stays outside the fill.
  const isCharacters = isCharacterLanguage(practice.tokenizedText.language);
  const clusterStyle = [
    localStyles.cluster,
    styles.cluster,
    hasTrailingSpace ? styles.space : styles.noSpace,
  ];
  const punctuationStyle = [styles.text, isOutOfFocus && styles.dimmedText, localStyles.shrinkable];

  const tokenViews = tokens.map((token, index) => (
    <TokenView
      key={token.index}
      token={token}
      text={isCharacters ? token.text : prefix + token.text + suffix}
      mark={marks[index] ?? 'none'}
      isCurrent={token.index === currentTokenIndex}
      isDimmed={isOutOfFocus || !containsToken(target, token.index)}
      options={options}
    />
  ));

  if (!isCharacters) return <View style={clusterStyle}>{tokenViews}</View>;
  return (
    <View style={clusterStyle}>
      {prefix !== '' && <Text style={punctuationStyle}>{prefix}</Text>}
      <View style={localStyles.shrinkable}>
        {styles.ruby && <Text style={styles.ruby}>{annotation?.text ?? '\u00a0'}</Text>}
        <View style={localStyles.tokens}>{tokenViews}</View>
      </View>
      {suffix !== '' && <Text style={punctuationStyle}>{suffix}</Text>}
    </View>
  );
}

export const ClusterView = memo(
  ClusterContent,
  ({ marks, ...props }, { marks: nextMarks, ...nextProps }) =>
    shallow(marks, nextMarks) && shallow(props, nextProps),
);

const localStyles = StyleSheet.create({
  cluster: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  tokens: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
