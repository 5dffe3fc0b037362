import type { RubyAnnotation } from '../../../domain/dictionary/types';
import { findRangeFrom, getTokens, hasOverlap } from '../../../domain/text/ranges';
import type { Token, TokenizedText } from '../../../domain/text/types';
import type { SentenceRun } from './getDisplayBlocks';

/** The end of the text between two tokens that belongs to the second: an opening mark. */
const OPENING_PATTERN = /(?:«\s?|[\p{Ps}\p{Pi}¿¡])+$|(?<=\s)(?:«\s)?\S+$/u;

/** Japanese typesetting never starts a line with a small kana or a length mark. */
const NON_STARTER_PATTERN = /^[ぁぃぅぇぉっゃゅょァィゥェォッャュョー]$/;

/** Tokens and their punctuation, which a line break never separates. */
export interface Cluster {
  tokens: Token[];
  annotation: RubyAnnotation | undefined;
  prefix: string;
  suffix: string;
  hasTrailingSpace: boolean;
}

/** Returns the offset at which the punctuation that opens `token` starts. */
function getPrefixStart(
  { text, tokens }: TokenizedText,
  { sentence }: SentenceRun,
  token: Token,
): number {
  if (token.index === sentence.tokenStart) return sentence.charStart;
  const gap = text.slice(tokens[token.index - 1]?.charEnd, token.charStart);
  return token.charStart - (OPENING_PATTERN.exec(gap)?.[0].length ?? 0);
}

/** A cluster is one token, one Japanese syllable, or the tokens below one annotation. */
export function getClusters(
  passage: TokenizedText,
  run: SentenceRun,
  annotations: readonly RubyAnnotation[],
): Cluster[] {
  const { text } = passage;
  const clusters: Cluster[] = [];
  for (const token of getTokens(passage, run)) {
    const nextToken =
      token.index + 1 < run.sentence.tokenEnd ? passage.tokens[token.index + 1] : undefined;
    const suffixEnd = nextToken ? getPrefixStart(passage, run, nextToken) : run.sentence.charEnd;
    const ending = {
      suffix: text.slice(token.charEnd, suffixEnd).trimEnd(),
      hasTrailingSpace: /\s/.test(text.charAt(nextToken ? suffixEnd - 1 : suffixEnd)),
    };
    const candidate = findRangeFrom(annotations, token.charStart);
    const annotation = candidate && hasOverlap(candidate, token) ? candidate : undefined;

    const previous = clusters.at(-1);
    const isJoined =
      annotation !== undefined || (previous?.suffix === '' && NON_STARTER_PATTERN.test(token.text));
    if (previous && isJoined && previous.annotation === annotation) {
      Object.assign(previous, ending).tokens.push(token);
    } else {
      const prefix = text.slice(getPrefixStart(passage, run, token), token.charStart);
      clusters.push({ tokens: [token], annotation, prefix, ...ending });
    }
  }
  return clusters;
}
