export const STORAGE_DIRECTORIES = ['images', 'recordings'] as const;
export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

/**
 * The app's files. A `path` is relative to the app's directory (`images/<uuid>.jpg`), because the
 * absolute location changes on an update.
 */
export interface FileStorage {
  /** Copies the file at `sourceUri` into `directory` under a new name, and returns its path. */
  importFile: (sourceUri: string, directory: StorageDirectory) => Promise<string>;
  getUri: (path: string) => string;
  hasFile: (path: string) => boolean;
  /** Returns the path of every file in `STORAGE_DIRECTORIES`. */
  listFiles: () => string[];
  /** Ignores a path that does not exist. */
  deleteFiles: (paths: readonly string[]) => void;
  /** Deletes the photos, PDFs, rendered pages and audio that the other services left in the cache. */
  clearTemporaryFiles: () => void;
}
