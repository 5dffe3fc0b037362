import type { ExpoSpeechRecognitionErrorEvent } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionEndReason } from './SpeechRecognizer';

type ErrorClass = RecognitionEndReason | 'transient' | 'speechPermissionRequired';

/** iOS uses `not-allowed` for several causes, which only the message distinguishes. */
function classifyRefusal(message: string): ErrorClass {
  if (/on-device|RecognizerError/i.test(message)) return 'unavailable';
  return /not authorized/i.test(message) ? 'speechPermissionRequired' : 'permissionDenied';
}

export function classifyError({ error, message }: ExpoSpeechRecognitionErrorEvent): ErrorClass {
  switch (error) {
    // `network` also means that the on-device service disconnected.
    case 'network':
    case 'no-speech':
    case 'speech-timeout':
    case 'busy':
    case 'client':
    case 'too-many-requests':
      return 'transient';
    case 'interrupted':
      return 'interrupted';
    case 'language-not-supported':
      return 'unavailable';
    case 'not-allowed':
      return classifyRefusal(message);
    case 'service-not-allowed':
      return Platform.OS === 'android' ? 'permissionDenied' : 'unavailable';
    default:
      return 'failed';
  }
}
