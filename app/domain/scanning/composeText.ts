import { findSentenceEnds } from '../text/findSentenceEnds';
import type { Language } from '../text/language';
import { ITEM_START_PATTERN } from '../text/lineFeatures';
import { concatenateTexts } from './concatenateTexts';
import { joinLines } from './joinLines';
import { startsInLowerCase } from './startsInLowerCase';
import type { BlockLine, PositionedText, TextBlock } from './types';

const PARAGRAPH_SEPARATOR: PositionedText = { text: '\n\n', wordBoxes: [] };

/** Returns whether `text` ends with a title such as "Mr.", whose full stop ends no sentence. */
function endsWithTitle(text: string, language: Language): boolean {
  const title = /\b[A-Z][a-z]{1,3}\.$/.exec(text.slice(-6))?.[0];
  return title !== undefined && findSentenceEnds(`${title} Name`, language).length === 1;
}

/** Returns whether the last sentence of `block` continues in `nextBlock`. */
function isContinued(block: TextBlock, nextBlock: TextBlock, language: Language): boolean {
  if (block.isHeading || nextBlock.isHeading) return false;
  if (endsWithTitle(block.text, language)) return true;
  if (startsInLowerCase(nextBlock.text)) return !block.text.endsWith('.');
  return block.lines.at(-1)?.isWrapped === true && !ITEM_START_PATTERN.test(nextBlock.text);
}

function groupParagraphs(blocks: readonly TextBlock[], language: Language): BlockLine[][] {
  const paragraphs: BlockLine[][] = [];
  let lines: BlockLine[] = [];
  blocks.forEach((block, index) => {
    const nextBlock = blocks[index + 1];
    const isWrapped = nextBlock !== undefined && isContinued(block, nextBlock, language);
    const lastLine = block.lines.at(-1);
    lines.push(...block.lines.map((line) => (line === lastLine ? { ...line, isWrapped } : line)));
    if (isWrapped) return;
    paragraphs.push(lines);
    lines = [];
  });
  return paragraphs;
}

/**
 * Returns the passage that `blocks` form, with one word box for each token, or two if the token is
 * split over lines. A sentence continues across columns, pages and blocks that were left out.
 */
export function composeText(blocks: readonly TextBlock[], language: Language): PositionedText {
  const paragraphs = groupParagraphs(blocks, language).map((lines) => joinLines(lines, language));
  return concatenateTexts(paragraphs.flatMap((text) => [PARAGRAPH_SEPARATOR, text]).slice(1));
}
