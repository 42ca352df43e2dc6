import { colors, paperTheme, SnackbarHost } from '@courlis/ui';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { observeDeviceState } from './data/connectivity';
import { queryClient, queryPersister } from './data/queryClient';
import { restoreSession } from './data/session';
import { initializeI18n } from './i18n';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { navigationRef } from './navigation/stack';
import { navigationTheme } from './navigation/theme';
import { provideServices, type Services } from './runtime/services';
import { CrashScreen } from './screens/CrashScreen';

/** Removing expired cache entries reads them all, so it waits until the first screen has loaded. */
const CACHE_CLEANUP_DELAY_MS = 30_000;

function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    provideServices(services);
    observeDeviceState();
    // If the stored session cannot be read, the app starts signed out.
    void Promise.allSettled([
      initializeI18n(services.device.getLanguageTag()),
      restoreSession(),
    ]).then(() => setIsReady(true));
    const cleanupTimer = setTimeout(
      () => void queryPersister.persisterGc(),
      CACHE_CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(cleanupTimer);
  }, [services]);
  return isReady;
}

export function App({ services }: { services: Services }): ReactNode {
  const isReady = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      {isReady && (
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.reportError(error)}
              >
                <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
                  <Portal.Host>
                    <RootNavigator />
                  </Portal.Host>
                </NavigationContainer>
              </ErrorBoundary>
              <SnackbarHost />
            </PaperProvider>
          </QueryClientProvider>
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
