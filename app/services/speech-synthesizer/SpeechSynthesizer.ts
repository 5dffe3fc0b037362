import type { Accent, Language } from '../../domain/text/language';

export type VoiceStatus = 'available' | 'fallbackAccent' | 'missing';

export type SpeechOutcome = 'completed' | 'stopped' | 'failed';

export interface Utterance {
  /** At most one sentence, of any length. */
  text: string;
  language: Language;
  accent: Accent;
  /** From 0.5 to 1.5, where 1 is the normal rate. */
  rate: number;
  /** Receives a valid offset into `text`. Some voices never call it. */
  onWordBoundary?: (charIndex: number) => void;
}

/** The model voice. No function rejects or throws. */
export interface SpeechSynthesizer {
  getVoiceStatus: (language: Language, accent: Accent) => Promise<VoiceStatus>;
  /** Replaces the current utterance, which resolves as `stopped`. */
  speak: (utterance: Utterance) => Promise<SpeechOutcome>;
  stop: () => void;
}
