import { createOcrPage } from '../../../../test/fixtures/ocr/createOcrPage';
import type { Language } from '../../text/language';
import { sliceText } from '../../text/ranges';
import { composeText } from '../composeText';
import { layOutPages } from '../layOutPages';
import type { OcrPage, PositionedText } from '../types';

export function scanPages(pages: OcrPage[], language: Language = 'en'): PositionedText {
  return composeText(layOutPages(pages, language), language);
}

export function scanText(text: string, language: Language = 'en'): PositionedText {
  return scanPages([createOcrPage([text])], language);
}

export function getBoxTexts({ text, wordBoxes }: PositionedText): string[] {
  return wordBoxes.map((wordBox) => sliceText(text, wordBox));
}
