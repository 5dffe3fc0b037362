import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Accent, Language } from '../../domain/text/language';
import type { AudioSession } from '../audio-session/createAudioSession';
import { createDeferred, type Deferred } from '../promises/createDeferred';
import { retryQuery } from '../promises/retryQuery';
import { selectVoice, type VoiceSelection } from './selectVoice';
import { speakChunk } from './speakChunk';
import type { SpeechOutcome, SpeechSynthesizer, Utterance, VoiceStatus } from './SpeechSynthesizer';
import { splitIntoChunks } from './splitIntoChunks';

/** The iOS scale is steep above the default rate: 1.15 sounds about 1.5 times as fast. */
const IOS_FAST_RATE_SLOPE = 0.3;

function getNativeRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_SLOPE : rate;
}

/** An Android engine that failed to initialise returns an empty list, which counts as a failure. */
async function queryVoices(): Promise<Speech.Voice[] | null> {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.length > 0 ? voices : null;
}

export function createDeviceSynthesizer(audioSession: AudioSession): SpeechSynthesizer {
  let voices: Speech.Voice[] = [];
  let currentOutcome: Deferred<SpeechOutcome> | null = null;

  async function refreshVoice(language: Language, accent: Accent): Promise<VoiceSelection | null> {
    voices = (await retryQuery(queryVoices)) ?? voices;
    return selectVoice(voices, language, accent);
  }

  async function getVoiceStatus(language: Language, accent: Accent): Promise<VoiceStatus> {
    const selection = await refreshVoice(language, accent);
    if (!selection) return 'missing';
    return selection.isFallbackAccent ? 'fallbackAccent' : 'available';
  }

  async function speakChunks(
    { text, language, accent, rate, onWordBoundary }: Utterance,
    utteranceOutcome: Deferred<SpeechOutcome>,
  ): Promise<SpeechOutcome> {
    // The list also proves that Android has initialised; `stop()` misses what is queued earlier.
    const voice = selectVoice(voices, language, accent) ?? (await refreshVoice(language, accent));
    if (!voice) return 'failed';
    const nativeOptions = { ...voice.options, rate: getNativeRate(rate) };
    for (const chunk of splitIntoChunks(text, Speech.maxSpeechInputLength)) {
      if (utteranceOutcome.isResolved) return 'stopped';
      audioSession.preparePlayback();
      const outcome = await speakChunk(chunk, { nativeOptions, utteranceOutcome, onWordBoundary });
      if (outcome !== 'completed') return outcome;
    }
    return 'completed';
  }

  /** Resolves first, because iOS can report a stopped utterance as done. */
  function finishUtterance(deferred: Deferred<SpeechOutcome>, outcome: SpeechOutcome): void {
    if (deferred.isResolved) return;
    deferred.resolve(outcome);
    if (outcome !== 'completed') Speech.stop().catch(() => undefined);
  }

  function stop(): void {
    if (currentOutcome) finishUtterance(currentOutcome, 'stopped');
  }

  function speak(utterance: Utterance): Promise<SpeechOutcome> {
    stop();
    const deferred = createDeferred<SpeechOutcome>();
    currentOutcome = deferred;
    speakChunks(utterance, deferred).then(
      (outcome) => finishUtterance(deferred, outcome),
      () => finishUtterance(deferred, 'failed'),
    );
    return deferred.promise;
  }

  return { getVoiceStatus, speak, stop };
}
