import { type Quadrilateral, sliceQuadrilateral } from './quadrilateral';

export interface PositionedWord {
  text: string;
  quadrilateral: Quadrilateral;
}

// CJK punctuation, kana, Han and the full-width forms.
const FULL_WIDTH_CLASS = '\\u3001-\\u30FF\\p{Script=Han}\\uFF01-\\uFF60';
const FULL_WIDTH_PATTERN = new RegExp(`[${FULL_WIDTH_CLASS}]`, 'u');
const PART_PATTERN = new RegExp(`[${FULL_WIDTH_CLASS}]|[^${FULL_WIDTH_CLASS}]+`, 'gu');

function getWidthInEm(part: string): number {
  return FULL_WIDTH_PATTERN.test(part) ? 1 : part.length / 2;
}

/**
 * Gives each Chinese or Japanese character its own position; other runs stay whole. A recogniser
 * can return a whole line as one word, whose bounding box alone would lose the line's tilt.
 */
export function subdivideWord({ text, quadrilateral }: PositionedWord): PositionedWord[] {
  const parts: string[] = text.match(PART_PATTERN) ?? [];
  const totalWidth = parts.reduce((sum, part) => sum + getWidthInEm(part), 0);
  let offset = 0;
  return parts.map((part) => {
    const start = offset / totalWidth;
    offset += getWidthInEm(part);
    return {
      text: part,
      quadrilateral: sliceQuadrilateral(quadrilateral, start, offset / totalWidth),
    };
  });
}
