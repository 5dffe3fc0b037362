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
import { useProgressSummary } from '../../stores/queries/progressQueries';

const TEXT_AND_PADDING_WIDTH = 212;

interface ResumeCardProps {
  title: string;
  onPress: () => void;
}

export function ResumeCard({ title, onPress }: ResumeCardProps): ReactElement {
  const streak = useProgressSummary().data?.currentStreak ?? 0;
  const mascotSize = Math.max(0, Math.min(128, useContentWidth() - TEXT_AND_PADDING_WIDTH));
  return (
    <SurfaceView kind="brand" style={styles.card}>
      <Column isFlexible align="flex-start" gap="sm">
        <AppText variant="overline">{streak > 0 ? `${streak}-day streak` : 'Up next'}</AppText>
        <AppText variant="heading" numberOfLines={3}>
          {`Keep going with\n${title}`}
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
