import { updatePassageTitle } from '../../database/passageRepository';
import type { AppContext } from '../AppContext';
import { refreshStoredData } from '../queries/queryClient';

export async function renamePassage(context: AppContext, id: string, title: string): Promise<void> {
  const updatedAt = context.services.clock.getNow().getTime();
  await context.database.runTransaction((transaction) =>
    updatePassageTitle(transaction, { id, title, updatedAt }),
  );
  await refreshStoredData(context);
}
