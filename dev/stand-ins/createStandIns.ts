import type { Clock } from '../../app/services/clock/Clock';
import { FakeOcr } from '../../test/FakeOcr';
import samplePage from '../assets/sample-page.json';
import { FakeBilling } from '../FakeBilling';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import type { FakeFileStorage } from './FakeFileStorage';
import { FakeImageSource } from './FakeImageSource';
import { FakePdfRenderer } from './FakePdfRenderer';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeSynthesizer } from './FakeSynthesizer';

/** The services that both a browser and Jest lack. */
export interface StandIns {
  audioPlayer: FakeAudioPlayer;
  billing: FakeBilling;
  fileStorage: FakeFileStorage;
  imageSource: FakeImageSource;
  ocr: FakeOcr;
  pdfRenderer: FakePdfRenderer;
  recognizer: FakeRecognizer;
  synthesizer: FakeSynthesizer;
}

export function createStandIns(
  clock: Clock,
  fileStorage: FakeFileStorage,
  samplePageUri: string,
): StandIns {
  const image = { uri: samplePageUri, width: samplePage.width, height: samplePage.height };
  return {
    audioPlayer: new FakeAudioPlayer(),
    billing: new FakeBilling(clock),
    fileStorage,
    imageSource: new FakeImageSource(fileStorage, image),
    ocr: new FakeOcr(),
    pdfRenderer: new FakePdfRenderer(fileStorage, image),
    recognizer: new FakeRecognizer(fileStorage),
    synthesizer: new FakeSynthesizer(),
  };
}
