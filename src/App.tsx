import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { CrashFallback } from './components/CrashFallback';
import { LocaleContext } from './components/LocaleContext';
import { ToastProvider } from './components/Toast';
import { ServicesContext, useServices } from './containers/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createAppStore } from './store/createAppStore';
import { useAppSelector } from './store/hooks';
import { selectLocale } from './store/preferences/preferencesSlice';
import { selectSessionOwnerId } from './store/session/sessionSelectors';
import { startApp } from './store/startApp';
import { darkTheme, lightTheme } from './theme/themes';
import { useAppFonts } from './theme/useAppFonts';

void preventAutoHideAsync();

function ThemedApp(): ReactElement | null {
  const { logger } = useServices();
  const systemScheme = useColorScheme();
  const themePreference = useAppSelector((state) => state.preferences.theme);
  const locale = useAppSelector(selectLocale);
  const isSessionKnown = useAppSelector((state) => state.session.isKnown);
  const ownerId = useAppSelector(selectSessionOwnerId);
  const isReady = useAppFonts() && isSessionKnown && themePreference !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeProvider theme={theme}>
      <LocaleContext value={locale}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <StatusBar style="light" />
          {/* Below the store, so that recovering from an error keeps all data. */}
          <ErrorBoundary
            FallbackComponent={CrashFallback}
            onError={(error) => logger.error('Rendering failed', error)}
          >
            {/* The key drops every screen and toast of the previous owner, also one that is shown late. */}
            <ToastProvider key={ownerId}>
              <RootNavigator />
            </ToastProvider>
          </ErrorBoundary>
        </GestureHandlerRootView>
      </LocaleContext>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemedApp />
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
