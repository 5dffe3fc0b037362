import type { ReactElement } from 'react';

import { CircleButton } from '../design-system';
import { MINIMUM_SPEECH_RATE } from '../domain/settings/settings';
import { formatSpeechRate } from './labels';

interface SpeakButtonsProps {
  variant: 'primary' | 'neutral';
  /** `rate` is undefined for the learner's own rate. */
  onSpeak: (rate?: number) => void;
}

export function SpeakButtons({ variant, onSpeak }: SpeakButtonsProps): ReactElement {
  return (
    <>
      <CircleButton
        label="Play slowly"
        text={formatSpeechRate(MINIMUM_SPEECH_RATE)}
        isLarge
        onPress={() => onSpeak(MINIMUM_SPEECH_RATE)}
      />
      <CircleButton
        label="Play the word"
        icon="volume-high"
        variant={variant}
        isLarge
        onPress={() => onSpeak()}
      />
    </>
  );
}
