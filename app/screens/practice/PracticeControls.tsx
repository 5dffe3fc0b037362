import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatSpeechRate } from '../../components/labels';
import { ListeningBar } from '../../components/ListeningBar';
import { CircleButton, PillButton, Row } from '../../design-system';
import type { ReadingTarget } from '../../domain/sessions/session';
import { MINIMUM_SPEECH_RATE } from '../../domain/settings/settings';
import { useAppNavigation } from '../../navigators/routes';
import type { Practice } from '../../stores/practice/createPractice';
import { isInSession } from '../../stores/practice/practiceState';
import { useSettings } from '../../stores/settingsStore';
import { NextWordHelp } from './NextWordHelp';

const RATE_STEPS = [0.7, 1, 1.2, 1.5];

interface PracticeControlsProps {
  practice: Practice;
  target: ReadingTarget;
  isReadDisabled: boolean;
  onPlayWord: (charIndex: number) => void;
}

export function PracticeControls({
  practice,
  target,
  isReadDisabled,
  onPlayWord,
}: PracticeControlsProps): ReactElement {
  const navigation = useAppNavigation();
  const { settings, updateSettings } = useSettings();
  const phase = useStore(practice.store, (state) => state.phase);
  const isPlaying = phase.kind === 'playing';
  const isListening = phase.kind === 'listening';
  const rateLabel = formatSpeechRate(settings.speechRate);

  function changeRate(): void {
    updateSettings({
      speechRate: RATE_STEPS.find((rate) => rate > settings.speechRate) ?? MINIMUM_SPEECH_RATE,
    });
    if (isPlaying) void practice.playTarget(target);
  }

  function startReading(): void {
    void practice.startReading(target, () =>
      navigation.navigate('Paywall', { reason: 'weeklyLimit' }),
    );
  }

  if (isInSession(phase)) {
    return (
      <>
        {isListening && <NextWordHelp practice={practice} onPlayWord={onPlayWord} />}
        <ListeningBar
          store={practice.store}
          isListening={isListening}
          onStop={practice.stopReading}
        />
      </>
    );
  }
  return (
    <Row>
      <CircleButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        isLarge
        onPress={isPlaying ? practice.pausePlayback : () => void practice.playTarget(target)}
      />
      <CircleButton
        label={`Speech rate ${rateLabel}`}
        text={rateLabel}
        isLarge
        onPress={changeRate}
      />
      <PillButton
        label="Read"
        icon="mic"
        isFlexible
        isDisabled={isReadDisabled}
        onPress={startReading}
      />
    </Row>
  );
}
