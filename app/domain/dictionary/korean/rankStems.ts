import type { HeadwordReference } from '../formTables';
import { decomposeSyllable } from './hangul';
import { isValidEnding } from './koreanEndings';
import type { StemKind } from './koreanTables';

export interface Stem {
  text: string;
  kind: StemKind;
  rank: number;
  reference: HeadwordReference;
}

const UNINFLECTED_KINDS: readonly StemKind[] = [
  'noun',
  'number',
  'counter',
  'adverb',
  'invariable',
];
/** Particles and the copula have one form after a vowel and another after a consonant. */
const AFTER_VOWEL_PATTERN =
  /^(?:[가는를와랑나든야라며면고다지죠니예였군구거던래냐잖겠세]|대(?!로))/;
const AFTER_CONSONANT_PATTERN = /^(?:[은을과으아]|이$)/;
/** The copula without its 이 looks like a verb ending, which is far likelier: 차고, 나면. */
const VERB_LIKE_ENDING_PATTERN = /^[고며면다지죠네니던라야요거군구]/;
/** A noun with its object particle is far commoner than the verb form that it spells: 물을. */
const OBJECT_PARTICLE_PATTERN = /^[을를]$/;

/** Factors that multiply a stem's rank. They were set by reading the results for common words. */
const RANK_FACTORS = {
  objectParticle: 5,
  particleSyllable: 12,
  verbLikeEnding: 20,
  conjugation: 6,
  conjugationSyllable: 6,
  nominalization: 200,
};

export function isConjugated({ kind }: Stem): boolean {
  return !UNINFLECTED_KINDS.includes(kind);
}

function isCompleteWord(stem: Stem, ending: string): boolean {
  if (!isValidEnding(stem.kind, ending)) return false;
  if (isConjugated(stem)) return true;
  const isOpen = decomposeSyllable(stem.text.slice(-1)).coda === '';
  return !(isOpen ? AFTER_CONSONANT_PATTERN : AFTER_VOWEL_PATTERN).test(ending);
}

function getScore(stem: Stem, ending: string): number {
  if (stem.kind === 'nominal')
    return stem.rank * RANK_FACTORS.nominalization * RANK_FACTORS.particleSyllable ** ending.length;
  if (isConjugated(stem)) {
    return stem.rank * RANK_FACTORS.conjugation * RANK_FACTORS.conjugationSyllable ** ending.length;
  }
  if (OBJECT_PARTICLE_PATTERN.test(ending)) return stem.rank * RANK_FACTORS.objectParticle;
  const copulaFactor = VERB_LIKE_ENDING_PATTERN.test(ending) ? RANK_FACTORS.verbLikeEnding : 1;
  return stem.rank * RANK_FACTORS.particleSyllable ** ending.length * copulaFactor;
}

/** Returns the `stems` that, with a valid ending, make up all of `word`, the likeliest first. */
export function rankStems(word: string, stems: readonly Stem[]): Stem[] {
  const getEnding = ({ text }: Stem): string => word.slice(text.length);
  const completeStems = stems.filter((stem) => isCompleteWord(stem, getEnding(stem)));
  const maxLength = Math.max(...completeStems.map(({ text }) => text.length));
  // A noun with several particles ranks below a longer stem: 지나가요 is not 지 + 나 + 가 + 요.
  const isPlausible = (stem: Stem): boolean =>
    isConjugated(stem) || stem.text.length === maxLength || getEnding(stem).length === 1;
  return completeStems
    .filter(isPlausible)
    .sort(
      (first, second) => getScore(first, getEnding(first)) - getScore(second, getEnding(second)),
    );
}
