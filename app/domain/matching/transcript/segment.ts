import type { TokenRange } from '../../text/types';
import { EMPTY_ALIGNMENT, type Aligner, type Alignment } from '../alignment/createAligner';

const DISCONTINUITY_PENALTY = 0.5;

/** The recogniser's current utterance, and the alignment of the whole session up to its end. */
export interface Segment {
  /** The transcripts of the earlier segments. */
  precedingText: string;
  precedingTokenCount: number;
  transcript: string;
  /** The ranges of transcript tokens that were heard while the model voice was audible. */
  ignoredRanges: readonly TokenRange[];
  alignment: Alignment;
}

export const FIRST_SEGMENT: Segment = {
  precedingText: '',
  precedingTokenCount: 0,
  transcript: '',
  ignoredRanges: [],
  alignment: EMPTY_ALIGNMENT,
};

export function createNextSegment({ alignment, ignoredRanges }: Segment): Segment {
  const { text, rawTokenCount } = alignment.transcript;
  return {
    precedingText: `${text}\n`,
    precedingTokenCount: rawTokenCount,
    transcript: '',
    ignoredRanges: ignoredRanges.map(({ tokenStart, tokenEnd }) => ({
      tokenStart,
      tokenEnd: Math.min(tokenEnd, rawTokenCount),
    })),
    alignment,
  };
}

/** Replaces the transcript of `segment`. If `isIgnored`, the words that this adds never score. */
export function reviseSegment(
  alignTranscript: Aligner,
  segment: Segment,
  transcript: string,
  isIgnored: boolean,
): Segment {
  const text = segment.precedingText + transcript;
  let { ignoredRanges } = segment;
  if (isIgnored) {
    const tokenStart = segment.alignment.transcript.rawTokenCount;
    const extendedAlignment = alignTranscript(segment.alignment, text, ignoredRanges);
    const tokenEnd = extendedAlignment.transcript.rawTokenCount;
    if (tokenEnd > tokenStart) ignoredRanges = [...ignoredRanges, { tokenStart, tokenEnd }];
  }
  const alignment = alignTranscript(segment.alignment, text, ignoredRanges);
  return { ...segment, transcript, ignoredRanges, alignment };
}

export function hasIgnoredWords({ ignoredRanges, precedingTokenCount }: Segment): boolean {
  return (ignoredRanges.at(-1)?.tokenEnd ?? 0) > precedingTokenCount;
}

/** Rates how well the segment's own words follow the passage. */
export function scoreSegment({ alignment, precedingTokenCount }: Segment): number {
  let score = 0;
  for (let node = alignment.lastNode; node.previous; node = node.previous) {
    if ((alignment.transcript.tokens[node.heardStart]?.rawIndex ?? 0) < precedingTokenCount) break;
    score += node.heardEnd - node.heardStart;
    if (node.tokenStart !== node.previous.tokenEnd) score -= DISCONTINUITY_PENALTY;
  }
  return score;
}
