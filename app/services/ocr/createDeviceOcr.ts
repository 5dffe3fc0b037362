import { Platform } from 'react-native';

import {
  type NativeLine,
  type NativePoint,
  type NativeWord,
  recognizeText,
} from '../../../modules/text-recognition';
import type { ImageSize, OcrLine } from '../../domain/scanning/types';
import type { Language } from '../../domain/text/language';
import type { Ocr } from './Ocr';
import { getBoundingBox, type Point } from './quadrilateral';
import { type PositionedWord, subdivideWord } from './subdivideWord';

/** Vision's tags, which differ from the speech locales. ML Kit uses only the language subtag. */
const LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en-US',
  zh: 'zh-Hans',
  ja: 'ja-JP',
  ko: 'ko-KR',
  es: 'es-ES',
  fr: 'fr-FR',
};

function convertToPixels(point: NativePoint, { width, height }: ImageSize): Point {
  return Platform.OS === 'ios' ? { x: point.x * width, y: (1 - point.y) * height } : point;
}

function convertWord({ text, corners }: NativeWord, size: ImageSize): PositionedWord | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
    convertToPixels(corner, size),
  );
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  return { text, quadrilateral: { topLeft, topRight, bottomRight, bottomLeft } };
}

/** A word with no position stays in the line's text. A line with none cannot be ordered. */
function convertLine(nativeLine: NativeLine, size: ImageSize): OcrLine | null {
  const line = convertWord(nativeLine, size);
  if (!line) return null;
  const words = nativeLine.words
    .flatMap((word) => convertWord(word, size) ?? [])
    .flatMap(subdivideWord)
    .map(({ text, quadrilateral }) => ({ text, box: getBoundingBox(quadrilateral, size) }));
  return { text: line.text, box: getBoundingBox(line.quadrilateral, size), words };
}

export function createDeviceOcr(): Ocr {
  return {
    async recognizeText(image, language) {
      const nativeLines = await recognizeText(image.uri, LANGUAGE_TAGS[language]);
      return nativeLines.flatMap((line) => convertLine(line, image) ?? []);
    },
  };
}
