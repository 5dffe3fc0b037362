import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { PermissionStatus } from './SpeechRecognizer';

/** The app asks for it only after iOS has demanded it, so a refusal means that Read cannot work. */
async function isSpeechPermissionRefused(): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  const { granted, canAskAgain, restricted } =
    await ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync();
  return !granted && !canAskAgain && !restricted;
}

/** Android prompts again after one refusal, so `denied` means that only Settings can grant it. */
export async function getPermission(): Promise<PermissionStatus> {
  try {
    const response = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
    if (response.granted) return (await isSpeechPermissionRefused()) ? 'denied' : 'granted';
    return response.canAskAgain ? 'undetermined' : 'denied';
  } catch {
    return 'undetermined';
  }
}

export async function requestPermission(): Promise<PermissionStatus> {
  // On Android even a redundant request can pause the activity, which counts as an interruption.
  const status = await getPermission();
  if (status !== 'undetermined') return status;
  try {
    const response = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    return response.granted ? 'granted' : 'denied';
  } catch {
    return 'denied';
  }
}
