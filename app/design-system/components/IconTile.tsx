import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../tokens/dimensions';
import { CATEGORY_COLORS, FIXED_COLORS, type CategoryColor } from '../tokens/themes';
import { AppIcon, type AppIconName } from './AppIcon';

export interface IconTileProps {
  icon: AppIconName;
  color: CategoryColor;
}

export function IconTile({ icon, color }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: CATEGORY_COLORS[color] }]}>
      <AppIcon name={icon} color={FIXED_COLORS.categoryIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
