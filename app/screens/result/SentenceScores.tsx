import { useMemo, useState, type ReactElement } from 'react';

import { formatWholeAccuracy } from '../../components/labels';
import { AppText, Card, Column, LinearProgress, PillButton, Row } from '../../design-system';
import { getSentenceScores } from '../../domain/sessions/getSentenceScores';
import type { WordResult } from '../../domain/sessions/session';

const PAGE_SIZE = 10;

interface SentenceScoresProps {
  text: string;
  wordResults: readonly WordResult[];
}

export function SentenceScores({ text, wordResults }: SentenceScoresProps): ReactElement {
  const scores = useMemo(() => getSentenceScores(text, wordResults), [text, wordResults]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Card>
      {scores.slice(0, visibleCount).map((score) => (
        <Column key={score.sentenceIndex} gap="xs">
          <Row>
            <AppText variant="secondary" tone="secondaryText" numberOfLines={1} style={{ flex: 1 }}>
              {score.text}
            </AppText>
            <AppText variant="label">
              {score.accuracy === null ? 'Not reached' : formatWholeAccuracy(score.accuracy)}
            </AppText>
          </Row>
          <LinearProgress
            label={`Sentence ${score.sentenceIndex + 1}`}
            fraction={(score.accuracy ?? 0) / 100}
          />
        </Column>
      ))}
      {scores.length > visibleCount && (
        <PillButton
          label="Show more sentences"
          variant="link"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
