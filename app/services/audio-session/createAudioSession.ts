import { Mutex } from 'async-mutex';
import { ExpoSpeechRecognitionModule, type SetCategoryOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Mode `measurement`, the library's default, makes speech and recordings quiet. */
export const RECORDING_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

const PLAYBACK_CATEGORY: SetCategoryOptions = {
  category: 'playback',
  categoryOptions: [],
  mode: 'default',
};

/** The audio state that the recogniser, the synthesiser and the player share. */
export interface AudioSession {
  /** Runs `task` after every earlier task has finished, then restores the playback category. */
  runWithMicrophone: <T>(task: () => Promise<T>) => Promise<T>;
  /** Makes output audible with the iOS silent switch on. An open microphone keeps its category. */
  preparePlayback: () => void;
}

function setPlaybackCategory(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setCategoryIOS(PLAYBACK_CATEGORY);
  } catch {
    // iOS refuses a category during a call. The next playback sets it again.
  }
}

export function createAudioSession(): AudioSession {
  const microphoneMutex = new Mutex();

  return {
    runWithMicrophone: (task) =>
      microphoneMutex.runExclusive(() => task().finally(setPlaybackCategory)),
    preparePlayback: () => {
      if (!microphoneMutex.isLocked()) setPlaybackCategory();
    },
  };
}
