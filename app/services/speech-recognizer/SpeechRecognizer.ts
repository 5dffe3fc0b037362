import type { Hypothesis } from '../../domain/matching/types';
import type { Accent, Language } from '../../domain/text/language';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type RecognizerAvailability =
  | { kind: 'available'; locale: string; isFallbackAccent: boolean }
  | { kind: 'unavailable'; canDownload: boolean };

export type RecognitionEndReason =
  'stopped' | 'interrupted' | 'permissionDenied' | 'unavailable' | 'failed';

export type RecognitionEvent =
  /** The microphone is open. Emitted once, before any hypothesis. */
  | { type: 'started' }
  | { type: 'hypothesis'; hypothesis: Hypothesis }
  /** The native recogniser restarted, so the next hypothesis begins a new transcript. */
  | { type: 'restarted' }
  /** `level` is from 0 to 1. */
  | { type: 'level'; level: number }
  | { type: 'recordingLimitReached' }
  /** The microphone is closed. Emitted exactly once, last. `recordingUris` are in the cache. */
  | { type: 'ended'; reason: RecognitionEndReason; recordingUris: readonly string[] };

export interface RecognitionOptions {
  /** The `locale` of an available `RecognizerAvailability`. */
  locale: string;
  shouldRecord: boolean;
  onEvent: (event: RecognitionEvent) => void;
}

export interface Recognition {
  /** Idempotent, and valid at any time. Hypotheses can still arrive before `ended`. */
  stop: () => void;
}

/** On-device speech recognition. No function rejects or throws. */
export interface SpeechRecognizer {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  getAvailability: (language: Language, accent: Accent) => Promise<RecognizerAvailability>;
  downloadLanguage: (language: Language, accent: Accent) => Promise<'requested' | 'failed'>;
  /** Listens until `stop`, an interruption or a failure. Events are emitted asynchronously. */
  startRecognition: (options: RecognitionOptions) => Recognition;
}
