import type { ReactElement } from 'react';

import { useColors } from '../theme';
import { AppIcon } from './AppIcon';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const colors = useColors();
  return isSelected ? (
    <AppIcon name="checkmark-circle" color={colors.accentText} size={24} />
  ) : (
    <AppIcon name="ellipse-outline" color={colors.secondaryText} size={24} />
  );
}
