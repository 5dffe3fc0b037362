import type { FileStorage, StorageDirectory } from '../../app/services/file-storage/FileStorage';

/** Files in memory. A stored file is a path that maps to the URI which it was copied from. */
export class FakeFileStorage implements FileStorage {
  isFull = false;
  readonly temporaryUris = new Set<string>();
  readonly urisByPath: Map<string, string>;
  onChange: (() => void) | undefined;

  constructor(entries: Iterable<[string, string]> = []) {
    this.urisByPath = new Map(entries);
  }

  /** Records that another stand-in wrote `uri` to the cache, and returns it. */
  addTemporaryFile(uri: string): string {
    this.temporaryUris.add(uri);
    return uri;
  }

  importFile = (sourceUri: string, directory: StorageDirectory): Promise<string> => {
    if (this.isFull) return Promise.reject(new Error('No space left on device.'));
    if (!this.temporaryUris.has(sourceUri))
      return Promise.reject(new Error(`sourceUri "${sourceUri}" does not exist.`));
    const path = `${directory}/${Math.random().toString(36).slice(2)}`;
    this.urisByPath.set(path, sourceUri);
    this.onChange?.();
    return Promise.resolve(path);
  };

  getUri = (path: string): string => this.urisByPath.get(path) ?? '';

  hasFile = (path: string): boolean => this.urisByPath.has(path);

  listFiles = (): string[] => [...this.urisByPath.keys()];

  deleteFiles = (paths: readonly string[]): void => {
    for (const path of paths) this.urisByPath.delete(path);
    this.onChange?.();
  };

  clearTemporaryFiles = (): void => this.temporaryUris.clear();
}
