import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AnimatedPressable,
  AppIcon,
  AppText,
  Column,
  Mascot,
  RADIUS,
  SPACING,
  SurfaceView,
  useColors,
} from '../../design-system';
import { WEEKLY_SESSION_LIMIT } from '../../domain/premium/allowance';
import { useAppNavigation } from '../../navigators/routes';
import { useIsPremium } from '../../stores/premiumStore';
import { useRemainingSessions } from '../../stores/queries/progressQueries';

const TITLE = 'Readlark Premium';

function CardContent({
  subtitle,
  icon,
}: {
  subtitle: string;
  icon: 'checkmark-circle' | 'chevron-forward';
}): ReactElement {
  const { text } = useColors('brand');
  return (
    <SurfaceView kind="brand" style={styles.card}>
      <Mascot size={56} />
      <Column isFlexible>
        <AppText variant="strong">{TITLE}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </Column>
      <AppIcon name={icon} color={text} size={20} />
    </SurfaceView>
  );
}

export function PremiumCard(): ReactElement {
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const remainingSessions = useRemainingSessions();
  if (isPremium)
    return <CardContent subtitle="You have Premium. Thank you!" icon="checkmark-circle" />;

  const subtitle =
    remainingSessions === null
      ? 'Read as much as you like'
      : `${remainingSessions} of ${WEEKLY_SESSION_LIMIT} free sessions left this week`;
  return (
    <AnimatedPressable
      aria-label={`${TITLE}, ${subtitle}`}
      onPress={() => navigation.navigate('Paywall')}
    >
      <CardContent subtitle={subtitle} icon="chevron-forward" />
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});
