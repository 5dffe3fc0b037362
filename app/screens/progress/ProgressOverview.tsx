import type { ReactElement } from 'react';

import { formatCount } from '../../components/labels';
import { StatCard } from '../../components/StatCard';
import { WordChips } from '../../components/WordChips';
import { AppIcon, Column, FIXED_COLORS, Row, SectionTitle, SPACING } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import { useIsPremium } from '../../stores/premiumStore';
import { useUnresolvedWords, type ProgressSummary } from '../../stores/queries/progressQueries';
import { AccuracyCard } from './AccuracyCard';
import { HeatmapCard } from './HeatmapCard';

function WordsToPractice(): ReactElement | null {
  const navigation = useAppNavigation();
  const words = useUnresolvedWords().data ?? [];
  if (words.length === 0) return null;
  return (
    <>
      <SectionTitle
        title="Words to practise"
        action={{ label: 'Practise these', onPress: () => navigation.navigate('Drill', { words }) }}
      />
      <WordChips words={words} />
    </>
  );
}

export function ProgressOverview({ summary }: { summary: ProgressSummary }): ReactElement {
  const isPremium = useIsPremium();
  return (
    <Column gap="lg" style={{ marginBottom: SPACING.md }}>
      <Row align="stretch" isWrapping>
        <StatCard
          value={formatCount(summary.currentStreak, 'day')}
          label="Current streak"
          icon={<AppIcon name="flame" color={FIXED_COLORS.streak} size={26} />}
        />
        <StatCard value={formatCount(summary.longestStreak, 'day')} label="Longest streak" />
      </Row>
      <HeatmapCard summary={summary} />
      <AccuracyCard summary={summary} />
      {isPremium && <WordsToPractice />}
      <SectionTitle title="History" />
    </Column>
  );
}
