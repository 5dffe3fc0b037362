import { getDisplayWidth } from './getDisplayWidth';
import {
  CLAUSE_END_PATTERN,
  ITEM_START_PATTERN,
  QUOTATION_START_PATTERN,
  SENTENCE_END_PATTERN,
} from './lineFeatures';

/** Lower case, or punctuation that no author puts at the start of a line. */
const CONTINUATION_PATTERN = /^(?:—?\p{Ll}|[»”」』）)!?:;,。、，！？：；])/u;
/** What wrapping moves to the next line as a whole: a word or a character, with its punctuation. */
const FIRST_UNIT_PATTERN =
  /^[«「『“（]? ?(?:[\u3041-\u9fff][。、，！？：；」』”）]*|[!-\u2fff\uac00-\ud7af]+(?: [!?:;»])*)?/;

/** What the text on both sides says about one line break. */
export interface LineBreak {
  /** The width that the line would have with the next line's first word. */
  extendedWidth: number;
  /** Whether a sentence continues across the break. */
  isOpen: boolean;
  isPunctuated: boolean;
  isBeforeContinuation: boolean;
  /** Whether a list item or a turn of a dialogue follows. */
  isBeforeItem: boolean;
}

function describeBreak(line: string, nextLine: string, hasSeveralItems: boolean): LineBreak {
  const endsSentence = SENTENCE_END_PATTERN.test(line);
  const isComplete = endsSentence || /[:：]$/.test(line);
  // Wrapping can move one dash or "she said:" to the start of a line by chance.
  const isBeforeItem =
    (endsSentence && QUOTATION_START_PATTERN.test(nextLine)) ||
    ((isComplete || hasSeveralItems) && isItem(nextLine));
  const isBeforeContinuation = !isBeforeItem && CONTINUATION_PATTERN.test(nextLine);
  return {
    extendedWidth:
      getDisplayWidth(line) + 1 + getDisplayWidth(FIRST_UNIT_PATTERN.exec(nextLine)?.[0] ?? ''),
    isOpen: !isBeforeItem && (!isComplete || isBeforeContinuation),
    isPunctuated: CLAUSE_END_PATTERN.test(line.slice(-2)),
    isBeforeContinuation,
    isBeforeItem,
  };
}

/** A dash before lower case is a Spanish reporting clause: "—¿Vienes? —preguntó". */
function isItem(line: string): boolean {
  return ITEM_START_PATTERN.test(line) && !/^—\p{Ll}/u.test(line);
}

/** Returns the break that follows each of `lines` but the last. */
export function findLineBreaks(lines: readonly string[]): LineBreak[] {
  const hasSeveralItems = lines.filter(isItem).length > 1;
  return lines
    .slice(1)
    .map((nextLine, index) => describeBreak(lines[index] ?? '', nextLine, hasSeveralItems));
}
