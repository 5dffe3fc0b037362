import type { OcrLine } from '../app/domain/scanning/types';
import type { Language } from '../app/domain/text/language';
import type { ImageFile } from '../app/services/image-source/ImageSource';
import type { Ocr } from '../app/services/ocr/Ocr';
import samplePage from '../dev/assets/sample-page.json';

/** Returns `lines` for every image. By default they are the lines of the sample page. */
export class FakeOcr implements Ocr {
  lines: readonly OcrLine[] = samplePage.lines;
  delayMs = 0;
  readonly requestedLanguages: Language[] = [];

  async recognizeText(_image: ImageFile, language: Language): Promise<OcrLine[]> {
    this.requestedLanguages.push(language);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    return [...this.lines];
  }
}
