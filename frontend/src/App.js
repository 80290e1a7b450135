import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { registerAdapters } from './adapters/registry';
import { clearReadCache, persistOptions } from './api/cachePersistence';
import { queryClient } from './api/queryClient';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { FeedbackHost } from './components/feedback/FeedbackHost';
import { features, queueHandlers } from './features';
import { initI18n } from './i18n/setup';
import { subscribeToUrls } from './navigation/links';
import { RootNavigator } from './navigation/RootNavigator';
import { registerQueueHandlers } from './offline/queue';
import { restoreQueue } from './offline/queueStore';
import { useConnectionStore } from './stores/connectionStore';
import { restorePreferences } from './stores/preferencesStore';
import { restoreSession } from './stores/sessionStore';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_FILES } from './theme/typography';

SplashScreen.preventAutoHideAsync();

async function initApp(adapters) {
  registerAdapters(adapters);
  registerQueueHandlers(queueHandlers);
  await restorePreferences();
  await initI18n(features.map((feature) => feature.translations));
  await Promise.all([restoreSession(), restoreQueue()]);
}

/** A cached response may have caused the crash. Without a server, the cache is all there is. */
function clearRefetchableCache() {
  const { isOnline, isServerReachable } = useConnectionStore.getState();
  if (isOnline && isServerReachable) clearReadCache();
}

function AppContent({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [initResult, setInitResult] = useState(null);
  const isReady = Boolean(initResult && (areFontsLoaded || fontError));

  useEffect(() => {
    initApp(adapters).then(
      () => setInitResult({}),
      (error) => setInitResult({ error }),
    );
  }, [adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (initResult?.error) throw initResult.error;
  return isReady ? <RootNavigator /> : null;
}

export function App({ adapters }) {
  // Outside of the error boundary, so that its restart does not open the launch URL again.
  useEffect(() => subscribeToUrls(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <ThemeProvider>
              <StatusBar style="light" />
              <ErrorBoundary onError={SplashScreen.hide} onRestart={clearRefetchableCache}>
                <AppContent adapters={adapters} />
                <FeedbackHost />
              </ErrorBoundary>
            </ThemeProvider>
          </PersistQueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
