import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../components/AppText';

import { LinearProgress } from '../components/LinearProgress';
import { Column, Row } from '../components/Stack';

interface ProgressHeaderProps {
  title: string;
  subtitle: string;
  /** From 0 to 1. */
  progress: number;
  leading: ReactNode;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function ProgressHeader({
  title,
  subtitle,
  progress,
  leading,
  children,
}: ProgressHeaderProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        {leading}
        <Column isFlexible>
          <AppText variant="strong" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="secondary" tone="secondaryText" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        </Column>
        {children}
      </Row>
      <LinearProgress label="Progress" fraction={progress} />
    </Column>
  );
}
