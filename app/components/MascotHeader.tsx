import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Column, Mascot, Row } from '../design-system';
import { Confetti } from './Confetti';

interface MascotHeaderProps {
  isCelebrating?: boolean;
  children: ReactNode;
}

export function MascotHeader({ isCelebrating = false, children }: MascotHeaderProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Row gap="sm" style={{ paddingLeft: 6 }}>
      <Column isFlexible>{children}</Column>
      <View>
        <Mascot size={Math.min(136, width * 0.34, height * 0.16)} />
        {isCelebrating && <Confetti />}
      </View>
    </Row>
  );
}
