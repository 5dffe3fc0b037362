import { cleanCharacters } from '../../text/cleanCharacters';
import { getDisplayWidth } from '../../text/getDisplayWidth';
import type { Box, OcrLine } from '../types';
import { convertToBox, convertToRectangle } from './frame';
import { sliceRectangle } from './rectangles';
import type { Frame, Rectangle, Word } from './types';

function createWord(text: string, hasLeadingSpace: boolean, box: Box, rectangle: Rectangle): Word {
  const { left, right, centerY, height } = rectangle;
  return { text, hasLeadingSpace, box, left, right, centerY, height };
}

/** Returns the recogniser's words, or undefined unless they spell `text` exactly. */
function locateWords(text: string, line: OcrLine, frame: Frame): Word[] | undefined {
  const words: Word[] = [];
  let offset = 0;
  for (const word of line.words) {
    const hasSpace = text[offset] === ' ';
    const start = hasSpace ? offset + 1 : offset;
    const wordText = text.startsWith(word.text, start) ? word.text : cleanCharacters(word.text);
    if (wordText === '') continue;
    if (!text.startsWith(wordText, start) || wordText.includes(' ')) return undefined;
    const rectangle = convertToRectangle(word.box, frame);
    words.push(createWord(wordText, hasSpace || offset === 0, word.box, rectangle));
    offset = start + wordText.length;
  }
  return offset === text.length ? words : undefined;
}

function estimateWords(text: string, line: OcrLine, frame: Frame): Word[] {
  const lineRectangle = convertToRectangle(line.box, frame);
  const lineWidth = getDisplayWidth(text);
  let offset = 0;
  return text.split(' ').map((wordText) => {
    const end = offset + getDisplayWidth(wordText);
    const rectangle = sliceRectangle(lineRectangle, offset / lineWidth, end / lineWidth);
    offset = end + 1;
    return createWord(wordText, true, convertToBox(rectangle, frame), rectangle);
  });
}

/** Returns the cleaned words of `line`. Missing word boxes are estimated from the line's box. */
export function readWords(line: OcrLine, frame: Frame): Word[] {
  const text = cleanCharacters(line.text).replace(/\n+/g, ' ');
  if (text === '') return [];
  return locateWords(text, line, frame) ?? estimateWords(text, line, frame);
}
