import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { PillButton, type ButtonAction } from './PillButton';
import { Row } from './Stack';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    // The negative margin keeps the 44-point action from adding space around the title.
    <Row justify="space-between" isWrapping style={action && { marginVertical: -8 }}>
      <AppText variant="overline" tone="secondaryText" role="heading">
        {title}
      </AppText>
      {action && <PillButton {...action} variant="link" isCompact />}
    </Row>
  );
}
