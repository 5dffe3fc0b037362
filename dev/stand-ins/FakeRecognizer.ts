import type { Accent, Language } from '../../app/domain/text/language';
import { getLocale } from '../../app/domain/text/language';
import type {
  PermissionStatus,
  Recognition,
  RecognitionEndReason,
  RecognitionEvent,
  RecognitionOptions,
  RecognizerAvailability,
  SpeechRecognizer,
} from '../../app/services/speech-recognizer/SpeechRecognizer';
import type { FakeFileStorage } from './FakeFileStorage';

export const RECOGNIZER_STATES = [
  'available',
  'fallbackAccent',
  'downloadable',
  'unavailable',
] as const;

export class FakeRecognizer implements SpeechRecognizer {
  permission: PermissionStatus = 'granted';
  /** What the learner answers if `permission` is undetermined. */
  permissionAnswer: PermissionStatus = 'granted';
  state: (typeof RECOGNIZER_STATES)[number] = 'available';
  /** The recognition that has the microphone open. */
  activeOptions: RecognitionOptions | null = null;
  onStart: (() => void) | undefined;
  private readonly fileStorage: FakeFileStorage;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.getPermission();
  }

  getAvailability(language: Language, accent: Accent): Promise<RecognizerAvailability> {
    const { state } = this;
    return Promise.resolve(
      state === 'available' || state === 'fallbackAccent'
        ? {
            kind: 'available',
            locale: getLocale(language, accent),
            isFallbackAccent: state === 'fallbackAccent',
          }
        : { kind: 'unavailable', canDownload: state === 'downloadable' },
    );
  }

  downloadLanguage(): Promise<'requested'> {
    this.state = 'available';
    return Promise.resolve('requested');
  }

  startRecognition(options: RecognitionOptions): Recognition {
    this.endRecognition('interrupted');
    this.activeOptions = options;
    void Promise.resolve().then(() => {
      this.emitEvent({ type: 'started' });
      this.onStart?.();
    });
    return {
      stop: () =>
        void Promise.resolve().then(
          () => this.activeOptions === options && this.endRecognition('stopped'),
        ),
    };
  }

  emitEvent(event: RecognitionEvent): void {
    this.activeOptions?.onEvent(event);
  }

  emitTranscript(transcript: string, isFinal = false): void {
    this.emitEvent({ type: 'hypothesis', hypothesis: { transcript, isFinal } });
  }

  endRecognition(reason: RecognitionEndReason): void {
    const options = this.activeOptions;
    this.activeOptions = null;
    const recordingUris = options?.shouldRecord
      ? [this.fileStorage.addTemporaryFile('recording.wav')]
      : [];
    options?.onEvent({ type: 'ended', reason, recordingUris });
  }
}
