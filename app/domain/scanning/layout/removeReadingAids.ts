import { HAN_PATTERN } from '../../text/characterClasses';
import type { Language } from '../../text/language';
import { normalizeToken } from '../../text/normalizeToken';
import { getHorizontalGap, getVerticalGap } from './rectangles';
import type { Line } from './types';

const KANA_PATTERN = /[\u3041-\u30ff]/g;
const PINYIN_PATTERN =
  /^(?:(?:[zcs]h|[b-df-hj-np-tw-z])?(?:[iuv]?(?:a[io]?|ei?|ou?)|[iuv]|iu|ui)(?:ng?|r)?){1,4}$/;
const MAXIMUM_FURIGANA_HEIGHT_RATIO = 0.72;
/** Small print is often misread, so a reading aid needs only this share of valid units. */
const MINIMUM_VALID_RATIO = 0.6;
const MINIMUM_TONELESS_RATIO = 0.9;

function isKana(text: string): boolean {
  return (text.match(KANA_PATTERN)?.length ?? 0) >= text.length * MINIMUM_VALID_RATIO;
}

function isPinyin(text: string): boolean {
  if (HAN_PATTERN.test(text)) return false;
  const words = normalizeToken(text).match(/[a-z]+/g) ?? [];
  const validCount = words.filter((word) => PINYIN_PATTERN.test(word)).length;
  const ratio = /[\u00e0-\u01dc]/.test(text) ? MINIMUM_VALID_RATIO : MINIMUM_TONELESS_RATIO;
  return words.length > 0 && validCount >= words.length * ratio;
}

function isDirectlyAbove(line: Line, baseLine: Line): boolean {
  return (
    line.centerY < baseLine.centerY &&
    getVerticalGap(line, baseLine) < baseLine.height * 0.8 &&
    getHorizontalGap(line, baseLine) < 0 &&
    HAN_PATTERN.test(baseLine.text)
  );
}

function isFurigana(line: Line, lines: readonly Line[]): boolean {
  const minimumBaseHeight = line.height / MAXIMUM_FURIGANA_HEIGHT_RATIO;
  return (
    lines.some((base) => base.height > minimumBaseHeight && isDirectlyAbove(line, base)) &&
    isKana(line.text)
  );
}

/** Returns `lines` without the furigana or pinyin that is printed over Han characters. */
export function removeReadingAids(lines: readonly Line[], language: Language): readonly Line[] {
  if (language === 'ja') return lines.filter((line) => !isFurigana(line, lines));
  if (language !== 'zh') return lines;
  return lines.filter(
    (line) => !(isPinyin(line.text) && lines.some((base) => isDirectlyAbove(line, base))),
  );
}
