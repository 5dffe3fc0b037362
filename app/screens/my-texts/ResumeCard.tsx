import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useContentWidth } from '../../components/contentLayout';
import {
  AppText,
  Column,
  Mascot,
  PillButton,
  RADIUS,
  SPACING,
  SurfaceView,
} from '../../design-system';
import { clamp } from '../../domain/utils/clamp';
import { useProgressSummary } from '../../stores/queries/progressQueries';

const TEXT_AND_PADDING_WIDTH = 212;

interface ResumeCardProps {
  title: string;
  isNew: boolean;
  onPress: () => void;
}

export function ResumeCard({ title, isNew, onPress }: ResumeCardProps): ReactElement {
  const streak = useProgressSummary().data?.currentStreak ?? 0;
  const mascotSize = clamp(useContentWidth() - TEXT_AND_PADDING_WIDTH, 0, 128);
  return (
    <SurfaceView kind="brand" style={styles.card}>
      <Column isFlexible align="flex-start" gap="sm">
        <AppText variant="overline">{streak > 0 ? `${streak}-day streak` : 'Up next'}</AppText>
        <AppText variant="heading" numberOfLines={3}>
          {`${isNew ? 'Start reading' : 'Keep going with'}\n${title}`}
        </AppText>
        <PillButton label="Read" icon="mic" isCompact onPress={onPress} />
      </Column>
      <Mascot size={mascotSize} />
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 20,
    paddingRight: SPACING.md,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});
