import type { ReactElement } from 'react';

import {
  formatDuration,
  formatNumber,
  formatTokenCount,
  getTokenNoun,
} from '../../components/labels';
import { LockedPage } from '../../components/LockedPage';
import { PendingPage } from '../../components/PendingPage';
import { StatCard } from '../../components/StatCard';
import { WordChips } from '../../components/WordChips';
import {
  ListRow,
  NoticeBanner,
  PanelLayout,
  Row,
  RowGroup,
  ScrollContent,
  SectionTitle,
} from '../../design-system';
import type { Session } from '../../domain/sessions/session';
import type { PracticeParams, ScreenProps } from '../../navigators/routes';
import { useIsPremium } from '../../stores/premiumStore';
import { useSessionReport } from '../../stores/queries/sessionQueries';
import { DetailedReport } from './DetailedReport';
import { ResultActions } from './ResultActions';
import { ResultHeader } from './ResultHeader';
import { ShareRow } from './ShareRow';

function SessionFigures({ session }: { session: Session }): ReactElement {
  const { wpm, durationSec, correctWords, totalWords, language } = session;
  return (
    <Row align="stretch" isWrapping>
      <StatCard value={formatNumber(Math.round(wpm))} label={`${getTokenNoun(language)}s / min`} />
      <StatCard value={formatDuration(durationSec)} label="duration" />
      <StatCard
        value={formatNumber(correctWords)}
        label={`of ${formatTokenCount(totalWords, language)}`}
      />
    </Row>
  );
}

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>): ReactElement {
  const { sessionId, origin } = route.params;
  const query = useSessionReport(sessionId);
  const isPremium = useIsPremium();
  const report = query.data;
  if (!report) return <PendingPage query={query} />;
  if (!isPremium && !report.isInFreeHistory)
    return <LockedPage message="Premium keeps every session in your history." />;

  const { session, passage, missedWords, wordResults } = report;
  const isNewResult = origin !== 'history';
  const unreachedResults = wordResults.filter(({ status }) => status === 'pending');

  function openPractice(position: Omit<PracticeParams, 'passageId'>): void {
    if (!isNewResult && !isPremium) navigation.navigate('Paywall');
    else if (passage) navigation.replace('Practice', { passageId: passage.id, ...position });
  }

  return (
    <PanelLayout
      header={
        <ResultHeader
          title={session.title}
          accuracy={session.accuracy}
          bestAccuracy={report.bestAccuracy}
          missedCount={missedWords.length}
          unreachedCount={unreachedResults.length}
          isNewResult={isNewResult}
        />
      }
    >
      <ScrollContent>
        {origin === 'interruptedReading' && (
          <NoticeBanner message="Listening was interrupted, so this is your score up to then." />
        )}
        <SessionFigures session={session} />
        {missedWords.length > 0 && (
          <>
            <SectionTitle
              title="Missed words"
              action={{
                label: 'Practise these',
                onPress: () => navigation.navigate('Drill', { words: missedWords }),
              }}
            />
            <WordChips words={missedWords} />
          </>
        )}
        {unreachedResults[0] && session.sentenceIndex === null && (
          <RowGroup>
            <ListRow
              title="Continue from here"
              subtitle={`${formatTokenCount(unreachedResults.length, session.language)} not reached`}
              tile={{ icon: 'bookmark', color: 'blue' }}
              onPress={() => openPractice({ tokenStart: unreachedResults[0]?.tokenIndex })}
            />
          </RowGroup>
        )}
        {isPremium && <DetailedReport report={report} />}
        <RowGroup>
          {!isPremium && (
            <ListRow
              title="Get the full report"
              subtitle="With your own recording"
              tile={{ icon: 'lock-closed', color: 'yellow' }}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          <ShareRow session={session} />
        </RowGroup>
      </ScrollContent>
      <ResultActions
        report={report}
        isLocked={!isNewResult && !isPremium}
        onPractice={openPractice}
        onDone={() => navigation.goBack()}
      />
    </PanelLayout>
  );
}
