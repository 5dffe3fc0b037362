import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  formatRelativeDay,
  formatTokenCount,
  formatWholeAccuracy,
  LANGUAGE_NAMES,
} from '../../components/labels';
import { ScoreTag } from '../../components/ScoreTag';
import { SOURCE_TILES } from '../../components/sourceTiles';
import { AppIcon, AppText, ListRow, SPACING, Tag, useColors } from '../../design-system';
import { useAppContext } from '../../stores/AppContext';
import type { PassageSummary } from '../../stores/queries/passageQueries';

const ACTIONS = [
  { name: 'rename', label: 'Rename', icon: 'pencil', variant: 'neutral' },
  { name: 'delete', label: 'Delete', icon: 'trash', variant: 'missed' },
] as const;

interface PassageRowProps {
  passage: PassageSummary;
  onOpen: () => void;
  onAction: (action: 'rename' | 'delete') => void;
}

export function PassageRow({ passage, onOpen, onAction }: PassageRowProps): ReactElement {
  const { title, language, wordCount, lastAccuracy } = passage;
  const colors = useColors();
  const { clock } = useAppContext().services;
  // With a mouse, the end of a swipe is also a press.
  const isSwiped = useRef(false);
  const details = [
    LANGUAGE_NAMES[language],
    formatTokenCount(wordCount, language),
    formatRelativeDay(passage.createdAt, clock.getNow()),
  ];
  const scoreLabel =
    lastAccuracy === null ? 'New' : `last score ${formatWholeAccuracy(lastAccuracy)}`;

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View style={styles.actions}>
        {ACTIONS.map(({ name, label, icon, variant }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={`${label} ${title}`}
            onPress={() => {
              swipeable.close();
              onAction(name);
            }}
            style={({ pressed }) => [
              styles.action,
              { backgroundColor: colors[variant].fill, opacity: pressed ? 0.7 : 1 },
            ]}
          >
            <AppIcon name={icon} color={colors[variant].text} size={20} />
            <AppText variant="caption" color={colors[variant].text} maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      <ListRow
        title={title}
        subtitle={details.join(' · ')}
        aria-label={[title, ...details, scoreLabel].join(', ')}
        tile={SOURCE_TILES[passage.source]}
        trailing={
          lastAccuracy === null ? <Tag label="New" /> : <ScoreTag accuracy={lastAccuracy} />
        }
        accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onAction(nativeEvent.actionName === 'delete' ? 'delete' : 'rename')
        }
        onPress={() => !isSwiped.current && onOpen()}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 80, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
