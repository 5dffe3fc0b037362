import { selectionAsync } from 'expo-haptics';

import type { AppContext } from './AppContext';

export function playHaptic({ settingsStore }: AppContext): void {
  if (!settingsStore.getState().settings.hasHaptics) return;
  // Haptics are optional: some devices have none, and iOS suppresses them while it records.
  selectionAsync().catch(() => undefined);
}
