import type { FileStorage } from '../services/file-storage/FileStorage';

export interface TemporaryFiles {
  /** Protects the cache until the returned function is called, once. The last release clears it. */
  retainFiles: () => () => void;
  clearIfUnused: () => void;
}

/** Counts the imports and readings that have files in the cache, since they can overlap. */
export function createTemporaryFiles(fileStorage: FileStorage): TemporaryFiles {
  let referenceCount = 0;

  function clearIfUnused(): void {
    if (referenceCount > 0) return;
    try {
      fileStorage.clearTemporaryFiles();
    } catch {
      // The next release or launch deletes what remains.
    }
  }

  function retainFiles(): () => void {
    referenceCount += 1;
    return () => {
      referenceCount -= 1;
      clearIfUnused();
    };
  }

  return { retainFiles, clearIfUnused };
}
