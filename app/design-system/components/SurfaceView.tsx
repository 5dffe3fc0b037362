import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SurfaceContext, useColors } from '../theme';
import type { SurfaceKind } from '../tokens/themes';

interface SurfaceViewProps extends ViewProps {
  kind: SurfaceKind;
}

/** Fills an area, and gives its descendants the colours that suit that fill. */
export function SurfaceView({ kind, style, ...viewProps }: SurfaceViewProps): ReactElement {
  const colors = useColors(kind);
  return (
    <SurfaceContext value={kind}>
      <View {...viewProps} style={[{ backgroundColor: colors.background }, style]} />
    </SurfaceContext>
  );
}
