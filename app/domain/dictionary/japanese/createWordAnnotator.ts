import { UNKNOWN_ENTRY_INDEX, type Morpheme } from '../segmentation/findCheapestPath';
import { getEntryReading, type Lexicon } from '../segmentation/lexicon';
import type { RubyAnnotation, WordSegment } from '../types';
import { appendFurigana, extractFurigana, spellInKana } from './furigana';
import type { MorphemeRole } from './japaneseAssets';
import {
  convertDigitsToKanji,
  findLeadingNumber,
  findNativeReading,
  getCountedNumberReadings,
  getNumberReading,
} from './numberReadings';

const TRAILING_DIGITS_PATTERN = /[\d０-９]+(?:[.,．][\d０-９]+)* ?$/;
const FIRST_OF_MONTH_PATTERN = /月 ?[一1１] ?日$/;
const FIRST_OF_MONTH_READING = 'ついたち';
/** 何 is なん, not なに, before these sounds. */
const NAN_READING_PATTERN = /^何[だでのとてな]/;
const MAX_DIGIT_COUNT = 6;

interface QuantityReading {
  /** The start of the preceding digits, if `kana` covers them too: ひとり for 1人. */
  charStart: number;
  kana: string;
}

/** Returns a function that gives a word's morphemes their furigana. */
export function createWordAnnotator(
  lexicon: Lexicon,
  roles: readonly MorphemeRole[],
): (text: string, word: readonly Morpheme[]) => WordSegment {
  function annotateMorphemes(text: string, morphemes: readonly Morpheme[]): RubyAnnotation[] {
    const annotations: RubyAnnotation[] = [];
    for (const morpheme of morphemes) {
      if (morpheme.entryIndex !== UNKNOWN_ENTRY_INDEX) {
        appendFurigana(annotations, text, morpheme, getEntryReading(lexicon, morpheme.entryIndex));
      } else if (text[morpheme.charStart] === '々') {
        appendFurigana(annotations, text, morpheme, annotations.at(-1)?.text ?? '');
      }
    }
    return annotations;
  }

  /** Returns the reading of kanji numerals and their counter, or of a counter after digits. */
  function getQuantityReading(
    text: string,
    charStart: number,
    last: Morpheme,
  ): QuantityReading | null {
    const number = findLeadingNumber(text.slice(charStart, last.charEnd));
    if (charStart + number.length === last.charEnd)
      return { charStart, kana: getNumberReading(number) };
    if (roles[last.contextId] !== 'counter' || charStart + number.length !== last.charStart) {
      return null;
    }
    const counter = text.slice(last.charStart, last.charEnd);
    const reading = spellInKana(text, last, annotateMorphemes(text, [last]));

    const precedingText = text.slice(Math.max(0, charStart - MAX_DIGIT_COUNT), charStart);
    const isFirstOfMonth = FIRST_OF_MONTH_PATTERN.test(precedingText + number + counter);
    if (number) {
      const kana = getCountedNumberReadings(number, counter, reading).join('');
      return { charStart, kana: isFirstOfMonth ? FIRST_OF_MONTH_READING : kana };
    }

    const digits = TRAILING_DIGITS_PATTERN.exec(precedingText)?.[0];
    if (!digits) return null;
    const numerals = convertDigitsToKanji(digits);
    const nativeReading = isFirstOfMonth
      ? FIRST_OF_MONTH_READING
      : findNativeReading(numerals, counter, reading);
    return nativeReading
      ? { charStart: charStart - digits.length, kana: nativeReading }
      : { charStart, kana: getCountedNumberReadings(numerals, counter, reading)[1] };
  }

  return (text, word) => {
    const first = word[0];
    const last = word[word.length - 1];
    if (!first || !last) throw new Error('word must have at least one morpheme.');
    const { charStart } = first;
    const segment = {
      charStart,
      charEnd: last.charEnd,
      annotations: annotateMorphemes(text, word),
    };

    const [ruby] = segment.annotations;
    if (ruby?.text === 'なに' && NAN_READING_PATTERN.test(text.slice(charStart, charStart + 2)))
      ruby.text = 'なん';

    const role = roles[last.contextId];
    if (role !== 'counter' && role !== 'numeral') return segment;
    const reading = getQuantityReading(text, charStart, last);
    const furigana =
      reading && extractFurigana(text.slice(reading.charStart, last.charEnd), reading.kana);
    if (furigana) {
      segment.charStart = reading.charStart;
      segment.annotations = [];
      appendFurigana(segment.annotations, text, segment, furigana);
    }
    return segment;
  };
}
