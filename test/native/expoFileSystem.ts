import { Directory, File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that expo-file-system provides for Jest. */
export function resetFileSystem() {
  const container = Paths.cache.parentDirectory;
  container.create({ idempotent: true, intermediates: true });
  container.delete();
  Paths.cache.create({ intermediates: true });
  Paths.document.create({ intermediates: true });
}

export function writeFile(directory: Directory, path: string, content = 'content') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Returns the sorted relative path of every file under `directory`. */
export function listPaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listPaths(entry).map((path) => `${entry.name}/${path}`)
        : entry.name,
    )
    .sort();
}

/** Moves the document directory to a new root, as iOS does when it installs an update. */
export async function moveContainer() {
  const previousRoot = Paths.document;
  const nextRoot = new Directory(previousRoot.parentDirectory, 'updated-container', 'Documents');
  for (const path of listPaths(previousRoot)) {
    writeFile(nextRoot, path, await new File(previousRoot, path).text());
  }
  previousRoot.delete();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(nextRoot);
  return nextRoot;
}
