import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import { clearTemporaryFiles } from './clearTemporaryFiles';
import { type FileStorage, STORAGE_DIRECTORIES, type StorageDirectory } from './FileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteFile(path: string): void {
  const file = getFile(path);
  if (file.exists) file.delete();
}

async function createDirectory(name: StorageDirectory): Promise<void> {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  // Android excludes the directory through plugins/withAndroidBackupRules.ts.
  if (name === 'recordings' && Platform.OS === 'ios') await excludeFromBackup(directory.uri);
}

async function importFile(sourceUri: string, directory: StorageDirectory): Promise<string> {
  const source = new File(sourceUri);
  const path = `${directory}/${randomUUID()}${source.extension}`;
  await createDirectory(directory);
  try {
    await source.copy(getFile(path));
  } catch (error) {
    // Full storage leaves a partial copy.
    deleteFile(path);
    throw error;
  }
  return path;
}

function listDirectory(name: StorageDirectory): string[] {
  const directory = new Directory(Paths.document, name);
  return directory.exists ? directory.list().map((file) => `${name}/${file.name}`) : [];
}

export function createDeviceFileStorage(): FileStorage {
  return {
    importFile,
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    listFiles: () => STORAGE_DIRECTORIES.flatMap(listDirectory),
    deleteFiles: (paths) => paths.forEach(deleteFile),
    clearTemporaryFiles,
  };
}
