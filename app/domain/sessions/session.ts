import type { LocalDate } from '../progress/localDate';
import type { Accent, Language } from '../text/language';
import type { CharRange, TokenRange } from '../text/types';

export const WORD_STATUSES = ['pending', 'correct', 'missed'] as const;
export type WordStatus = (typeof WORD_STATUSES)[number];

/** The part of a passage that a session covers. `sentenceIndex` is set in the Photo Overlay. */
export interface ReadingTarget extends TokenRange {
  sentenceIndex: number | null;
}

/** What is known when a session starts. Times are epoch milliseconds. */
export interface SessionHeader extends ReadingTarget {
  id: string;
  /** Null after the passage is deleted. */
  passageId: string | null;
  title: string;
  language: Language;
  accent: Accent | null;
  startedAt: number;
}

export interface SessionTiming {
  endedAt: number;
  localDate: LocalDate;
  durationSec: number;
}

/** Maps each correct token's index to the milliseconds between `startedAt` and its match. */
export type MatchTimes = ReadonlyMap<number, number>;

/** A session that is in progress, or that a crash interrupted. */
export interface SessionCheckpoint extends SessionHeader, SessionTiming {
  matchTimes: MatchTimes;
}

export interface SessionFigures {
  totalWords: number;
  correctWords: number;
  accuracy: number;
  wpm: number;
  missedWords: readonly string[];
}

export interface Session extends SessionHeader, SessionTiming, SessionFigures {
  recordingPaths: readonly string[];
}

export interface WordResult extends CharRange {
  tokenIndex: number;
  sentenceIndex: number;
  text: string;
  status: WordStatus;
  matchedAt: number | null;
  heardText: string | null;
}

/** A missed dictionary word, with what a drill needs. */
export interface MissedWord {
  word: string;
  language: Language;
  sentence: string;
  heardText: string | null;
}
