import { z } from 'zod';

import { entitlementCacheSchema } from '../../domain/premium/entitlement';
import { parseSettings } from '../../domain/settings/settings';
import { getAllowanceUsage } from '../allowanceRepository';
import { getBoxes } from '../boxRepository';
import { listCheckpoints } from '../checkpointRepository';
import { listUnresolvedWords } from '../missedWordRepository';
import { findPassage } from '../passageRepository';
import { listSessions, listWordResults } from '../sessionRepository';

/** Reads everything that is stored through the app's own code, as plain JSON data. */
export async function loadStoredData(database, storedSettings, storedEntitlement) {
  const passageRows = await database.queryRows(z.any(), 'SELECT id FROM passages ORDER BY id');
  const sessions = await listSessions(database, 100);
  const checkpoints = await listCheckpoints(database);
  return {
    passages: await Promise.all(
      passageRows.map(async ({ id }) => ({
        ...(await findPassage(database, id)),
        ...(await getBoxes(database, id)),
      })),
    ),
    sessions: await Promise.all(
      sessions.map(async (session) => ({
        ...session,
        wordResults: await listWordResults(database, session.id),
      })),
    ),
    checkpoints: checkpoints.map((each) => ({ ...each, matchTimes: [...each.matchTimes] })),
    unresolvedWords: await listUnresolvedWords(database),
    allowanceUsage: await getAllowanceUsage(database),
    settings: parseSettings(storedSettings, { languageCode: 'en', regionCode: 'GB' }),
    entitlement: entitlementCacheSchema.parse(storedEntitlement),
  };
}
