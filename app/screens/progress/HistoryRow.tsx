import type { ReactElement } from 'react';

import {
  formatDuration,
  formatRelativeDay,
  formatTokenCount,
  formatWholeAccuracy,
} from '../../components/labels';
import { ScoreTag } from '../../components/ScoreTag';
import { ListRow } from '../../design-system';
import type { Session } from '../../domain/sessions/session';
import { useAppContext } from '../../stores/AppContext';

interface HistoryRowProps {
  session: Session;
  onPress?: () => void;
}

export function HistoryRow({ session, onPress }: HistoryRowProps): ReactElement {
  const { clock } = useAppContext().services;
  const { title, endedAt, sentenceIndex, totalWords, language, durationSec, accuracy } = session;
  const details = [
    formatRelativeDay(endedAt, clock.getNow()),
    sentenceIndex === null
      ? formatTokenCount(totalWords, language)
      : `Sentence ${sentenceIndex + 1}`,
    formatDuration(durationSec),
  ];
  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      aria-label={[title, ...details, formatWholeAccuracy(accuracy)].join(', ')}
      trailing={<ScoreTag accuracy={accuracy} />}
      onPress={onPress}
    />
  );
}
