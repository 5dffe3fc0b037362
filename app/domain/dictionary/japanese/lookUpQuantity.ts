import type { AssetReader } from '../LanguageDictionary';
import type { DictionaryEntry } from '../types';
import { findJapaneseEntries } from './findJapaneseEntries';
import { findLeadingNumber, getCountedNumberReadings, getNumberReading } from './numberReadings';

/** Looks up an unlisted quantity such as 三十五 or 六匹 by its numerals and its counter. */
export async function lookUpQuantity(
  word: string,
  assets: AssetReader,
): Promise<{ reading: string; entries: DictionaryEntry[] } | null> {
  const number = findLeadingNumber(word);
  if (number === '') return null;
  const counter = word.slice(number.length);
  const numeralMatches = await Promise.all(
    [...new Set(number)].map((numeral) => findJapaneseEntries(numeral, assets)),
  );
  const numeralEntries = numeralMatches.flatMap((matches) => matches[0]?.entry ?? []);
  if (counter === '') return { reading: getNumberReading(number), entries: numeralEntries };

  const matches = await findJapaneseEntries(counter, assets);
  const match = matches.find(({ entry }) => entry.partOfSpeech === 'counter') ?? matches[0];
  if (!match) return null;
  const reading = getCountedNumberReadings(number, counter, match.printedReading).join('');
  return { reading, entries: [match.entry, ...numeralEntries] };
}
