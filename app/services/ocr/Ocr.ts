import type { OcrLine } from '../../domain/scanning/types';
import type { Language } from '../../domain/text/language';
import type { ImageFile } from '../image-source/ImageSource';

export interface Ocr {
  /** Returns the lines of an upright `image`, in any order. Rejects if recognition fails. */
  recognizeText: (image: ImageFile, language: Language) => Promise<OcrLine[]>;
}
