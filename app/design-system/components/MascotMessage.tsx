import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens/dimensions';
import { CATEGORY_COLORS, FIXED_COLORS } from '../tokens/themes';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import type { IconTileProps } from './IconTile';
import { Mascot } from './Mascot';
import { Column } from './Stack';
import { SurfaceView } from './SurfaceView';

export interface MascotMessageProps {
  title: string;
  message: string;
  badge?: IconTileProps;
  children?: ReactNode;
}

/** An empty, locked or failed state. `children` are the ways forward. */
export function MascotMessage({
  title,
  message,
  badge,
  children,
}: MascotMessageProps): ReactElement {
  const colors = useColors();
  const diameter = Math.min(200, useWindowDimensions().height * 0.24);
  return (
    <View style={styles.container}>
      <SurfaceView kind="brand" style={[styles.circle, { width: diameter, height: diameter }]}>
        <Mascot size={diameter * 0.75} isSinging={false} />
        {badge && (
          <View
            style={[
              styles.circle,
              styles.badge,
              { backgroundColor: CATEGORY_COLORS[badge.color], borderColor: colors.background },
            ]}
          >
            <AppIcon name={badge.icon} color={FIXED_COLORS.categoryIcon} size={26} />
          </View>
        )}
      </SurfaceView>
      <Column gap="md" style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="secondaryText" isCentered>
          {message}
        </AppText>
      </Column>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', right: -8, bottom: 0, width: 68, height: 68, borderWidth: 5 },
  text: { maxWidth: 330, paddingHorizontal: SPACING.sm },
  actions: { minWidth: 220, gap: SPACING.md },
});
