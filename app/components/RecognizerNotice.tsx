import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { NoticeBanner } from '../design-system';
import type { Language } from '../domain/text/language';
import { useLanguageDownload, type SpeechSupport } from '../stores/queries/speechQueries';
import { LANGUAGE_NAMES } from './labels';

export const RECOGNIZER_UNAVAILABLE_MESSAGE =
  "Speech recognition for this language isn't available on this device";

const DOWNLOAD_MESSAGES = {
  requested: 'Your device is getting this language. Read will work when it has finished.',
  failed: 'The download did not start. Connect to the internet and try again.',
};

interface RecognizerNoticeProps {
  language: Language;
  support: SpeechSupport;
}

/** Explains why the learner cannot read aloud, if they cannot. */
export function RecognizerNotice({
  language,
  support,
}: RecognizerNoticeProps): ReactElement | null {
  const download = useLanguageDownload(language);
  const { availability, permission } = support;

  if (availability?.kind === 'unavailable') {
    const action =
      download.data === 'requested'
        ? { label: 'Check again', onPress: support.refreshSupport }
        : { label: `Download ${LANGUAGE_NAMES[language]}`, onPress: () => download.mutate() };
    return (
      <NoticeBanner
        icon="mic-off"
        message={download.data ? DOWNLOAD_MESSAGES[download.data] : RECOGNIZER_UNAVAILABLE_MESSAGE}
        action={availability.canDownload ? action : undefined}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <NoticeBanner
      icon="mic-off"
      message="Readlark needs the microphone to hear you read. Your voice never leaves this device."
      action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
    />
  );
}
