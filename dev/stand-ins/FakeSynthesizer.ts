import type {
  SpeechOutcome,
  SpeechSynthesizer,
  Utterance,
  VoiceStatus,
} from '../../app/services/speech-synthesizer/SpeechSynthesizer';

/** A silent voice. An utterance lasts until `finishUtterance` or `stop`. */
export class FakeSynthesizer implements SpeechSynthesizer {
  voiceStatus: VoiceStatus = 'available';
  readonly utterances: Utterance[] = [];
  activeUtterance: Utterance | null = null;
  onSpeak: ((utterance: Utterance) => void) | undefined;
  private resolveUtterance: ((outcome: SpeechOutcome) => void) | undefined;

  getVoiceStatus(): Promise<VoiceStatus> {
    return Promise.resolve(this.voiceStatus);
  }

  speak(utterance: Utterance): Promise<SpeechOutcome> {
    this.stop();
    if (this.voiceStatus === 'missing') return Promise.resolve('failed');
    this.utterances.push(utterance);
    this.activeUtterance = utterance;
    return new Promise((resolve) => {
      this.resolveUtterance = resolve;
      this.onSpeak?.(utterance);
    });
  }

  stop(): void {
    this.finishUtterance('stopped');
  }

  emitBoundary(charIndex: number): void {
    this.activeUtterance?.onWordBoundary?.(charIndex);
  }

  finishUtterance(outcome: SpeechOutcome = 'completed'): void {
    this.activeUtterance = null;
    this.resolveUtterance?.(outcome);
  }
}
