import { useState, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { fitImage, getBoxStyle } from '../../components/boxLayout';
import { useCardContentWidth } from '../../components/contentLayout';
import { PageSwitcher } from '../../components/PageSwitcher';
import { AppIcon, Card, FIXED_COLORS, PillButton, RADIUS, SPACING } from '../../design-system';
import { MAXIMUM_PAGE_COUNT } from '../../domain/passages/passage';
import type { TextBlock } from '../../domain/scanning/types';
import type { Import } from '../../stores/import/createImport';

const PAGE_HEIGHT_RATIO = 0.4;
const BLOCK_LABEL_LENGTH = 60;

interface BlockToggleProps {
  block: TextBlock;
  isIncluded: boolean;
  onPress: () => void;
}

function BlockToggle({ block, isIncluded, onPress }: BlockToggleProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={block.text.slice(0, BLOCK_LABEL_LENGTH)}
      aria-checked={isIncluded}
      hitSlop={SPACING.sm}
      onPress={onPress}
      style={getBoxStyle(block.box)}
    >
      <View style={[styles.block, isIncluded ? styles.included : styles.excluded]}>
        {!isIncluded && <AppIcon name="eye-off" color={FIXED_COLORS.photoIcon} size={14} />}
      </View>
    </Pressable>
  );
}

/** The scanned page, on which a tap leaves a block out of the text or puts it back. */
export function PagePreview({ textImport }: { textImport: Import }): ReactElement | null {
  const pages = useStore(textImport.store, (state) => state.pages);
  const blocks = useStore(textImport.store, (state) => state.blocks);
  const excludedBlocks = useStore(textImport.store, (state) => state.excludedBlocks);
  const isPhoto = textImport.source !== 'pdf';
  const [pageIndex, setPageIndex] = useState(isPhoto ? pages.length - 1 : 0);
  const bounds = {
    width: useCardContentWidth(),
    height: useWindowDimensions().height * PAGE_HEIGHT_RATIO,
  };
  const page = pages[pageIndex];
  if (!page) return null;

  return (
    <Card>
      <View style={[styles.page, fitImage(page, bounds)]}>
        <Image
          accessibilityLabel="Your page"
          source={{ uri: page.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
        {blocks
          .filter((block) => block.imageIndex === pageIndex)
          .map((block) => (
            <BlockToggle
              key={block.id}
              block={block}
              isIncluded={!excludedBlocks.some(({ id }) => id === block.id)}
              onPress={() => textImport.toggleBlock(block.id)}
            />
          ))}
      </View>
      <PageSwitcher
        caption="Tap a part to leave it out."
        pageIndex={pageIndex}
        pageCount={pages.length}
        onChange={setPageIndex}
      />
      {isPhoto && pages.length < MAXIMUM_PAGE_COUNT && (
        <PillButton
          label="Add another page"
          icon="add"
          variant="neutral"
          isCompact
          onPress={textImport.pickPage}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.word },
  block: {
    position: 'absolute',
    inset: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
  included: { borderWidth: 1.5, borderColor: FIXED_COLORS.photoSelection },
  excluded: { backgroundColor: FIXED_COLORS.backdrop },
});
