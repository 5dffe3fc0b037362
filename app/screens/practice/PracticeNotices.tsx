import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ACCENT_NAMES, LANGUAGE_NAMES } from '../../components/labels';
import {
  RECOGNIZER_UNAVAILABLE_MESSAGE,
  RecognizerNotice,
} from '../../components/RecognizerNotice';
import { NoticeBanner, type Notice } from '../../design-system';
import type { ReadingTarget } from '../../domain/sessions/session';
import type { Accent, Language } from '../../domain/text/language';
import type { Practice } from '../../stores/practice/createPractice';
import type { PracticeNotice } from '../../stores/practice/practiceState';
import { isReadingBlocked, type SpeechSupport } from '../../stores/queries/speechQueries';
import { useSettings } from '../../stores/settingsStore';
import { StartPositionNotice } from './StartPositionNotice';

const EVENT_NOTICES: Record<PracticeNotice, Notice> = {
  nothingHeard: {
    icon: 'ear',
    message: 'Readlark did not hear any of these words. No session was used, so try again.',
  },
  permissionRefused: {
    icon: 'mic-off',
    message: 'Readlark needs the microphone to hear you. Tap Read and allow it.',
  },
  recognizerUnavailable: { icon: 'mic-off', message: RECOGNIZER_UNAVAILABLE_MESSAGE },
  recognitionFailed: {
    tone: 'error',
    message: 'Readlark could not listen just now. No session was used. Please try again.',
  },
  voiceFailed: {
    tone: 'error',
    message: 'The voice did not play. Check the text-to-speech settings of your device.',
  },
  recordingLimitReached: {
    message: 'The recording stopped at 10 minutes. Keep reading: your words still count.',
  },
};

function getFallbackMessages(
  { voiceStatus, availability }: SpeechSupport,
  language: Language,
  accent: Accent,
): string[] {
  const messages = [
    voiceStatus === 'missing' &&
      `This device has no ${LANGUAGE_NAMES[language]} voice. You can add one in its settings.`,
    voiceStatus === 'fallbackAccent' &&
      `This device has no ${ACCENT_NAMES[accent]} voice, so you will hear another English one.`,
    availability?.kind === 'available' &&
      availability.isFallbackAccent &&
      `Readlark cannot listen for ${ACCENT_NAMES[accent]} English here, so it uses another accent.`,
  ];
  return messages.filter((message) => typeof message === 'string');
}

interface PracticeNoticesProps {
  practice: Practice;
  target: ReadingTarget;
  support: SpeechSupport;
  isImageMissing: boolean;
}

/** Shows the most urgent notice only, so that the passage keeps its space. */
export function PracticeNotices({
  practice,
  target,
  support,
  isImageMissing,
}: PracticeNoticesProps): ReactElement | null {
  const { language } = practice.tokenizedText;
  const { accent } = useSettings().settings;
  const notice = useStore(practice.store, (state) => state.notice);
  const phaseKind = useStore(practice.store, (state) => state.phase.kind);
  const isIdleOrPaused = phaseKind === 'idle' || phaseKind === 'paused';

  if (notice === 'voiceFailed' && support.voiceStatus === 'missing') {
    return (
      <NoticeBanner
        tone="error"
        message={getFallbackMessages(support, language, accent).join(' ')}
      />
    );
  }
  if (isIdleOrPaused && notice !== 'voiceFailed' && isReadingBlocked(support))
    return <RecognizerNotice language={language} support={support} />;
  const isOutdated = notice === 'permissionRefused' && support.permission === 'granted';
  if (notice && !isOutdated) return <NoticeBanner {...EVENT_NOTICES[notice]} />;

  const messages = getFallbackMessages(support, language, accent);
  if (isImageMissing) messages.unshift('The picture of this page is missing, so here is its text.');
  if (phaseKind !== 'idle') return null;
  if (messages.length > 0) return <NoticeBanner message={messages.join(' ')} />;
  const isContinued = target.sentenceIndex === null && target.tokenStart > 0;
  return isContinued ? (
    <StartPositionNotice passage={practice.tokenizedText} tokenStart={target.tokenStart} />
  ) : null;
}
