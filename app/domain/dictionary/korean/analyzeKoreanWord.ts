import type { HeadwordReference } from '../formTables';
import type { AssetReader } from '../LanguageDictionary';
import { isValidEnding } from './koreanEndings';
import { KOREAN_STEMS, type StemKind } from './koreanTables';

interface Stem {
  text: string;
  kind: StemKind;
  rank: number;
  reference: HeadwordReference;
}

/** Each syllable of ending multiplies a stem's rank, so that 사과 is "apple" before 사 + 과. */
const ENDING_RANK_FACTOR = 8;
/** A verb form is rarer than its headword, so that 물 is "water" before a form of 물다. */
const CONJUGATION_RANK_FACTOR = 5;
const MAX_COMPOUND_LENGTH = 4;
const NOMINAL_KINDS: readonly StemKind[] = ['noun', 'number', 'counter'];
const UNINFLECTED_KINDS: readonly StemKind[] = [...NOMINAL_KINDS, 'adverb', 'invariable'];
/** Verbs that attach to a noun: 공부하다, 사랑받다. */
const LIGHT_VERBS = new Set('하다 되다 시키다 받다 당하다 드리다 있다 없다 같다 나다'.split(' '));
/** Short words that are often printed without the following space. */
const PROCLITICS = new Set('안 못 잘 더 이 그 저 내 제 몇 첫 새 큰'.split(' '));

/** Returns the stems with which `word` starts, the longest first. */
async function findStems(word: string, assets: AssetReader): Promise<Stem[]> {
  const records = (await assets.readRecord(KOREAN_STEMS, word.charAt(0))) ?? [];
  return records
    .filter((record) => word.startsWith(record[0]))
    .map(([text, kind, rank, ...reference]) => ({ text, kind, rank, reference }))
    .sort((first, second) => second.text.length - first.text.length || first.rank - second.rank);
}

function isConjugated({ kind }: Stem): boolean {
  return !UNINFLECTED_KINDS.includes(kind);
}

/** Returns the stems that, with a valid ending, make up all of `word`, the likeliest first. */
function selectCompleteStems(word: string, stems: readonly Stem[]): Stem[] {
  const getScore = (stem: Stem): number =>
    stem.rank *
    ENDING_RANK_FACTOR ** Math.min(word.length - stem.text.length, isConjugated(stem) ? 1 : 2) *
    (isConjugated(stem) ? CONJUGATION_RANK_FACTOR : 1);
  return stems
    .filter(({ text, kind }) => isValidEnding(kind, word.slice(text.length)))
    .sort((first, second) => getScore(first) - getScore(second));
}

/** Single syllables combine by chance, so they need a grammatical reason to form a compound. */
function canCombine(first: Stem, second: Stem): boolean {
  if (first.kind === 'infinitive') return isConjugated(second);
  if (first.kind === 'number') return second.kind === 'number' || second.kind === 'counter';
  if (PROCLITICS.has(first.text))
    return second.text.length > 1 || isConjugated(second) || second.kind === 'counter';
  if (isConjugated(first)) return false;
  if (LIGHT_VERBS.has(second.reference[0])) return first.kind !== 'invariable';
  return (
    first.kind === 'noun' &&
    second.kind === 'noun' &&
    Math.min(first.text.length, second.text.length) > 1
  );
}

/** Returns the parts of `word`, as a compound of at most `maxLength` that can follow `previous`. */
async function splitCompound(
  word: string,
  assets: AssetReader,
  maxLength: number,
  previous?: Stem,
): Promise<Stem[]> {
  const stems = (await findStems(word, assets)).filter(
    (stem) => !previous || canCombine(previous, stem),
  );
  const [lastStem] = selectCompleteStems(word, stems);
  if (lastStem) return [lastStem];
  if (maxLength === 1) return [];
  for (const stem of stems.filter(({ text }) => text.length < word.length)) {
    const parts = await splitCompound(word.slice(stem.text.length), assets, maxLength - 1, stem);
    if (parts.length > 0) return [stem, ...parts];
  }
  return [];
}

/**
 * Returns the headwords of which `word` can be a form, the likeliest first. If there are none,
 * returns the parts of `word` as a compound: 먹어봤어요 is 먹다 and 보다.
 */
export async function analyzeKoreanWord(
  word: string,
  assets: AssetReader,
): Promise<HeadwordReference[]> {
  const completeStems = selectCompleteStems(word, await findStems(word, assets));
  const stems =
    completeStems.length > 0
      ? completeStems
      : await splitCompound(word, assets, MAX_COMPOUND_LENGTH);
  return stems.map(({ reference }) => reference);
}
