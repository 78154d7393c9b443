import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync as loadFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from './components/confirmation';
import { type DeviceViews, DeviceViewsContext } from './components/deviceViews';
import { CrashScreen, ErrorBoundary } from './components/ErrorBoundary';
import { ICON_FONT_ASSETS } from './components/Icon';
import { darkTheme, lightTheme, ThemeContext } from './components/theme/theme';
import { FONT_ASSETS } from './components/theme/typography';
import { ToastHost } from './components/toast';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { queryPersistOptions } from './state/api/queryPersistence';
import type { DeviceServices } from './state/device/deviceServices';
import { usePreferences } from './state/preferences';
import { getRuntime, type Runtime } from './state/runtime';
import { RuntimeContext } from './state/runtimeContext';
import { i18n } from './utils/i18n';

export type AppServices = DeviceServices & DeviceViews;

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
function Startup({ services }: { services: AppServices }): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  const [hasFailed, setHasFailed] = useState(false);

  const startApp = useCallback(() => {
    Promise.all([getRuntime(services), loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS })])
      .then(([startedRuntime]) => setRuntime(startedRuntime))
      .catch((error: unknown) => {
        console.error('App startup failed.', error);
        setHasFailed(true);
      })
      .finally(hideSplashScreen);
  }, [services]);
  useEffect(startApp, [startApp]);

  if (!runtime) return hasFailed && <CrashScreen onRetry={startApp} />;
  return (
    <RuntimeContext value={runtime}>
      <DeviceViewsContext value={services}>
        <PersistQueryClientProvider
          client={runtime.queryClient}
          persistOptions={queryPersistOptions}
        >
          <RootNavigator />
          <ToastHost />
          <ConfirmationHost />
        </PersistQueryClientProvider>
      </DeviceViewsContext>
    </RuntimeContext>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  const systemScheme = useColorScheme();
  const preference = usePreferences((preferences) => preferences.theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={isDark ? darkTheme : lightTheme}>
              <StatusBar style={isDark ? 'light' : 'dark'} />
              <ErrorBoundary>
                <Startup services={services} />
              </ErrorBoundary>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
