import type { UseQueryResult } from '@tanstack/react-query';

import {
  listFrequentWords,
  listMissedWords,
  type FrequentWord,
} from '../../database/missedWordRepository';
import { findPassage } from '../../database/passageRepository';
import {
  findSession,
  getEarlierScores,
  listSessions,
  listWordResults,
  type EarlierScores,
} from '../../database/sessionRepository';
import type { Passage } from '../../domain/passages/passage';
import { FREE_HISTORY_LENGTH } from '../../domain/premium/allowance';
import type { MissedWord, Session, WordResult } from '../../domain/sessions/session';
import { useStoredData } from './queryClient';

export interface SessionReport extends EarlierScores {
  session: Session;
  /** Null after the passage is deleted, which also empties `wordResults` and `frequentWords`. */
  passage: Passage | null;
  wordResults: WordResult[];
  missedWords: MissedWord[];
  frequentWords: FrequentWord[];
  isInFreeHistory: boolean;
}

function listWordsWithoutContext({ missedWords, language }: Session): MissedWord[] {
  return missedWords.map((word) => ({ word, language, sentence: '', heardText: null }));
}

export function useSessionReport(sessionId: string): UseQueryResult<SessionReport | null> {
  return useStoredData(['session', sessionId], async ({ database }) => {
    const session = await findSession(database, sessionId);
    if (!session) return null;

    const passage =
      session.passageId === null ? null : await findPassage(database, session.passageId);
    const freeSessions = await listSessions(database, FREE_HISTORY_LENGTH);
    return {
      session,
      passage,
      wordResults: await listWordResults(database, sessionId),
      missedWords: passage
        ? await listMissedWords(database, sessionId)
        : listWordsWithoutContext(session),
      frequentWords: passage ? await listFrequentWords(database, passage.id) : [],
      isInFreeHistory: freeSessions.some(({ id }) => id === sessionId),
      ...(await getEarlierScores(database, sessionId)),
    };
  });
}
