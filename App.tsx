import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/Toast';
import { loadStoredState } from './src/features/load-stored-state';
import { SessionGate } from './src/navigation/SessionGate';
import { deleteUnreferencedPhotos } from './src/outbox/photo-cleanup';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import { ServicesContext, useServices, type Services } from './src/services/services';
import { settingsStore } from './src/store/settings-store';
import { darkTheme, lightTheme } from './src/theme/theme';
import { ThemeContext } from './src/theme/theme-context';
import { fontAssets } from './src/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored state are loaded. It makes no request. */
function StartupGate() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    Promise.all([loadFonts({ ...fontAssets, ...Ionicons.font }), loadStoredState(services)])
      .then(() => {
        deleteUnreferencedPhotos(services.photoFiles, services.photoFiles.listPhotoIds());
        setIsReady(true);
      })
      .catch(showBoundary)
      .finally(SplashScreen.hide);
  }, [services, showBoundary]);

  return isReady && <SessionGate />;
}

export function App({ services }: { services: Services }) {
  const systemScheme = useColorScheme();
  const themePreference = settingsStore.useStore((state) => state.themePreference);
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  // Native dialogs, pickers and the keyboard follow the same choice. Not every platform can set it.
  useEffect(() => {
    Appearance.setColorScheme?.(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeContext value={theme}>
              <StatusBar style={isDark ? 'light' : 'dark'} />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReporter.captureError(error)}
              >
                <StartupGate />
              </ErrorBoundary>
              <ToastHost />
            </ThemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
