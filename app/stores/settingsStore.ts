import { getLocales } from 'expo-localization';
import { createStore, useStore, type StoreApi } from 'zustand';

import { parseSettings, type Settings } from '../domain/settings/settings';
import type { KeyValueStorage } from '../services/key-value-storage/KeyValueStorage';
import { useAppContext } from './AppContext';
import { readJson } from './readJson';

const SETTINGS_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  /** Whether the last change is in effect but could not be stored. */
  hasSaveFailed: boolean;
  updateSettings: (changes: Partial<Settings>) => void;
  resetSettings: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const [locale] = getLocales();
  const storedSettings = parseSettings(await readJson(storage, SETTINGS_KEY), locale);

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    hasSaveFailed: false,
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings, hasSaveFailed: false });
      storage
        .setItem(SETTINGS_KEY, JSON.stringify(settings))
        .catch(() => set({ hasSaveFailed: true }));
    },
    resetSettings: async () => {
      await storage.removeItem(SETTINGS_KEY);
      set({ settings: parseSettings(null, locale), hasSaveFailed: false });
    },
  }));
}

export function useSettings(): SettingsState {
  return useStore(useAppContext().settingsStore);
}
