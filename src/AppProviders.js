import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { startRefetchTriggers } from './api/refetchTriggers';
import { ErrorBoundary, OverlayProvider } from './components';
import { DEFAULT_LANGUAGE, i18n, NATIVE_LANGUAGE_NAMES } from './i18n';
import { LaunchView } from './navigation/LaunchView';
import { PendingLinkProvider } from './navigation/PendingLink';
import { PlatformProvider, usePlatform } from './platform/PlatformContext';
import { SocketContext } from './realtime/SocketContext';
import { selectUserId } from './store/authSlice';
import { restoreSession } from './store/session';
import { selectLanguage } from './store/settingsSlice';
import { ThemeProvider } from './theme';

/** Applies the member's language or, before there is one, the device's. */
function LanguageSync() {
  const { device } = usePlatform();
  const language =
    useSelector(selectLanguage) ??
    device.getLanguageCodes().find(code => code in NATIVE_LANGUAGE_NAMES) ??
    DEFAULT_LANGUAGE;
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  return null;
}

/** Remounts its tree, open sheets included, when the account changes. A pending link survives. */
function AccountScope({ children }) {
  const userId = useSelector(selectUserId);
  return (
    <PendingLinkProvider>
      <OverlayProvider key={userId}>{children}</OverlayProvider>
    </PendingLinkProvider>
  );
}

/** Renders `children` once the stored state and the session are restored. */
export function AppProviders({ runtime, children }) {
  const { platform, store, persistor, socket } = runtime;
  useEffect(() => startRefetchTriggers(runtime), [runtime]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformProvider platform={platform}>
            <StoreProvider store={store}>
              <SocketContext.Provider value={socket}>
                <LanguageSync />
                <ThemeProvider>
                  <ErrorBoundary>
                    <PersistGate
                      persistor={persistor}
                      loading={<LaunchView />}
                      onBeforeLift={() => store.dispatch(restoreSession())}
                    >
                      <AccountScope>{children}</AccountScope>
                    </PersistGate>
                  </ErrorBoundary>
                </ThemeProvider>
              </SocketContext.Provider>
            </StoreProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
