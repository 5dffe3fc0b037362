import type { AssetReader, LookupOptions } from '../LanguageDictionary';
import { moveToFront } from '../moveToFront';
import { removeDuplicateMeanings } from '../removeDuplicates';
import type { DictionaryEntry, WordLookup } from '../types';
import { convertKanaToIpa } from './convertKanaToIpa';
import { findJapaneseEntries, type JapaneseMatch } from './findJapaneseEntries';
import { spellInKana } from './furigana';
import { convertToHiragana, isKanaText } from './kana';
import { lookUpQuantity } from './lookUpQuantity';
import { convertDigitsToKanji } from './numberReadings';

/** Headwords have kanji numerals, so 1人 is looked up as 一人. */
const COUNTED_DIGITS_PATTERN = /^\d{1,2} ?(?=[\p{Script=Han}つ])/u;
const MAX_ENTRY_COUNT = 5;
/** A match that ranks this far below the best one is a coincidence of spelling. */
const MAX_RANK_GAP = 9000;
const CONTENT_PARTS_OF_SPEECH = ['noun', 'name', 'verb', 'number', 'counter', 'pronoun'];

/** Respells the particles は and へ by their sound, and separates the う of 思う from its stem. */
function getSpokenKana({ printedReading, entry }: JapaneseMatch): string {
  if (entry.partOfSpeech === 'verb' && printedReading === entry.reading) {
    return printedReading.replace(/う$/, '|う');
  }
  if (CONTENT_PARTS_OF_SPEECH.includes(entry.partOfSpeech) || !/[はへ]$/.test(entry.headword)) {
    return printedReading.replace(/([てで])(い[るたまな])/, '$1|$2');
  }
  return printedReading.replace(/は$/, 'わ').replace(/へ$/, 'え');
}

function selectEntries(matches: readonly JapaneseMatch[], best: JapaneseMatch): DictionaryEntry[] {
  // A particle is rarely the stem of a verb that it happens to spell: に and 似る.
  const isParticle = best.entry.partOfSpeech === 'particle';
  const entries = matches
    .filter(({ rank }) => rank - best.rank <= MAX_RANK_GAP)
    .filter(({ entry }) => !isParticle || entry.headword === best.entry.headword)
    .map((match) => match.entry);
  return removeDuplicateMeanings(entries).slice(0, MAX_ENTRY_COUNT);
}

/** Books print animals and emphasised words in katakana (ネコ), and drawls in small kana (ねぇ). */
async function findRespelledEntries(word: string, assets: AssetReader): Promise<JapaneseMatch[]> {
  const hiragana = convertToHiragana(word.replace(/[ぁぃぅぇぉ]+$/, ''));
  if (hiragana === word || hiragana === '') return [];
  const matches = await findJapaneseEntries(hiragana, assets);
  // An inflected match would read a foreign name as a verb: カイタ is not 書いた.
  return matches.filter(({ entry }) => convertToHiragana(entry.reading ?? '') === hiragana);
}

/** If no match has `reading`, a preceding number has changed a counter's sound: ぼん in 3本. */
function sortByReading(matches: readonly JapaneseMatch[], reading: string): JapaneseMatch[] {
  const hasReading = ({ printedReading }: JapaneseMatch): boolean =>
    convertToHiragana(printedReading) === convertToHiragana(reading);
  if (matches.some(hasReading)) return moveToFront(matches, hasReading);
  return moveToFront(matches, ({ entry }) => entry.partOfSpeech === 'counter');
}

export async function lookUpJapaneseWord(
  printedWord: string,
  assets: AssetReader,
  { annotations }: LookupOptions,
): Promise<WordLookup> {
  const word = printedWord.normalize('NFKC').replace(COUNTED_DIGITS_PATTERN, convertDigitsToKanji);
  const kana = spellInKana(
    printedWord,
    { charStart: 0, charEnd: printedWord.length },
    annotations,
  ).normalize('NFKC');
  const knownReading = isKanaText(kana) ? kana : null;

  let matches = await findJapaneseEntries(word, assets);
  if (matches.length === 0) matches = await findRespelledEntries(word, assets);
  const contextReading = annotations.length > 0 ? knownReading : null;
  if (contextReading) matches = sortByReading(matches, contextReading);
  const [bestMatch] = matches;
  if (bestMatch) {
    const printedReading = contextReading ?? bestMatch.printedReading;
    return {
      ipa: convertKanaToIpa(getSpokenKana({ ...bestMatch, printedReading })),
      reading: knownReading ?? printedReading,
      entries: selectEntries(matches, bestMatch),
    };
  }
  const quantity = await lookUpQuantity(word, assets);
  const reading = knownReading ?? quantity?.reading ?? null;
  return { ipa: reading && convertKanaToIpa(reading), reading, entries: quantity?.entries ?? [] };
}
