import type { PartOfSpeech } from '../dictionary/types';
import type { MissedWord } from '../sessions/session';

const MAXIMUM_DRILL_LENGTH = 5;
const CONTENT_PARTS_OF_SPEECH: readonly PartOfSpeech[] = ['noun', 'verb', 'adjective', 'adverb'];

export interface DrillCandidate {
  missedWord: MissedWord;
  /** Undefined if the dictionary lacks the word. */
  partOfSpeech: PartOfSpeech | undefined;
}

/** Unknown words come last: most are names, which a recogniser rarely writes as printed. */
function getRank({ partOfSpeech }: DrillCandidate): number {
  if (partOfSpeech === undefined) return 2;
  return CONTENT_PARTS_OF_SPEECH.includes(partOfSpeech) ? 0 : 1;
}

/** Returns the words of one drill: content words first, and otherwise in their given order. */
export function selectDrillWords(candidates: readonly DrillCandidate[]): MissedWord[] {
  return [0, 1, 2]
    .flatMap((rank) => candidates.filter((candidate) => getRank(candidate) === rank))
    .slice(0, MAXIMUM_DRILL_LENGTH)
    .map((candidate) => candidate.missedWord);
}
