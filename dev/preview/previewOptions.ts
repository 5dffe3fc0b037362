import { BILLING_MODES } from '../FakeBilling';
import { RECOGNIZER_STATES } from '../stand-ins/FakeRecognizer';

/** The menu's controls. The first value of each is its default. */
export const PREVIEW_CHOICES = {
  reading: ['correct', 'withMistakes', 'silent'],
  microphone: ['granted', 'denied'],
  recognizer: RECOGNIZER_STATES,
  voice: ['available', 'withoutBoundaries', 'fallbackAccent', 'missing'],
  camera: ['picked', 'noText', 'canceled', 'permissionDenied'],
  pdf: ['picked', 'long', 'unreadablePage', 'locked', 'corrupt', 'empty'],
  billing: BILLING_MODES,
  storage: ['available', 'full'],
} as const;

export type PreviewOptions = {
  [Name in keyof typeof PREVIEW_CHOICES]: (typeof PREVIEW_CHOICES)[Name][number];
};

export const DEFAULT_PREVIEW_OPTIONS: PreviewOptions = {
  reading: 'correct',
  microphone: 'granted',
  recognizer: 'available',
  voice: 'available',
  camera: 'picked',
  pdf: 'picked',
  billing: 'succeed',
  storage: 'available',
};

/** What the menu and the browser tests call on the app's window. */
export interface PreviewControls {
  setOptions: (changes: Partial<PreviewOptions>) => void;
  /** Delivers `words` as one recognition result, by default a final one. */
  sayWords: (words: string, isFinal?: boolean) => void;
  /** Stores the sample texts and sessions. They appear after a reload. */
  loadSampleData: () => Promise<void>;
}

declare global {
  interface Window {
    readlarkPreview?: PreviewControls;
  }
}
