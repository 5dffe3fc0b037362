import { deleteAllRows, eraseDeletedContent, listReferencedPaths } from '../database/maintenance';
import { deletePassageRows, listPassagePaths } from '../database/passageRepository';
import type { AppContext } from './AppContext';
import { refreshStoredData } from './queries/queryClient';

// Rows are always deleted before files. A crash in between leaves only unreferenced files, which
// the next launch deletes.

export async function deleteOrphanedFiles({ database, services }: AppContext): Promise<void> {
  const referencedPaths = await listReferencedPaths(database);
  const { fileStorage } = services;
  fileStorage.deleteFiles(fileStorage.listFiles().filter((path) => !referencedPaths.has(path)));
}

export async function deletePassage(context: AppContext, passageId: string): Promise<void> {
  const paths = await context.database.runTransaction(async (transaction) => {
    const passagePaths = await listPassagePaths(transaction, passageId);
    await deletePassageRows(transaction, passageId);
    return passagePaths;
  });
  await refreshStoredData(context);
  context.services.fileStorage.deleteFiles(paths);
}

/** Deletes everything except the entitlement and the allowance record. It is safe to repeat. */
export async function deleteAllData(context: AppContext): Promise<void> {
  // Settings go first: after a crash, the app must not look empty while it still holds them.
  await context.settingsStore.getState().resetSettings();
  await deleteAllRows(context.database);
  await refreshStoredData(context);
  await deleteOrphanedFiles(context);
  context.services.fileStorage.clearTemporaryFiles();
  await eraseDeletedContent(context.database);
}
