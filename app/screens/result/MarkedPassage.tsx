import { Fragment, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { AppText, Card, useColors } from '../../design-system';
import type { WordResult, WordStatus } from '../../domain/sessions/session';
import { getMarkedSpans } from './getMarkedSpans';

interface MarkedPassageProps {
  text: string;
  wordResults: readonly WordResult[];
}

export function MarkedPassage({ text, wordResults }: MarkedPassageProps): ReactElement {
  const { correct, missed, secondaryText } = useColors();
  const hasUnreachedWords = wordResults.at(-1)?.status === 'pending';
  const statusStyles: Record<WordStatus, TextStyle> = {
    correct: { color: correct.text },
    missed: { color: missed.text, backgroundColor: missed.fill, textDecorationLine: 'underline' },
    pending: { color: secondaryText },
  };

  return (
    <Card>
      <AppText tone="secondaryText" style={{ lineHeight: 28 }}>
        {getMarkedSpans(text, wordResults).map((span, index) => (
          <Fragment key={index}>
            <Text style={statusStyles[span.status]}>{span.text}</Text>
            {span.trailingText}
          </Fragment>
        ))}
      </AppText>
      <AppText variant="caption" tone="secondaryText">
        {hasUnreachedWords
          ? 'Missed words are underlined. Grey words were not reached.'
          : 'Missed words are underlined.'}
      </AppText>
    </Card>
  );
}
