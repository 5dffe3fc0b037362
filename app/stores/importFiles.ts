import type { FileStorage, StorageDirectory } from '../services/file-storage/FileStorage';

/**
 * Runs `task` with a function that copies a file into `directory`. If `task` rejects, the copies
 * are deleted, so that a failed save leaves no file.
 */
export async function importFiles<Result>(
  fileStorage: FileStorage,
  directory: StorageDirectory,
  task: (importFile: (uri: string) => Promise<string>) => Promise<Result>,
): Promise<Result> {
  const paths: string[] = [];
  try {
    return await task(async (uri) => {
      const path = await fileStorage.importFile(uri, directory);
      paths.push(path);
      return path;
    });
  } catch (error) {
    fileStorage.deleteFiles(paths);
    throw error;
  }
}
