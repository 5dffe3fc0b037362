import { getTokens } from '../../text/ranges';
import type { TokenRange } from '../../text/types';
import { createKeyedText } from '../keys/createKeyedText';
import { createKeyFunctions } from '../keys/createKeyFunctions';
import type { MatchKey, TextToken } from '../keys/types';
import { LANGUAGE_RULES } from '../rules/languageRules';
import {
  EMPTY_TRANSCRIPT,
  tokenizeTranscript,
  type Transcript,
} from '../transcript/tokenizeTranscript';
import type { MatcherOptions } from '../types';
import { alignTokens, ROOT_NODE } from './alignTokens';
import { createIndexedPassage } from './createIndexedPassage';
import type { AlignmentNode, Match } from './types';

/** Token indexes are relative to the start of the matcher's range. */
export interface Alignment {
  transcript: Transcript;
  lastNode: AlignmentNode;
  /** The matches in the part of the transcript that was realigned. */
  newMatches: readonly Match[];
}

/** Returns the alignment of the transcript `text`, and leaves `previous` unchanged. */
export type Aligner = (
  previous: Alignment,
  text: string,
  ignoredRanges: readonly TokenRange[],
) => Alignment;

export const EMPTY_ALIGNMENT: Alignment = {
  transcript: EMPTY_TRANSCRIPT,
  lastNode: ROOT_NODE,
  newMatches: [],
};

export function createAligner({ passage, range, pronunciations }: MatcherOptions): Aligner {
  const rules = LANGUAGE_RULES[passage.language];
  const { computePassageKeys, computeHeardKeys } = createKeyFunctions(
    passage,
    rules,
    pronunciations,
  );
  const tokens = getTokens(passage, range);
  const indexedPassage = createIndexedPassage(passage.text, tokens, computePassageKeys, rules);
  const heardKeyCache = new WeakMap<TextToken, readonly MatchKey[]>();

  return (previous, text, ignoredRanges) => {
    const { transcript, unchangedCount } = tokenizeTranscript(
      previous.transcript,
      text,
      passage.language,
      ignoredRanges,
    );
    const heard = createKeyedText(text, transcript.tokens, computeHeardKeys, heardKeyCache);
    const texts = { passage: indexedPassage, heard };
    return { transcript, ...alignTokens(texts, previous.lastNode, unchangedCount) };
  };
}
