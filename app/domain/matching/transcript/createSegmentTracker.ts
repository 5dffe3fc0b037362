import { findTokenRanges } from '../../text/findTokenRanges';
import type { Language } from '../../text/language';
import { normalizeToken } from '../../text/normalizeToken';
import type { TokenRange } from '../../text/types';
import { EMPTY_ALIGNMENT, type Aligner, type Alignment } from '../alignment/createAligner';
import type { Hypothesis } from '../types';
import { getCommonPrefixLength } from './getCommonPrefixLength';

const DISCONTINUITY_PENALTY = 0.5;

/** The recogniser's current utterance, and the alignment of the whole session up to its end. */
interface Segment {
  /** The transcripts of the earlier segments. */
  precedingText: string;
  precedingTokenCount: number;
  transcript: string;
  ignoredRanges: readonly TokenRange[];
  alignment: Alignment;
}

export interface SegmentTracker {
  addHypothesis: (hypothesis: Hypothesis, isIgnored: boolean) => void;
  endSegment: () => void;
  getAlignment: () => Alignment;
}

function createNextSegment({ alignment, ignoredRanges }: Segment): Segment {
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

/** Rates how well the segment's own words follow the passage. */
function scoreSegment({ alignment, precedingTokenCount }: Segment): number {
  let score = 0;
  for (let node = alignment.lastNode; node.previous; node = node.previous) {
    if ((alignment.transcript.tokens[node.heardStart]?.rawIndex ?? 0) < precedingTokenCount) break;
    score += node.heardEnd - node.heardStart;
    if (node.tokenStart !== node.previous.tokenEnd) score -= DISCONTINUITY_PENALTY;
  }
  return score;
}

/**
 * Joins hypotheses into one transcript. Recognisers do not always say whether a hypothesis revises
 * the last one or follows it, so in doubt both are aligned and the better alignment is kept.
 */
export function createSegmentTracker(align: Aligner, language: Language): SegmentTracker {
  let segment: Segment = {
    precedingText: '',
    precedingTokenCount: 0,
    transcript: '',
    ignoredRanges: [],
    alignment: EMPTY_ALIGNMENT,
  };
  let lastHypothesis: Hypothesis | null = null;
  let wasDeferred = false;

  function getWords(text: string): string {
    return findTokenRanges(text, language)
      .map(({ charStart, charEnd }) => `${normalizeToken(text.slice(charStart, charEnd))} `)
      .join('');
  }

  function reviseSegment(base: Segment, transcript: string, isIgnored: boolean): Segment {
    const text = base.precedingText + transcript;
    let { ignoredRanges } = base;
    if (isIgnored) {
      const tokenStart = base.alignment.transcript.rawTokenCount;
      const tokenEnd = align(base.alignment, text, ignoredRanges).transcript.rawTokenCount;
      if (tokenEnd > tokenStart) ignoredRanges = [...ignoredRanges, { tokenStart, tokenEnd }];
    }
    const alignment = align(base.alignment, text, ignoredRanges);
    return { ...base, transcript, ignoredRanges, alignment };
  }

  /** A final result normally ends its segment, but a cumulative recogniser repeats it. */
  function followFinalResult(transcript: string, isIgnored: boolean): Segment {
    const restarted = reviseSegment(createNextSegment(segment), transcript, isIgnored);
    if (!transcript.startsWith(segment.transcript)) return restarted;
    const revised = reviseSegment(segment, transcript, isIgnored);
    return scoreSegment(revised) > scoreSegment(restarted) ? revised : restarted;
  }

  /** Returns null if only the next hypothesis can tell a revision from a restart. */
  function followPartialResult(transcript: string, isIgnored: boolean): Segment | null {
    const previousLength = segment.transcript.length;
    const isShort = transcript.length * 2 <= previousLength;
    const isSimilar = getCommonPrefixLength(segment.transcript, transcript) * 2 >= previousLength;
    const hasIgnoredWords =
      (segment.ignoredRanges.at(-1)?.tokenEnd ?? 0) > segment.precedingTokenCount;
    const revised = reviseSegment(segment, transcript, isIgnored);
    if (!isShort && !wasDeferred && (isSimilar || hasIgnoredWords)) return revised;

    const restarted = reviseSegment(createNextSegment(segment), transcript, isIgnored);
    const restartAdvantage = scoreSegment(restarted) - scoreSegment(revised);
    const isPrefix = getWords(segment.transcript).startsWith(getWords(transcript));
    if (isShort && isPrefix && !isIgnored && (!wasDeferred || restartAdvantage < 0)) return null;
    return restartAdvantage > 0 || (restartAdvantage === 0 && isShort) ? restarted : revised;
  }

  function addHypothesis(hypothesis: Hypothesis, isIgnored: boolean): void {
    const transcript = hypothesis.transcript.trim();
    const wasFinal = lastHypothesis?.isFinal ?? false;
    const isRepeated =
      transcript === lastHypothesis?.transcript && (hypothesis.isFinal || !wasFinal);
    if (transcript === '' || isRepeated) {
      if (lastHypothesis && hypothesis.isFinal) lastHypothesis.isFinal = true;
      return;
    }
    const next = (wasFinal ? followFinalResult : followPartialResult)(transcript, isIgnored);
    segment = next ?? segment;
    wasDeferred = next === null;
    lastHypothesis = { transcript, isFinal: hypothesis.isFinal };
  }

  function endSegment(): void {
    segment = createNextSegment(segment);
    lastHypothesis = null;
    wasDeferred = false;
  }

  return { addHypothesis, endSegment, getAlignment: () => segment.alignment };
}
