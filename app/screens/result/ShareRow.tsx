import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { formatAccuracy, formatTokenCount } from '../../components/labels';
import { useAsyncAction } from '../../components/useAsyncAction';
import { ListRow } from '../../design-system';
import type { Session } from '../../domain/sessions/session';

function getShareText(session: Session): string {
  const { title, endedAt, accuracy, correctWords, totalWords, wpm, missedWords, language } =
    session;
  return [
    `Readlark: ${title}`,
    format(endedAt, 'd MMMM yyyy'),
    `Accuracy: ${formatAccuracy(accuracy)} (${correctWords} of ${formatTokenCount(totalWords, language)})`,
    `Speed: ${formatTokenCount(Math.round(wpm), language)} a minute`,
    `Missed words: ${missedWords.join(', ') || 'none'}`,
  ].join('\n');
}

export function ShareRow({ session }: { session: Session }): ReactElement {
  const { runAction, hasFailed } = useAsyncAction(async () => {
    await Share.share({ message: getShareText(session) });
  });
  return (
    <ListRow
      title="Share with a teacher"
      subtitle={hasFailed ? 'Sharing did not open. Please try again.' : 'As text, never your voice'}
      tile={{ icon: 'share-social', color: 'green' }}
      onPress={runAction}
    />
  );
}
