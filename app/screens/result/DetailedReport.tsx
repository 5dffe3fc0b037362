import type { ReactElement } from 'react';

import { formatAccuracy } from '../../components/labels';
import { WordChips } from '../../components/WordChips';
import { NoticeBanner, SectionTitle, type Notice } from '../../design-system';
import type { SessionReport } from '../../stores/queries/sessionQueries';
import { MarkedPassage } from './MarkedPassage';
import { RecordingPlayer } from './RecordingPlayer';
import { SentenceScores } from './SentenceScores';

function getChangeNotice(accuracy: number, previousAccuracy: number): Notice {
  const points = Math.abs(accuracy - previousAccuracy).toFixed(1);
  const previous = `your last reading (${formatAccuracy(previousAccuracy)})`;
  if (accuracy > previousAccuracy)
    return {
      tone: 'success',
      icon: 'trending-up',
      message: `Up ${points} points since ${previous}.`,
    };
  if (accuracy < previousAccuracy)
    return { icon: 'trending-down', message: `Down ${points} points since ${previous}.` };
  return { icon: 'repeat', message: `The same as ${previous}.` };
}

export function DetailedReport({ report }: { report: SessionReport }): ReactElement {
  const { session, passage, wordResults, previousAccuracy } = report;
  const repeatedWords = report.frequentWords.filter(({ missCount }) => missCount > 1);
  if (!passage)
    return <NoticeBanner message="This text has been deleted, so only its score is left." />;

  return (
    <>
      {previousAccuracy !== null && (
        <NoticeBanner {...getChangeNotice(session.accuracy, previousAccuracy)} />
      )}
      {session.recordingPaths.length > 0 && <RecordingPlayer paths={session.recordingPaths} />}
      <SectionTitle title="By sentence" />
      <SentenceScores text={passage.text} wordResults={wordResults} />
      {repeatedWords.length > 0 && (
        <>
          <SectionTitle title="Missed most often" />
          <WordChips words={repeatedWords} />
        </>
      )}
      <SectionTitle title="Your reading" />
      <MarkedPassage text={passage.text} wordResults={wordResults} />
    </>
  );
}
