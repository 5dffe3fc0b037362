import { findTokenRanges } from '../../app/domain/text/findTokenRanges';
import type { Utterance } from '../../app/services/speech-synthesizer/SpeechSynthesizer';
import type { FakeSynthesizer } from '../stand-ins/FakeSynthesizer';

const WORD_DURATION_MS = 320;

/** Steps through the words of `utterance` at its rate, without sound. */
export function simulateVoice(
  synthesizer: FakeSynthesizer,
  utterance: Utterance,
  hasBoundaries: boolean,
): void {
  const ranges = findTokenRanges(utterance.text, utterance.language);

  function speakToken(index: number): void {
    if (synthesizer.activeUtterance !== utterance) return;
    const range = ranges[index];
    if (!range) return synthesizer.finishUtterance();
    if (hasBoundaries) synthesizer.emitBoundary(range.charStart);
    setTimeout(() => speakToken(index + 1), WORD_DURATION_MS / utterance.rate);
  }

  speakToken(0);
}
