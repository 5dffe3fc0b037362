import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Card, Row, SPACING } from '../design-system';

const MINIMUM_WIDTH = 84;

interface StatCardProps {
  value: string;
  label: string;
  icon?: ReactNode;
}

export function StatCard({ value, label, icon }: StatCardProps): ReactElement {
  // With large text the cards wrap instead of shrinking.
  const flexBasis = MINIMUM_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible style={[styles.card, { flexBasis }]}>
      <Row gap="xs">
        {icon}
        <AppText variant="figure" style={{ flexShrink: 1 }}>
          {value}
        </AppText>
      </Row>
      <AppText variant="caption" tone="secondaryText">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,

    paddingVertical: SPACING.md + 2,
    paddingLeft: SPACING.md + 2,
    paddingRight: SPACING.xs,
    gap: 0,
  },
});
