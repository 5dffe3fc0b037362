import { Directory, type File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { ANDROID_PCM_FILE_PATTERN } from '../speech-recognizer/recordingFiles';

/** Names in the cache directory, which also holds expo-asset's fonts and dictionary files. */
const TEMPORARY_NAME_PATTERNS = [
  /^(ImagePicker|ImageManipulator|DocumentPicker|recordings)$/,
  // react-native-pdf-thumbnail's rendered pages.
  /-thumbnail-.+\.jpg$/,
  ANDROID_PCM_FILE_PATTERN,
];

/** The iOS document picker also leaves a copy of each PDF in `tmp/<bundle identifier>-Inbox`. */
function listInboxFiles(): (Directory | File)[] {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
    );
}

export function clearTemporaryFiles(): void {
  const cacheEntries = Paths.cache
    .list()
    .filter(({ name }) => TEMPORARY_NAME_PATTERNS.some((pattern) => pattern.test(name)));
  const inboxFiles = Platform.OS === 'ios' ? listInboxFiles() : [];
  for (const entry of [...cacheEntries, ...inboxFiles]) entry.delete();
}
