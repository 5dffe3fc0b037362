import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeFromBackup: (uri: string) => Promise<void>;
}

/** Excludes the existing file or directory at `uri` from backups. The module is iOS only. */
export function excludeFromBackup(uri: string): Promise<void> {
  return requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(uri);
}
