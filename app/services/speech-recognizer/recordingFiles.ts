import { Directory, File, Paths } from 'expo-file-system';
import type { RecordingOptions } from 'expo-speech-recognition';

const DIRECTORY_NAME = 'recordings';
/** expo-speech-recognition's raw audio on Android. */
export const ANDROID_PCM_FILE_PATTERN = /^temp_.+\.pcm$/;

/** Returns undefined if the directory cannot be created, so that the run only listens. */
export function prepareRecording(fileName: string): RecordingOptions | undefined {
  try {
    // Android does not create the directory, and the system can clear the cache at any time.
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    return {
      persist: true,
      outputDirectory: directory.uri,
      outputFileName: fileName,
      outputSampleRate: 16_000,
      outputEncoding: 'pcmFormatInt16',
    };
  } catch {
    return undefined;
  }
}

/** Deletes the named recordings, and the `temp_*.pcm` file that each Android run can leak. */
export function deleteUnusedFiles(recordingFileNames: readonly string[]): void {
  try {
    const recordings = recordingFileNames.map(
      (name) => new File(Paths.cache, DIRECTORY_NAME, name),
    );
    const temporaryFiles = Paths.cache
      .list()
      .filter((entry) => ANDROID_PCM_FILE_PATTERN.test(entry.name));
    for (const file of [...recordings, ...temporaryFiles]) {
      if (file.exists) file.delete();
    }
  } catch {
    // The files stay in the cache, which `FileStorage.clearTemporaryFiles` empties.
  }
}
