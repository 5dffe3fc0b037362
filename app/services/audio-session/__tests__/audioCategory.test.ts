import { Platform } from 'react-native';

import { nativeAudio } from '../../../../test/native/expoAudio';
import { nativeSynthesizer } from '../../../../test/native/expoSpeech';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeRecognizer,
} from '../../../../test/native/expoSpeechRecognition';
import { createDeviceAudioPlayer } from '../../audio-player/createDeviceAudioPlayer';
import { createDeviceRecognizer } from '../../speech-recognizer/createDeviceRecognizer';
import { createDeviceSynthesizer } from '../../speech-synthesizer/createDeviceSynthesizer';
import { createAudioSession } from '../createAudioSession';

jest.mock('expo-audio', () => require('../../../../test/native/expoAudio'));
jest.mock('expo-speech', () => require('../../../../test/native/expoSpeech'));
jest.mock('expo-speech-recognition', () =>
  require('../../../../test/native/expoSpeechRecognition'),
);

let audioSession;
beforeEach(() => {
  jest.useFakeTimers();
  [nativeAudio, nativeRecognizer, nativeSynthesizer].forEach((module) => module.reset());
  audioSession = createAudioSession();
});

/** Returns the audio session as it was when the native `speak` was called. */
async function speakWord() {
  let sessionAtSpeak;
  jest.spyOn(nativeSynthesizer.utterances, 'push').mockImplementation(() => {
    sessionAtSpeak = nativeRecognizer.audioSession;
  });
  const utterance = { text: 'cat', language: 'en', accent: 'us', rate: 1 };
  createDeviceSynthesizer(audioSession).speak(utterance);
  await jest.advanceTimersByTimeAsync(0);
  return sessionAtSpeak;
}

async function startListening() {
  const options = { locale: 'en-US', shouldRecord: false, onEvent: () => {} };
  const recognition = createDeviceRecognizer(audioSession).startRecognition(options);
  await jest.advanceTimersByTimeAsync(0);
  return recognition;
}

if (Platform.OS === 'ios') {
  test('the first speech after launch is audible with the silent switch on', async () => {
    expect(await speakWord()).toEqual({ category: 'playback', mode: 'default' });
  });

  test('a recording is audible with the silent switch on', async () => {
    const playback = await createDeviceAudioPlayer(audioSession).loadRecording(['a.wav'], () => {});

    playback.play();
    await jest.advanceTimersByTimeAsync(0);

    expect(nativeRecognizer.audioSession.category).toBe('playback');
  });

  test('speech during a recognition keeps the microphone and uses the loudspeaker', async () => {
    await startListening();

    expect(await speakWord()).toEqual({ category: 'playAndRecord', mode: 'default' });
    expect(nativeRecognizer.runs[0].iosCategory.categoryOptions).toContain('defaultToSpeaker');
  });

  test('the playback category returns after a recognition', async () => {
    const recognition = await startListening();

    recognition.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(nativeRecognizer.audioSession).toEqual({ category: 'playback', mode: 'default' });
  });

  test('a refused category does not prevent speech', async () => {
    nativeModule.setCategoryIOS.mockImplementation(() => {
      throw new Error('Insufficient priority');
    });

    expect(await speakWord()).toMatchObject({ category: 'soloAmbient' });
  });
} else {
  test('Android sets no category', async () => {
    await speakWord();

    expect(nativeModule.setCategoryIOS).not.toHaveBeenCalled();
  });
}
