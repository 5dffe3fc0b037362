import { openDatabase } from '../database/openDatabase';
import type { Services } from '../services/Services';
import type { AppContext } from './AppContext';
import { deleteOrphanedFiles } from './dataDeletion';
import { loadPremiumStore } from './premiumStore';
import { createQueryClient } from './queries/queryClient';
import { recoverSessions } from './sessions/recoverSessions';
import { loadSettingsStore } from './settingsStore';
import { createTemporaryFiles } from './temporaryFiles';

/** Opens the stored data and repairs what a crash left behind. A failure deletes nothing. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const [database, settingsStore, premiumStore, pendingImage] = await Promise.all([
    services.openConnection().then(openDatabase),
    loadSettingsStore(services.keyValueStorage),
    loadPremiumStore(services),
    services.imageSource.getPendingImage().catch(() => null),
  ]);
  const pendingImages = [pendingImage];
  const context: AppContext = {
    services,
    database,
    queryClient: createQueryClient(),
    settingsStore,
    premiumStore,
    temporaryFiles: createTemporaryFiles(services.fileStorage),
    takePendingImage: () => pendingImages.pop() ?? null,
  };

  // A full disk must not block launch, or the learner could not delete anything. Both repairs
  // run again at the next launch.
  await Promise.allSettled([recoverSessions(context), deleteOrphanedFiles(context)]);
  if (!pendingImage) context.temporaryFiles.clearIfUnused();
  return context;
}
