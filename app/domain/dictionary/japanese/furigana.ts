import type { CharRange } from '../../text/types';
import type { RubyAnnotation } from '../types';
import { FURIGANA_SEPARATOR } from './japaneseAssets';
import { convertToHiragana, isKanaCode } from './kana';

const RUN_PATTERN = /[\u3041-\u30f4\u30f7-\u30fe]+|([^\u3041-\u30f4\u30f7-\u30fe]+)/g;

/**
 * Returns the part of `reading` above each run of kanji in `spelling`, joined by
 * `FURIGANA_SEPARATOR`, or null if the kana of `spelling` contradict `reading`.
 */
export function extractFurigana(spelling: string, reading: string): string | null {
  const hiragana = convertToHiragana(reading);
  const runs = [...spelling.matchAll(RUN_PATTERN)];
  if (runs.length === 1) return runs[0]?.[1] ? hiragana : '';
  const pattern = runs.map(([run, kanji]) => (kanji ? '(.+?)' : convertToHiragana(run))).join('');
  return new RegExp(`^${pattern}$`).exec(hiragana)?.slice(1).join(FURIGANA_SEPARATOR) ?? null;
}

/** Appends one annotation per run of kanji in `range`, from the output of `extractFurigana`. */
export function appendFurigana(
  annotations: RubyAnnotation[],
  text: string,
  range: CharRange,
  furigana: string,
): void {
  let charEnd = range.charStart;
  let readingStart = 0;
  while (readingStart < furigana.length) {
    let charStart = charEnd;
    while (charStart < range.charEnd && isKanaCode(text.charCodeAt(charStart))) charStart += 1;
    charEnd = charStart;
    while (charEnd < range.charEnd && !isKanaCode(text.charCodeAt(charEnd))) charEnd += 1;
    const separatorIndex = furigana.indexOf(FURIGANA_SEPARATOR, readingStart);
    const readingEnd = separatorIndex < 0 ? furigana.length : separatorIndex;
    const reading = furigana.slice(readingStart, readingEnd);
    readingStart = readingEnd + 1;

    const previous = annotations[annotations.length - 1];
    if (previous?.charEnd === charStart) {
      previous.charEnd = charEnd;
      previous.text += reading;
    } else {
      annotations.push({ charStart, charEnd, text: reading });
    }
  }
}

/** Returns the text of `range` with each annotated run replaced by its furigana. */
export function spellInKana(
  text: string,
  range: CharRange,
  annotations: readonly RubyAnnotation[],
): string {
  let kana = '';
  let charIndex = range.charStart;
  for (const annotation of annotations) {
    kana += text.slice(charIndex, annotation.charStart) + annotation.text;
    charIndex = annotation.charEnd;
  }
  return kana + text.slice(charIndex, range.charEnd);
}
