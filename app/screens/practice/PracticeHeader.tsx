import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { ACCENT_NAMES, formatTokenCount, LANGUAGE_NAMES } from '../../components/labels';
import { BackButton } from '../../components/BackButton';
import { CircleButton, ProgressHeader } from '../../design-system';
import { WEEKLY_SESSION_LIMIT } from '../../domain/premium/allowance';
import type { Language } from '../../domain/text/language';
import type { TokenRange } from '../../domain/text/types';
import type { Practice } from '../../stores/practice/createPractice';
import { getCurrentToken, isInSession } from '../../stores/practice/practiceState';
import { useRemainingSessions } from '../../stores/queries/progressQueries';
import { useSettings } from '../../stores/settingsStore';
import type { PracticeView } from './usePracticeView';

function useIdleSubtitle(language: Language): string {
  const { accent } = useSettings().settings;
  const remainingSessions = useRemainingSessions();
  return [
    LANGUAGE_NAMES[language],
    language === 'en' && ACCENT_NAMES[accent],
    remainingSessions !== null && `${remainingSessions} of ${WEEKLY_SESSION_LIMIT} left this week`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface LiveHeaderProps {
  title: string;
  idleSubtitle: string;
  practice: Practice;
  range: TokenRange;
  leading: ReactNode;
  children: ReactNode;
}

/** Renders at every word. The buttons arrive as elements, so that they do not. */
function LiveHeader({
  idleSubtitle,
  practice,
  range,
  ...headerProps
}: LiveHeaderProps): ReactElement {
  const { store, tokenizedText } = practice;
  const { tokenStart, tokenEnd } = range;
  const phase = useStore(store, (state) => state.phase);
  const isReading = isInSession(phase);
  const completedCount = useStore(store, (state) =>
    isReading
      ? state.correctCount
      : (getCurrentToken(state, tokenizedText)?.index ?? tokenStart) - tokenStart,
  );
  const readingSubtitle =
    phase.kind === 'starting'
      ? 'Getting ready…'
      : `Listening · ${completedCount} of ${formatTokenCount(tokenEnd - tokenStart, tokenizedText.language)}`;

  return (
    <ProgressHeader
      {...headerProps}
      subtitle={isReading ? readingSubtitle : idleSubtitle}
      progress={Math.max(0, completedCount) / (tokenEnd - tokenStart)}
    />
  );
}

interface PracticeHeaderProps {
  title: string;
  practice: Practice;
  view: PracticeView;
  onOpenAids: () => void;
}

export function PracticeHeader({
  title,
  practice,
  view,
  onOpenAids,
}: PracticeHeaderProps): ReactElement {
  const isReading = useStore(practice.store, (state) => isInSession(state.phase));
  const idleSubtitle = useIdleSubtitle(practice.tokenizedText.language);

  return (
    <LiveHeader
      title={title}
      idleSubtitle={idleSubtitle}
      practice={practice}
      range={view.target}
      leading={<BackButton />}
    >
      {view.imageStatus === 'available' && (
        <CircleButton
          label={view.kind === 'photo' ? 'Show the text' : 'Show the picture'}
          icon={view.kind === 'photo' ? 'reader' : 'image'}
          isDisabled={isReading}
          onPress={view.switchView}
        />
      )}
      {view.kind === 'text' && <CircleButton label="Reading aids" text="Aa" onPress={onOpenAids} />}
    </LiveHeader>
  );
}
