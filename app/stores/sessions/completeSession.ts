import { deleteCheckpoint } from '../../database/checkpointRepository';
import { insertMissedWords, resolveMissedWords } from '../../database/missedWordRepository';
import { insertSession } from '../../database/sessionRepository';
import { classifyWords } from '../../domain/sessions/classifyWords';
import { getAccuracy, getWordsPerMinute } from '../../domain/sessions/formulas';
import { getWordResults } from '../../domain/sessions/getWordResults';
import type { Session, SessionCheckpoint } from '../../domain/sessions/session';
import { isCharacterLanguage } from '../../domain/text/language';
import type { TokenizedText } from '../../domain/text/types';
import type { AppContext } from '../AppContext';
import { importFiles } from '../importFiles';
import { loadPronunciations } from '../loadPronunciations';
import { refreshStoredData } from '../queries/queryClient';

/** A reading with at least one correct word that is not yet stored as a session. */
export interface FinishedReading {
  checkpoint: SessionCheckpoint;
  passage: TokenizedText;
  getHeardText: (tokenIndex: number) => string | null;
  recordingUris: readonly string[];
}

async function storeSession(
  context: AppContext,
  { checkpoint, passage, getHeardText }: FinishedReading,
  recordingPaths: readonly string[],
): Promise<void> {
  const { matchTimes, ...sessionBase } = checkpoint;
  const wordResults = getWordResults(passage, checkpoint, matchTimes, getHeardText);
  const segments = isCharacterLanguage(passage.language)
    ? (await loadPronunciations(context, passage.language)).segmentWords(passage.text)
    : [];
  const { missedWords, correctWords } = classifyWords(passage, wordResults, segments);
  const session: Session = {
    ...sessionBase,
    totalWords: wordResults.length,
    correctWords: matchTimes.size,
    accuracy: getAccuracy(matchTimes.size, wordResults.length),
    wpm: getWordsPerMinute(matchTimes.size, checkpoint.durationSec),
    missedWords: missedWords.map(({ word }) => word),
    recordingPaths,
  };

  await context.database.runTransaction(async (transaction) => {
    await deleteCheckpoint(transaction, session.id);
    await insertSession(transaction, session, wordResults);
    await resolveMissedWords(transaction, session.language, correctWords);
    await insertMissedWords(transaction, session, missedWords);
  });
}

/** Scores and stores `reading`. A failure stores nothing, so the call can be repeated. */
export async function completeSession(
  context: AppContext,
  reading: FinishedReading,
): Promise<void> {
  await importFiles(context.services.fileStorage, 'recordings', async (importFile) => {
    const recordingPaths: string[] = [];
    for (const uri of reading.recordingUris) recordingPaths.push(await importFile(uri));
    await storeSession(context, reading, recordingPaths);
  });
  // The result screen has its own query, so it does not wait for the tabs to reload.
  void refreshStoredData(context);
}
