import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Database } from '../database/Database';
import type { ImageFile } from '../services/image-source/ImageSource';
import type { Services } from '../services/Services';
import type { PremiumStore } from './premiumStore';
import type { SettingsStore } from './settingsStore';
import type { TemporaryFiles } from './temporaryFiles';

/** The state that lives as long as the app. */
export interface AppContext {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  premiumStore: PremiumStore;
  temporaryFiles: TemporaryFiles;
  /** Returns, once, a photo that was taken while Android had destroyed the app. */
  takePendingImage: () => ImageFile | null;
}

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext was called outside AppContextProvider.');
  return context;
}
