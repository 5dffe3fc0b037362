/**
 * A scripted, patched `expo-speech-recognition`, modelled on its Swift and Kotlin source.
 *
 *   jest.mock('expo-speech-recognition', () => require('<path>/expoSpeechRecognition'));
 *
 * Call `nativeRecognizer.reset()` before creating the adapter. The module answers `start`, `stop`
 * and `abort` by itself, and the test supplies the speech with `emitPartial` and `emitFinal`.
 */
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createEmitter } from './createEmitter';

const IS_IOS = Platform.OS === 'ios';
const MANDARIN_LOCALE = IS_IOS ? 'zh-CN' : 'cmn-Hans-CN';
const LOCALES = ['en-GB', 'en-US', 'es-ES', 'fr-FR', 'ja-JP', 'ko-KR', MANDARIN_LOCALE];

const emitter = createEmitter();
const { emit } = emitter;
const pendingStarts = [];
let recordingUri = null;

function createInitialState() {
  return {
    locales: [...LOCALES],
    installedLocales: [...LOCALES],
    permission: { granted: true, canAskAgain: true },
    /** While false, `start` waits for `completeStart`. */
    respondsToStart: true,
    /** While false, `stop` emits nothing and the microphone stays open. */
    respondsToStop: true,
    isMicrophoneOpen: false,
    /** The iOS audio session, which keeps its category after a run. */
    audioSession: { category: 'soloAmbient', mode: 'default' },
    /** The options of every `start` call. */
    runs: [],
  };
}

function emitError(error: string, message = error) {
  emit('error', { error, message });
}

function emitResult(transcript: string, isFinal: boolean) {
  emit('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });
}

/** Returns null if the directory is missing, because Android does not create it. */
function writeRecording(uri: string) {
  const file = new File(uri);
  if (!file.parentDirectory.exists) return null;
  file.create({ overwrite: true });
  return uri;
}

/** Closes the microphone, and emits `audioend` and `end`. */
function endRun() {
  const uri = recordingUri && writeRecording(recordingUri);
  recordingUri = null;
  nativeRecognizer.isMicrophoneOpen = false;
  emit('audioend', { uri });
  emit('end');
}

function failRun(error: string, message = error) {
  emitError(error, message);
  endRun();
}

/** Opens the microphone for the oldest pending `start`, even if `stop` or `abort` followed it. */
function completeStart() {
  const options = pendingStarts.shift();
  if (!options) return;
  if (!nativeRecognizer.permission.granted) return failRun('not-allowed', 'Not permitted');
  if (!nativeRecognizer.installedLocales.includes(options.lang)) {
    return failRun(IS_IOS ? 'service-not-allowed' : 'language-not-supported');
  }
  const { persist, outputDirectory, outputFileName } = options.recordingOptions ?? {};
  recordingUri = persist ? `${outputDirectory.replace(/\/$/, '')}/${outputFileName}` : null;
  nativeRecognizer.isMicrophoneOpen = true;
  if (IS_IOS) {
    setCategory(options.iosCategory ?? { category: 'playAndRecord', mode: 'measurement' });
    emit('start');
  }
  emit('audiostart', { uri: recordingUri });
  if (!IS_IOS) emit('start');
}

function setCategory({ category, mode }) {
  nativeRecognizer.audioSession = { category, mode };
}

function createFunctions() {
  return {
    start: jest.fn((options) => {
      nativeRecognizer.runs.push(options);
      pendingStarts.push(options);
      if (nativeRecognizer.respondsToStart) Promise.resolve().then(completeStart);
    }),
    stop: jest.fn(() => {
      if (nativeRecognizer.respondsToStop) Promise.resolve().then(endRun);
    }),
    abort: jest.fn(() => void Promise.resolve().then(() => failRun('aborted'))),
    getStateAsync: jest.fn(async () =>
      nativeRecognizer.isMicrophoneOpen ? 'recognizing' : 'inactive',
    ),
    getSupportedLocales: jest.fn(async () => ({
      locales: nativeRecognizer.locales,
      installedLocales: nativeRecognizer.installedLocales,
    })),
    androidTriggerOfflineModelDownload: jest.fn(async ({ locale }) => {
      nativeRecognizer.installedLocales = [...nativeRecognizer.installedLocales, locale];
      return { status: 'download_success' };
    }),
    getMicrophonePermissionsAsync: jest.fn(async () => nativeRecognizer.permission),
    requestMicrophonePermissionsAsync: jest.fn(async () => nativeRecognizer.permission),
    getSpeechRecognizerPermissionsAsync: jest.fn(async () => ({
      granted: false,
      canAskAgain: true,
    })),
    requestSpeechRecognizerPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setCategoryIOS: jest.fn(setCategory),
  };
}

export const ExpoSpeechRecognitionModule = {
  addListener: emitter.addListener,
  ...createFunctions(),
};

export const nativeRecognizer = {
  ...createInitialState(),
  emit,
  emitError,
  emitPartial: (transcript: string) => emitResult(transcript, false),
  emitFinal: (transcript: string) => emitResult(transcript, true),
  completeStart,
  endRun,
  failRun,
  getListenerCount: emitter.getListenerCount,
  /** Also sets the Android API level to 34, because the Jest preset has none. */
  reset() {
    emitter.removeAllListeners();
    pendingStarts.length = 0;
    recordingUri = null;
    Object.assign(nativeRecognizer, createInitialState());
    Object.assign(ExpoSpeechRecognitionModule, createFunctions());
    if (!IS_IOS) setAndroidApiLevel(34);
  },
};

export function setAndroidApiLevel(apiLevel: number) {
  Object.defineProperty(Platform, 'Version', { configurable: true, get: () => apiLevel });
}
