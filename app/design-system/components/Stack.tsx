import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../tokens/dimensions';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, flex: isFlexible ? 1 : undefined };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ justify, isWrapping, style, ...stackProps }: RowProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <Column align="center" gap="md" {...stackProps} style={[layout, style]} />;
}
