import { findTokenRanges } from '../../text/findTokenRanges';
import { getCommonPrefixLength } from '../../text/getCommonPrefixLength';
import type { Language } from '../../text/language';
import { normalizeToken } from '../../text/normalizeToken';
import type { Aligner, Alignment } from '../alignment/createAligner';
import type { Hypothesis } from '../types';
import {
  createNextSegment,
  FIRST_SEGMENT,
  hasIgnoredWords,
  reviseSegment,
  scoreSegment,
  type Segment,
} from './segment';

interface SegmentTracker {
  addHypothesis: (hypothesis: Hypothesis, isIgnored: boolean) => void;
  endSegment: () => void;
  getAlignment: () => Alignment;
}

interface TrackerState {
  segment: Segment;
  /** The outcome of an ambiguous partial result, which is applied only if it becomes final. */
  deferredSegment?: Segment;
}

function isWordPrefix(prefix: string, text: string, language: Language): boolean {
  const joinWords = (source: string): string =>
    findTokenRanges(source, language)
      .map(({ charStart, charEnd }) => `${normalizeToken(source.slice(charStart, charEnd))} `)
      .join('');
  return joinWords(text).startsWith(joinWords(prefix));
}

/**
 * Joins hypotheses into one transcript. Recognisers do not always say whether a hypothesis revises
 * the last one or follows it, so in doubt both are aligned and the better alignment is kept.
 */
export function createSegmentTracker(alignTranscript: Aligner, language: Language): SegmentTracker {
  let state: TrackerState = { segment: FIRST_SEGMENT };
  let lastHypothesis: Hypothesis | null = null;

  /** A final result normally ends its segment, but a cumulative recogniser repeats it. */
  function followFinalResult(transcript: string, isIgnored: boolean): TrackerState {
    const { segment } = state;
    const restarted = reviseSegment(
      alignTranscript,
      createNextSegment(segment),
      transcript,
      isIgnored,
    );
    if (!transcript.startsWith(segment.transcript)) return { segment: restarted };
    const revised = reviseSegment(alignTranscript, segment, transcript, isIgnored);
    return { segment: scoreSegment(revised) > scoreSegment(restarted) ? revised : restarted };
  }

  /** A partial result is normally revised, but iOS can start a new transcript after a pause. */
  function followPartialResult(transcript: string, isIgnored: boolean): TrackerState {
    const { segment, deferredSegment } = state;
    const halfLength = segment.transcript.length / 2;
    const isMuchShorter = transcript.length <= halfLength;
    const isSimilar = getCommonPrefixLength(segment.transcript, transcript) >= halfLength;
    const revised = reviseSegment(alignTranscript, segment, transcript, isIgnored);
    // A restart would score the ignored words, so with those only a much shorter text is one.
    const canBeRestart =
      isMuchShorter || deferredSegment || !(isSimilar || hasIgnoredWords(segment));
    if (!canBeRestart) return { segment: revised };

    const restarted = reviseSegment(
      alignTranscript,
      createNextSegment(segment),
      transcript,
      isIgnored,
    );
    const advantage = scoreSegment(restarted) - scoreSegment(revised);
    const isRestart = advantage > 0 || (advantage === 0 && isMuchShorter);
    // The first words of the old transcript fit both explanations, until a second result agrees.
    if (isMuchShorter && !isIgnored && isWordPrefix(transcript, segment.transcript, language)) {
      if (!isRestart) return { segment, deferredSegment: segment };
      if (!deferredSegment) return { segment, deferredSegment: restarted };
    }
    return { segment: isRestart ? restarted : revised };
  }

  function addHypothesis(
    { transcript: rawTranscript, isFinal }: Hypothesis,
    isIgnored: boolean,
  ): void {
    const transcript = rawTranscript.trim();
    const wasFinal = lastHypothesis?.isFinal ?? false;
    const isRepeated = transcript === lastHypothesis?.transcript && (isFinal || !wasFinal);
    if (transcript !== '' && !isRepeated) {
      state = (wasFinal ? followFinalResult : followPartialResult)(transcript, isIgnored);
      lastHypothesis = { transcript, isFinal };
    } else if (lastHypothesis && isFinal && !wasFinal) {
      state = { segment: state.deferredSegment ?? state.segment };
      lastHypothesis = { transcript: lastHypothesis.transcript, isFinal };
    }
  }

  function endSegment(): void {
    state = { segment: createNextSegment(state.segment) };
    lastHypothesis = null;
  }

  return { addHypothesis, endSegment, getAlignment: () => state.segment.alignment };
}
