import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, CONTENT_COLUMN, SPACING, useColors } from '../../../design-system';
import { containsToken } from '../../../domain/text/ranges';
import { useSettings } from '../../../stores/settingsStore';
import { getDisplayBlocks } from './getDisplayBlocks';
import { getPassageStyles } from './getPassageStyles';
import { SentenceView } from './SentenceView';
import type { TextViewOptions } from './TextViewOptions';
import { useAutoScroll } from './useAutoScroll';

type TextViewProps = Pick<TextViewOptions, 'practice' | 'target' | 'annotations' | 'wordActions'>;

export function TextView({
  practice,
  target,
  annotations,
  wordActions,
}: TextViewProps): ReactElement {
  const passage = practice.tokenizedText;
  const colors = useColors();
  const { settings } = useSettings();
  const blocks = useMemo(() => getDisplayBlocks(passage), [passage]);
  const { listRef, viewportRef, scrollToView } = useAutoScroll(practice, blocks);
  const options = useMemo<TextViewOptions>(() => {
    const styles = getPassageStyles(passage.language, settings, colors);
    const { hasSentenceFocus } = settings;
    return {
      practice,
      target,
      annotations: styles.ruby ? annotations : [],
      wordActions,
      styles,
      hasSentenceFocus,
      scrollToView,
    };
  }, [practice, passage, target, annotations, wordActions, settings, colors, scrollToView]);
  const firstBlockIndex = blocks.findIndex((block) => containsToken(block, target.tokenStart));

  return (
    <View ref={viewportRef} collapsable={false} style={localStyles.viewport}>
      <FlashList
        ref={listRef}
        data={blocks}
        extraData={options}
        initialScrollIndex={firstBlockIndex > 0 ? firstBlockIndex : undefined}
        keyExtractor={(block) => String(block.tokenStart)}
        contentContainerStyle={localStyles.content}
        ListFooterComponent={
          <AppText variant="secondary" tone="secondaryText" style={localStyles.hint}>
            Tap a word to see its meaning. Hold it to hear it.
          </AppText>
        }
        renderItem={({ item: block }) => (
          <View style={[localStyles.block, block.startsParagraph && options.styles.paragraph]}>
            {block.runs.map((run) => (
              <SentenceView key={run.tokenStart} run={run} options={options} />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const localStyles = StyleSheet.create({
  viewport: { ...CONTENT_COLUMN, flex: 1 },
  content: { paddingHorizontal: 18, paddingVertical: SPACING.xl },
  block: { flexDirection: 'row', flexWrap: 'wrap' },
  hint: { marginTop: SPACING.md, marginLeft: 2 },
});
