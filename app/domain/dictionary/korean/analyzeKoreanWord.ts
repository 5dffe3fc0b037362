import type { HeadwordReference } from '../formTables';
import type { AssetReader } from '../LanguageDictionary';
import { KOREAN_STEMS } from './koreanTables';
import { isConjugated, rankStems, type Stem } from './rankStems';

const MAX_COMPOUND_LENGTH = 4;
/** Words that attach to a noun: 공부하다, 사랑받다, 소리없이. */
const ENCLITICS = new Set(
  '하다 되다 시키다 받다 당하다 드리다 있다 없다 같다 나다 없이 전 후 속 동안'.split(' '),
);
/** Words that attach to a modifying verb form: 읽을만하다, 본적이. */
const DEPENDENT_WORDS = new Set('만하다 듯하다 뻔하다 척하다 적 줄'.split(' '));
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

/** Single syllables combine by chance, so they need a grammatical reason to form a compound. */
function canCombine(first: Stem, second: Stem): boolean {
  const [secondHeadword] = second.reference;
  if (first.kind === 'infinitive') return isConjugated(second);
  if (isConjugated(first)) {
    return ['adnominal', 'prospective'].includes(first.kind) && DEPENDENT_WORDS.has(secondHeadword);
  }
  if (first.kind === 'number') return second.kind === 'number' || second.kind === 'counter';
  if (PROCLITICS.has(first.text)) return second.text.length > 1 || second.kind !== 'noun';
  if (ENCLITICS.has(secondHeadword)) return first.kind !== 'invariable';
  return [first, second].every(({ kind, text }) => kind === 'noun' && text.length > 1);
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
  const [lastStem] = rankStems(word, stems);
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
  const completeStems = rankStems(word, await findStems(word, assets));
  const stems =
    completeStems.length > 0
      ? completeStems
      : await splitCompound(word, assets, MAX_COMPOUND_LENGTH);
  return stems.map(({ reference }) => reference);
}
