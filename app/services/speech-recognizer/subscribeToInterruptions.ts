import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onInterruption` on an iOS call or in the background. Returns the unsubscribe function. */
export function subscribeToInterruptions(onInterruption: () => void): () => void {
  // `inactive` is not an interruption: iOS also reports it for a permission prompt.
  function handleAppState(state: AppStateStatus): void {
    if (state === 'background') onInterruption();
  }

  handleAppState(AppState.currentState);
  const subscriptions = [
    AppState.addEventListener('change', handleAppState),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (error === 'interrupted') onInterruption();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
