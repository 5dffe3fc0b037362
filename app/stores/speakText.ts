import { getSpokenText } from '../domain/text/getSpokenText';
import type { Language } from '../domain/text/language';
import type { SpeechOutcome, Utterance } from '../services/speech-synthesizer/SpeechSynthesizer';
import type { AppContext } from './AppContext';

export type SpeechOptions = Partial<Pick<Utterance, 'rate' | 'onWordBoundary'>>;

/** Speaks `text` with the learner's accent and, unless `options` has one, their rate. */
export function speakText(
  { services, settingsStore }: AppContext,
  text: string,
  language: Language,
  options: SpeechOptions = {},
): Promise<SpeechOutcome> {
  const { accent, speechRate } = settingsStore.getState().settings;
  return services.synthesizer.speak({
    text: getSpokenText(text),
    language,
    accent,
    rate: options.rate ?? speechRate,
    onWordBoundary: options.onWordBoundary,
  });
}
