import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColors } from '../theme';
import { FIXED_COLORS } from '../tokens/themes';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'tile'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary.fill }}
          thumbColor={FIXED_COLORS.switchThumb}
        />
      }
    />
  );
}
