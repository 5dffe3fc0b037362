import type { Language } from '../domain/text/language';
import type { RecognitionEvent } from '../services/speech-recognizer/SpeechRecognizer';
import type { AppContext } from './AppContext';
import { refreshSpeechSupport } from './queries/speechQueries';

export type RecognitionResult = Omit<Extract<RecognitionEvent, { type: 'ended' }>, 'type'>;

interface SpeechRequest {
  language: Language;
  shouldRecord: boolean;
  /** Stops listening, or prevents the microphone from opening. */
  signal: AbortSignal;
  onEvent: (event: Exclude<RecognitionEvent, { type: 'ended' }>) => void;
}

async function runRecognition(
  context: AppContext,
  request: SpeechRequest,
): Promise<RecognitionResult> {
  const { recognizer, synthesizer } = context.services;
  const { language, shouldRecord, signal, onEvent } = request;
  const { accent } = context.settingsStore.getState().settings;

  const availability = await recognizer.getAvailability(language, accent);
  if (availability.kind === 'unavailable') return { reason: 'unavailable', recordingUris: [] };
  const permission = signal.aborted ? 'undetermined' : await recognizer.requestPermission();
  if (signal.aborted) return { reason: 'stopped', recordingUris: [] };
  if (permission !== 'granted') return { reason: 'permissionDenied', recordingUris: [] };

  synthesizer.stop();
  return new Promise((resolve) => {
    const recognition = recognizer.startRecognition({
      locale: availability.locale,
      shouldRecord,
      onEvent: (event) => (event.type === 'ended' ? resolve(event) : onEvent(event)),
    });
    signal.addEventListener('abort', () => recognition.stop());
  });
}

/** Asks for permission, listens, and resolves when the microphone is closed. It never rejects. */
export async function recognizeSpeech(
  context: AppContext,
  request: SpeechRequest,
): Promise<RecognitionResult> {
  const result = await runRecognition(context, request);
  if (result.reason === 'permissionDenied' || result.reason === 'unavailable') {
    void refreshSpeechSupport(context);
  }
  return result;
}
