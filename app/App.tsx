import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from './design-system';
import { RootNavigator } from './navigators/RootNavigator';
import { FailureScreen } from './screens/failure/FailureScreen';
import type { Services } from './services/Services';
import { AppContextProvider } from './stores/AppContext';
import { useStartup } from './stores/useStartup';

function AppContent({ services }: { services: Services }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const { startup, retryStartup } = useStartup(services);
  const isLoading = startup.kind === 'loading' || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.kind === 'failed')
    return <FailureScreen cause={startup.cause} onRetry={retryStartup} />;
  return (
    <AppContextProvider value={startup.context}>
      <QueryClientProvider client={startup.context.queryClient}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen cause="rendering" onRetry={resetErrorBoundary} />
          )}
        >
          <RootNavigator />
        </ErrorBoundary>
      </QueryClientProvider>
    </AppContextProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <AppContent services={services} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
