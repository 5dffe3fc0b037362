import type { PartOfSpeech } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import type { WordNetSense } from './readWordNet';

const ANIMAL_LEXICAL_FILE = 5;
/** Artefacts, the body, food, natural objects and plants. */
const CONCRETE_LEXICAL_FILES = [6, 8, 13, 17, 20];
/** Set by reading the results for common words. */
const WEIGHTS = {
  tagCount: 1.6,
  senseNumber: -0.35,
  synonymIndex: -0.5,
  usageDomain: -2,
  specialist: -0.8,
  circular: -1.5,
  concrete: 0.7,
  familiarAnimal: 2,
};
const MAX_SYNONYM_INDEX = 3;
/** A sense that scores this far below the best of its part of speech is too obscure to show. */
const MAX_SCORE_GAP = 3.5;
/** WordNet's corpus has more tags for verbs than for other words. */
const VERB_TAG_FACTOR = 0.7;
const TIE_ORDER: readonly PartOfSpeech[] = ['noun', 'adjective', 'verb', 'adverb'];

/** "The fur of the beaver" depends on another sense of beaver. */
function isCircular({ headword, partOfSpeech, definition }: WordNetSense): boolean {
  return partOfSpeech === 'noun' && definition.split(/\W+/).includes(headword);
}

function scoreSense(sense: WordNetSense): number {
  return (
    WEIGHTS.tagCount * Math.log2(1 + sense.tagCount) +
    WEIGHTS.senseNumber * sense.senseNumber +
    WEIGHTS.synonymIndex * Math.min(sense.synonymIndex, MAX_SYNONYM_INDEX) +
    WEIGHTS.usageDomain * Number(sense.hasUsageDomain) +
    WEIGHTS.specialist * Number(sense.isSpecialist) +
    WEIGHTS.circular * Number(isCircular(sense)) +
    WEIGHTS.concrete *
      Number(sense.partOfSpeech === 'name' || CONCRETE_LEXICAL_FILES.includes(sense.lexicalFile)) +
    WEIGHTS.familiarAnimal * Number(sense.lexicalFile === ANIMAL_LEXICAL_FILE && sense.hasHyponyms)
  );
}

function rankGroup(senses: readonly WordNetSense[]): WordNetSense[] {
  const minScore = Math.max(...senses.map(scoreSense)) - MAX_SCORE_GAP;
  return senses
    .filter((sense) => scoreSense(sense) >= minScore)
    .sort((first, second) => scoreSense(second) - scoreSense(first));
}

/** Rounds down, so that one tagged use does not put a verb before its noun. */
function countUses(senses: readonly WordNetSense[]): number {
  return Math.floor(
    senses.reduce(
      (sum, { tagCount, partOfSpeech }) =>
        sum + tagCount * (partOfSpeech === 'verb' ? VERB_TAG_FACTOR : 1),
      0,
    ),
  );
}

/**
 * Orders the senses of one word, the likeliest first, and drops the obscure ones. WordNet's own
 * order is arbitrary where its corpus has few examples: "screw" starts with a prison guard.
 */
export function rankWordNetSenses(senses: readonly WordNetSense[]): WordNetSense[] {
  // WordNet numbers a word's names among its nouns.
  const groups = groupValues<PartOfSpeech, WordNetSense>(
    senses.map((sense) => [sense.partOfSpeech === 'name' ? 'noun' : sense.partOfSpeech, sense]),
  );
  return TIE_ORDER.map((partOfSpeech) => groups.get(partOfSpeech) ?? [])
    .sort((first, second) => countUses(second) - countUses(first))
    .flatMap(rankGroup);
}
