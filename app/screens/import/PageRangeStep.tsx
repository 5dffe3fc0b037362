import { useState, type ReactElement } from 'react';

import {
  AppText,
  LabeledInput,
  PageLayout,
  PillButton,
  ScreenFooter,
  ScrollContent,
} from '../../design-system';
import { MAXIMUM_PAGE_COUNT } from '../../domain/passages/passage';

interface PageRangeStepProps {
  pageCount: number;
  onConfirm: (firstPageIndex: number) => void;
  onCancel: () => void;
}

export function PageRangeStep({
  pageCount,
  onConfirm,
  onCancel,
}: PageRangeStepProps): ReactElement {
  const [input, setInput] = useState('1');
  const firstPage = Number(input.normalize('NFKC'));
  const isValid = Number.isInteger(firstPage) && firstPage >= 1 && firstPage <= pageCount;
  const lastPage = Math.min(pageCount, firstPage + MAXIMUM_PAGE_COUNT - 1);
  const rangeLabel =
    firstPage === lastPage ? `Read page ${firstPage}` : `Read pages ${firstPage} to ${lastPage}`;

  return (
    <PageLayout title="Choose the pages" onBack={onCancel}>
      <ScrollContent>
        <AppText tone="secondaryText">
          {`This PDF has ${pageCount} pages. Readlark reads up to ${MAXIMUM_PAGE_COUNT} at a time. Where should it start?`}
        </AppText>
        <LabeledInput
          label="First page"
          value={input}
          inputMode="numeric"
          selectTextOnFocus
          error={isValid ? undefined : `Type a page from 1 to ${pageCount}.`}
          onChangeText={setInput}
        />
      </ScrollContent>
      <ScreenFooter>
        <PillButton
          label={isValid ? rangeLabel : 'Read pages'}
          isDisabled={!isValid}
          onPress={() => onConfirm(firstPage - 1)}
        />
      </ScreenFooter>
    </PageLayout>
  );
}
