import type { CharRange } from './types';

const MAXIMUM_OPENING_LENGTH = 4;
const OPENING_PUNCTUATION_PATTERN = /[\p{Ps}\p{Pi}¿¡]*$/u;
const CLOSING_PUNCTUATION_PATTERN = /^(?:\s?[\p{Pe}\p{Pf}.,;:!?…]|["'。、，！？])*/u;

/** Extends a range of tokens over the punctuation that opens and closes it. */
export function includePunctuation(text: string, { charStart, charEnd }: CharRange): CharRange {
  const opening = OPENING_PUNCTUATION_PATTERN.exec(
    text.slice(Math.max(0, charStart - MAXIMUM_OPENING_LENGTH), charStart),
  );
  const closing = CLOSING_PUNCTUATION_PATTERN.exec(text.slice(charEnd));
  return {
    charStart: charStart - (opening?.[0].length ?? 0),
    charEnd: charEnd + (closing?.[0].length ?? 0),
  };
}
