import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time that the app enters `status`. */
export function useAppStateListener(status: AppStateStatus, listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (newStatus) => {
      if (newStatus === status) callListener();
    });
    return () => subscription.remove();
  }, [status]);
}
