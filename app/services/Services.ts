import type { AudioPlayer } from './audio-player/AudioPlayer';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { SqlConnection } from './database/SqlConnection';
import type { Dictionary } from './dictionary/Dictionary';
import type { FileStorage } from './file-storage/FileStorage';
import type { ImageSource } from './image-source/ImageSource';
import type { KeyValueStorage } from './key-value-storage/KeyValueStorage';
import type { Ocr } from './ocr/Ocr';
import type { PdfRenderer } from './pdf-renderer/PdfRenderer';
import type { SpeechRecognizer } from './speech-recognizer/SpeechRecognizer';
import type { SpeechSynthesizer } from './speech-synthesizer/SpeechSynthesizer';

/** Everything that an entry point hands to the app. */
export interface Services {
  audioPlayer: AudioPlayer;
  billing: Billing;
  clock: Clock;
  dictionary: Dictionary;
  fileStorage: FileStorage;
  imageSource: ImageSource;
  keyValueStorage: KeyValueStorage;
  ocr: Ocr;
  openConnection: () => Promise<SqlConnection>;
  pdfRenderer: PdfRenderer;
  recognizer: SpeechRecognizer;
  synthesizer: SpeechSynthesizer;
}
