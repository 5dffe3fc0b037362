import type { IconTileProps } from '../../design-system';
import type { SoundTip } from '../../domain/coaching/findSoundTip';
import type { DrillPhase } from '../../stores/drill/createDrillStore';

interface Feedback {
  title: string;
  subtitle: string;
  tile: IconTileProps;
}

const LISTENING_FEEDBACK: Feedback = {
  title: 'Your turn',
  subtitle: 'Say the word once, clearly.',
  tile: { icon: 'mic', color: 'blue' },
};

const PHASE_FEEDBACK: Record<DrillPhase['kind'], Feedback> = {
  ready: {
    title: 'Listen, then say it',
    subtitle: 'Play it as often as you like.',
    tile: { icon: 'headset', color: 'blue' },
  },
  starting: LISTENING_FEEDBACK,
  listening: LISTENING_FEEDBACK,
  correct: {
    title: 'You got it!',
    subtitle: 'Readlark heard the word.',
    tile: { icon: 'checkmark-circle', color: 'green' },
  },
  incorrect: {
    title: 'Not quite yet',
    subtitle: 'Play it slowly, then try again.',
    tile: { icon: 'ear', color: 'yellow' },
  },
  attemptsExhausted: {
    title: 'Good effort!',
    subtitle: 'That is a tricky one. It will get easier.',
    tile: { icon: 'heart', color: 'red' },
  },
  nothingHeard: {
    title: 'Readlark heard nothing',
    subtitle: 'Come a little closer and try again.',
    tile: { icon: 'ear', color: 'yellow' },
  },
  failed: {
    title: 'Readlark could not listen',
    subtitle: 'Try again, or skip this word.',
    tile: { icon: 'mic-off', color: 'red' },
  },
};

export function getFeedback(
  phase: DrillPhase,
  heardText: string | null,
  tip: SoundTip | null,
): Feedback {
  if (!tip || heardText === null) return PHASE_FEEDBACK[phase.kind];
  return {
    title: `That sounded like “${heardText}”`,
    subtitle: tip.message,
    tile: { icon: 'ear', color: 'yellow' },
  };
}
