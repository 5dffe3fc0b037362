import type { Conjugation } from '../../../app/domain/dictionary/japanese/japaneseAssets';
import { convertToHiragana } from '../../../app/domain/dictionary/japanese/kana';
import type { DictionaryEntry, PartOfSpeech } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { isProperName, type IpadicEntry } from './readIpadic';

/** IPADIC's grammar for words that the glossary and JMdict list without it. */
export interface GrammarIndex {
  findPartOfSpeech: (spelling: string, reading: string) => PartOfSpeech | undefined;
  getConjugations: (entry: DictionaryEntry) => Conjugation[];
}

const PARTS_OF_SPEECH_BY_TAG: readonly [RegExp, PartOfSpeech][] = [
  [/^名詞,固有名詞/, 'name'],
  [/^名詞,代名詞/, 'pronoun'],
  [/^名詞,数/, 'number'],
  [/^名詞,接尾,助数詞/, 'counter'],
  [/,接尾/, 'suffix'],
  [/^(?:形容詞|名詞,形容動詞語幹)/, 'adjective'],
  [/^動詞/, 'verb'],
  [/^副詞/, 'adverb'],
  [/^連体詞/, 'determiner'],
  [/^接続詞/, 'conjunction'],
  [/^接頭詞/, 'prefix'],
  [/^助詞/, 'particle'],
  [/^助動詞/, 'auxiliary'],
  [/^(?:感動詞|フィラー)/, 'interjection'],
];
const ICHIDAN_ENDING_PATTERN = /[いきぎしじちにひびみりえけげせぜてでねへべめれ]る$/;

function inferConjugation({ headword, reading, partOfSpeech }: DictionaryEntry): Conjugation {
  if (headword === 'だ' || headword === 'です') return 'copula';
  if (!['verb', 'adjective', 'auxiliary', 'suffix', 'phrase'].includes(partOfSpeech)) return 'none';
  if (headword.endsWith('い')) return 'adjective';
  if (partOfSpeech === 'adjective' || !/[うくぐすつぬぶむる]$/.test(headword)) return 'none';
  if (/(?:^|て)くる$|(?<!出)来る$/.test(headword) && reading?.endsWith('くる')) return 'kuru';
  if (/(?:^|\P{Script=Hiragana}|[にをとりん])する$/u.test(headword)) return 'suru';
  return ICHIDAN_ENDING_PATTERN.test(reading ?? '') ? 'ichidan' : 'godan';
}

export function createGrammarIndex(ipadic: readonly IpadicEntry[]): GrammarIndex {
  const baseEntries = ipadic
    .filter((entry) => entry.spelling === entry.baseForm)
    .sort(
      (first, second) =>
        Number(isProperName(first)) - Number(isProperName(second)) || first.cost - second.cost,
    );
  const entriesByWord = groupValues(
    baseEntries.map((entry) => [entry.spelling + entry.reading, entry]),
  );

  function findEntries(spelling: string, reading: string): IpadicEntry[] {
    return entriesByWord.get(spelling + convertToHiragana(reading)) ?? [];
  }

  function findPartOfSpeech(spelling: string, reading: string): PartOfSpeech | undefined {
    const [entry] = findEntries(spelling, reading);
    if (!entry) return undefined;
    return PARTS_OF_SPEECH_BY_TAG.find(([pattern]) => pattern.test(entry.tag))?.[1] ?? 'noun';
  }

  /** An unlisted compound conjugates as the longest verb that it ends in: 冷え切る as 切る. */
  function findConjugationTypes(spelling: string, reading: string): string[] {
    if (spelling.length < 2) return [];
    const types = [...reading]
      .flatMap((_, index) => findEntries(spelling, reading.slice(index)))
      .map((verb) => verb.conjugationType);
    return types.length > 0 ? types : findConjugationTypes(spelling.slice(1), reading);
  }

  /** Spelling cannot tell 帰る (godan) from 変える (ichidan), and the kana かえる is both. */
  function getConjugations(entry: DictionaryEntry): Conjugation[] {
    const conjugation = inferConjugation(entry);
    if (conjugation !== 'ichidan') return [conjugation];
    const types = findConjugationTypes(entry.headword, entry.reading ?? '');
    if (!types.some((type) => type.startsWith('五段'))) return ['ichidan'];
    return types.some((type) => type.startsWith('一段')) ? ['ichidan', 'godan'] : ['godan'];
  }

  return { findPartOfSpeech, getConjugations };
}
