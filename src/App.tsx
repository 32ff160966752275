import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Sources } from './api/createSources';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { PlatformContext, ServicesContext } from './context/contexts';
import { HelpProvider } from './context/HelpProvider';
import { LocalizationProvider } from './context/LocalizationProvider';
import { ToastProvider } from './context/ToastProvider';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { CrashScreen } from './screens/CrashScreen';
import { createServices } from './services/createServices';

type Props = { sources: Sources; platform: Platform };

/** The entry point renders it inside a provider of safe-area insets. */
export function App({ sources, platform }: Props): ReactNode {
  const [services] = useState(() => createServices({ sources, platform }));
  const isReady = useStartup(services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <LocalizationProvider>
              <ErrorBoundary renderFallback={(restart) => <CrashScreen onRestart={restart} />}>
                <ToastProvider>
                  <HelpProvider>
                    <RootNavigator />
                  </HelpProvider>
                </ToastProvider>
              </ErrorBoundary>
            </LocalizationProvider>
          </QueryClientProvider>
        </ServicesContext>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
