import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { containsToken, hasOverlap } from '../../domain/text/ranges';
import type { CharRange, Sentence, Token } from '../../domain/text/types';
import type { Practice } from '../../stores/practice/createPractice';

export type TokenMark = 'none' | 'spoken' | 'correct' | 'next';

interface SentenceMarks {
  highlight: CharRange | null;
  correctTokens: ReadonlySet<number> | undefined;
  nextTokenIndex: number | null;
}

/** Selects only what lies in `sentence`, so that an update re-renders no other sentence. */
export function useSentenceMarks(practice: Practice, sentence: Sentence): SentenceMarks {
  return useStore(
    practice.store,
    useShallow(({ highlight, correctTokensBySentence, nextTokenIndex }) => ({
      highlight: highlight && hasOverlap(highlight, sentence) ? highlight : null,
      correctTokens: correctTokensBySentence[sentence.index],
      nextTokenIndex: containsToken(sentence, nextTokenIndex ?? -1) ? nextTokenIndex : null,
    })),
  );
}

export function getTokenMark(
  { highlight, correctTokens, nextTokenIndex }: SentenceMarks,
  token: Token,
): TokenMark {
  if (highlight && hasOverlap(highlight, token)) return 'spoken';
  if (correctTokens?.has(token.index)) return 'correct';
  return token.index === nextTokenIndex ? 'next' : 'none';
}

const MARK_LABELS: Record<TokenMark, string> = {
  none: '',
  spoken: ', being spoken',
  correct: ', correct',
  next: ', next',
};

/** Returns a token and its state in words, for screen readers. */
export function getTokenLabel(token: Token, mark: TokenMark): string {
  return token.text + MARK_LABELS[mark];
}
