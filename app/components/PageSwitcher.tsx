import type { ReactElement } from 'react';

import { AppText, CircleButton, Row } from '../design-system';

interface PageSwitcherProps {
  caption: string;
  pageIndex: number;
  pageCount: number;
  isDisabled?: boolean;
  onChange: (pageIndex: number) => void;
}

/** The caption below a scanned page, with Previous and Next if there are several pages. */
export function PageSwitcher({
  caption,
  pageIndex,
  pageCount,
  isDisabled = false,
  onChange,
}: PageSwitcherProps): ReactElement {
  const hasSeveralPages = pageCount > 1;
  return (
    <Row>
      {hasSeveralPages && (
        <CircleButton
          label="Previous page"
          icon="chevron-back"
          isDisabled={isDisabled || pageIndex === 0}
          onPress={() => onChange(pageIndex - 1)}
        />
      )}
      <AppText variant="secondary" tone="secondaryText" isCentered style={{ flex: 1 }}>
        {hasSeveralPages ? `Page ${pageIndex + 1} of ${pageCount}\n${caption}` : caption}
      </AppText>
      {hasSeveralPages && (
        <CircleButton
          label="Next page"
          icon="chevron-forward"
          isDisabled={isDisabled || pageIndex === pageCount - 1}
          onPress={() => onChange(pageIndex + 1)}
        />
      )}
    </Row>
  );
}
