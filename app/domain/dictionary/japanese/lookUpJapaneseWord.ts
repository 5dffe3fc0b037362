import type { AssetReader } from '../LanguageDictionary';
import type { DictionaryEntry, WordLookup } from '../types';
import { convertKanaToIpa } from './convertKanaToIpa';
import { findJapaneseEntries, type JapaneseMatch } from './findJapaneseEntries';
import { convertToHiragana, isKanaText } from './kana';
import { findLeadingNumber, readCountedNumber, readNumber } from './numberReadings';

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
  return entries
    .filter(
      (entry, index) =>
        index === entries.findIndex((other) => other.definitions[0] === entry.definitions[0]),
    )
    .slice(0, MAX_ENTRY_COUNT);
}

function createLookup(reading: string, entries: readonly DictionaryEntry[]): WordLookup {
  return { ipa: convertKanaToIpa(reading), reading, entries };
}

/** Looks up an unlisted quantity such as 三十五 or 六匹 by its numerals and its counter. */
async function lookUpQuantity(word: string, assets: AssetReader): Promise<WordLookup | null> {
  const number = findLeadingNumber(word);
  if (number === '') return null;
  const counter = word.slice(number.length);
  const numeralMatches = await Promise.all(
    [...new Set(number)].map((numeral) => findJapaneseEntries(numeral, assets)),
  );
  const numeralEntries = numeralMatches.flatMap((matches) => matches[0]?.entry ?? []);
  if (counter === '') return createLookup(readNumber(number), numeralEntries);

  const matches = await findJapaneseEntries(counter, assets);
  const match = matches.find(({ entry }) => entry.partOfSpeech === 'counter') ?? matches[0];
  if (!match) return null;
  const reading = readCountedNumber(number, counter, match.printedReading).join('');
  return createLookup(reading, [match.entry, ...numeralEntries]);
}

/** Books print animals and emphasised words in katakana (ネコ), and drawls in small kana (ねぇ). */
async function findRespeltEntries(word: string, assets: AssetReader): Promise<JapaneseMatch[]> {
  const hiragana = convertToHiragana(word.replace(/[ぁぃぅぇぉ]+$/, ''));
  if (hiragana === word || hiragana === '') return [];
  const matches = await findJapaneseEntries(hiragana, assets);
  // An inflected match would read a foreign name as a verb: カイタ is not 書いた.
  return matches.filter(({ entry }) => convertToHiragana(entry.reading ?? '') === hiragana);
}

export async function lookUpJapaneseWord(
  printed: string,
  assets: AssetReader,
): Promise<WordLookup> {
  const word = printed.normalize('NFKC');
  let matches = await findJapaneseEntries(word, assets);
  if (matches.length === 0) matches = await findRespeltEntries(word, assets);
  const [bestMatch] = matches;
  if (bestMatch) {
    return {
      ipa: convertKanaToIpa(getSpokenKana(bestMatch)),
      reading: isKanaText(word) ? word : bestMatch.printedReading,
      entries: selectEntries(matches, bestMatch),
    };
  }
  if (isKanaText(word)) return createLookup(word, []);
  return (await lookUpQuantity(word, assets)) ?? { ipa: null, reading: null, entries: [] };
}
