import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Row, SPACING } from '../design-system';

interface StatCardProps {
  value: string;
  label: string;
  icon?: ReactNode;
}

export function StatCard({ value, label, icon }: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Row gap="xs">
        {icon}
        <AppText variant="figure">{value}</AppText>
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
    minWidth: '28%',
    paddingVertical: SPACING.md + 2,
    paddingRight: SPACING.sm,
    gap: 0,
  },
});
