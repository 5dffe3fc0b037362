import { listCheckpoints } from '../../database/checkpointRepository';
import { findPassage } from '../../database/passageRepository';
import { tokenizeText } from '../../domain/text/tokenizeText';
import type { AppContext } from '../AppContext';
import { completeSession } from './completeSession';

/** Completes each session that a crash interrupted, from its last checkpoint. */
export async function recoverSessions(context: AppContext): Promise<void> {
  for (const checkpoint of await listCheckpoints(context.database)) {
    const passage = await findPassage(context.database, checkpoint.passageId ?? '');
    if (!passage) continue;
    await completeSession(context, {
      checkpoint,
      passage: tokenizeText(passage.text, passage.language),
      getHeardText: () => null,
      recordingUris: [],
    });
  }
}
