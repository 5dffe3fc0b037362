import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTokenCount, formatWholeAccuracy } from '../../components/labels';
import { ScoreTag } from '../../components/ScoreTag';
import {
  AnimatedPressable,
  AppIcon,
  AppText,
  CATEGORY_COLORS,
  FIXED_COLORS,
  isIconName,
  RADIUS,
  SPACING,
  useColors,
} from '../../design-system';
import { LEVELS, type LibraryItem } from '../../domain/library/library';

const COVER_COLORS = Object.values(CATEGORY_COLORS);

interface LibraryCardProps {
  item: LibraryItem;
  width: number;
  bestAccuracy: number | undefined;
  isLocked: boolean;
  onPress: () => void;
}

export function LibraryCard({
  item,
  width,
  bestAccuracy,
  isLocked,
  onPress,
}: LibraryCardProps): ReactElement {
  const { card } = useColors();
  const { primary } = useColors('brand');
  const coverColor =
    COVER_COLORS[(item.order - 1 + LEVELS.indexOf(item.level) * 2) % COVER_COLORS.length];
  const wordCount = formatTokenCount(item.wordCount, item.language);
  const status = [
    isLocked && 'locked',
    bestAccuracy !== undefined && `best score ${formatWholeAccuracy(bestAccuracy)}`,
  ];

  return (
    <AnimatedPressable
      aria-label={[item.title, wordCount, ...status].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { width, backgroundColor: card }]}
    >
      <View style={[styles.cover, { backgroundColor: coverColor }]}>
        <View style={styles.coverHighlight} />
        <AppIcon
          name={isIconName(item.icon) ? item.icon : 'book'}
          color={FIXED_COLORS.categoryIcon}
          size={54}
        />
        <View style={styles.badge}>
          {isLocked && (
            <View style={[styles.lock, { backgroundColor: primary.fill }]}>
              <AppIcon name="lock-closed" color={primary.text} size={15} />
            </View>
          )}
          {!isLocked && bestAccuracy !== undefined && <ScoreTag accuracy={bestAccuracy} />}
        </View>
      </View>
      <View style={styles.caption}>
        <AppText variant="strong" style={styles.title}>
          {item.title}
        </AppText>
        <AppText variant="secondary" tone="secondaryText">
          {wordCount}
        </AppText>
      </View>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  cover: { height: 112, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  coverHighlight: {
    position: 'absolute',
    left: -36,
    top: 34,
    width: 130,
    height: 130,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.coverHighlight,
  },
  badge: { position: 'absolute', top: 10, right: 10 },
  lock: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  caption: { padding: SPACING.md + 2, gap: 2 },
  title: { lineHeight: 21 },
});
