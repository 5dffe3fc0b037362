import type { Sentence, TokenizedText, TokenRange } from '../../../domain/text/types';

/** Bounds the views in one list item, so that a long paragraph is virtualised too. */
const MAXIMUM_BLOCK_TOKENS = 140;

/** A sentence, or a part of one that is longer than a block. */
export interface SentenceRun extends TokenRange {
  sentence: Sentence;
}

/** Runs that flow together from the start of a line. */
export interface DisplayBlock extends TokenRange {
  runs: SentenceRun[];
  startsParagraph: boolean;
}

function getRuns(sentence: Sentence): SentenceRun[] {
  const runs: SentenceRun[] = [];
  for (let start = sentence.tokenStart; start < sentence.tokenEnd; start += MAXIMUM_BLOCK_TOKENS) {
    runs.push({
      sentence,
      tokenStart: start,
      tokenEnd: Math.min(sentence.tokenEnd, start + MAXIMUM_BLOCK_TOKENS),
    });
  }
  return runs;
}

export function getDisplayBlocks({ text, sentences }: TokenizedText): DisplayBlock[] {
  const blocks: DisplayBlock[] = [];
  let previousCharEnd = 0;
  for (const run of sentences.flatMap(getRuns)) {
    const gap = text.slice(previousCharEnd, run.sentence.charStart);
    const block = blocks.at(-1);
    if (block && !gap.includes('\n') && run.tokenEnd - block.tokenStart <= MAXIMUM_BLOCK_TOKENS) {
      block.runs.push(run);
      block.tokenEnd = run.tokenEnd;
    } else {
      const startsParagraph = block !== undefined && gap.includes('\n\n');
      blocks.push({
        runs: [run],
        tokenStart: run.tokenStart,
        tokenEnd: run.tokenEnd,
        startsParagraph,
      });
    }
    previousCharEnd = run.sentence.charEnd;
  }
  return blocks;
}
