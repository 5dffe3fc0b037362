import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { NewerDatabaseError } from '../database/openDatabase';
import type { Services } from '../services/Services';
import type { AppContext } from './AppContext';
import { createAppContext } from './createAppContext';
import { refreshStoredData } from './queries/queryClient';
import { refreshSpeechSupport } from './queries/speechQueries';

export type StartupFailure = 'newerDatabase' | 'storage';

type Startup =
  | { kind: 'loading' }
  | { kind: 'ready'; context: AppContext }
  | { kind: 'failed'; cause: StartupFailure };

function startApp(services: Services): Promise<Startup> {
  return createAppContext(services).then(
    (context) => ({ kind: 'ready', context }),
    (error: unknown) => ({
      kind: 'failed',
      cause: error instanceof NewerDatabaseError ? 'newerDatabase' : 'storage',
    }),
  );
}

/** The entitlement, the date and the permissions can all change while the app is in the background. */
function refreshOnForeground(context: AppContext): () => void {
  const { refreshEntitlement } = context.premiumStore.getState();
  void refreshEntitlement();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void refreshEntitlement();
    void refreshStoredData(context);
    void refreshSpeechSupport(context);
  });
  return () => subscription.remove();
}

export function useStartup(services: Services): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ kind: 'loading' });

  useEffect(() => {
    if (startup.kind === 'ready') return refreshOnForeground(startup.context);
    if (startup.kind === 'loading') void startApp(services).then(setStartup);
  }, [services, startup]);

  return { startup, retryStartup: () => setStartup({ kind: 'loading' }) };
}
