import { getCommonPrefixLength } from '../../text/getCommonPrefixLength';
import type { AssetReader } from '../LanguageDictionary';
import type { DictionaryEntry } from '../types';
import { deinflectWord, type BaseForm } from './deinflectWord';
import { JAPANESE_ENTRIES, type Conjugation, type StoredJapaneseEntry } from './japaneseAssets';
import { isKanaText } from './kana';

export interface JapaneseMatch {
  entry: DictionaryEntry;
  conjugation: Conjugation;
  /** The kana of the printed form, if it is this entry. */
  printedReading: string;
  rank: number;
}

/** Lets 切れた mean 切れる before the potential of 切る, unless that verb is far commoner. */
const INFLECTION_RANK_PENALTY = 2500;

/** 来 is the one kanji whose reading changes with its ending. */
function getKuruStemReading(ending: string): string {
  if (/^(?:る|れば)/.test(ending)) return 'く';
  return /^(?:な(?!がら|さい)|[られさよいずぬんね])/.test(ending) ? 'こ' : 'き';
}

function inflectReading(word: string, spelling: string, reading: string, isKuru: boolean): string {
  if (isKanaText(word)) return word;
  const stemLength = getCommonPrefixLength(spelling, word);
  const stemReading = reading.slice(0, reading.length - (spelling.length - stemLength));
  if (!isKuru || !spelling.endsWith('来る')) return stemReading + word.slice(stemLength);
  const ending = word.slice(spelling.length - 1);
  return reading.slice(0, -2) + getKuruStemReading(ending) + ending;
}

function createMatch(word: string, form: BaseForm, stored: StoredJapaneseEntry): JapaneseMatch {
  const [reading, partOfSpeech, conjugation, rank, definitions, headword = form.spelling] = stored;
  return {
    entry: { headword, reading, partOfSpeech, definitions },
    conjugation: conjugation || 'none',
    printedReading: inflectReading(word, form.spelling, reading, conjugation === 'kuru'),
    rank: rank + form.depth * INFLECTION_RANK_PENALTY,
  };
}

/** Returns the entries of which `word` is the headword or an inflection, the likeliest first. */
export async function findJapaneseEntries(
  word: string,
  assets: AssetReader,
): Promise<JapaneseMatch[]> {
  const matchLists = await Promise.all(
    deinflectWord(word).map(async (form) => {
      const storedEntries = (await assets.readRecord(JAPANESE_ENTRIES, form.spelling)) ?? [];
      return storedEntries
        .map((storedEntry) => createMatch(word, form, storedEntry))
        .filter(({ conjugation }) => [null, 'polite', conjugation].includes(form.formClass));
    }),
  );
  return matchLists.flat().sort((first, second) => first.rank - second.rank);
}
