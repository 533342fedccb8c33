import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import QueryProvider from './components/QueryProvider.js';
import RecoveryBoundary from './components/RecoveryBoundary.js';
import ThemeProvider from './components/ThemeProvider.js';
import KeyboardBar from './components/ui/KeyboardBar.js';
import NoticeSnackbar from './components/ui/NoticeSnackbar.js';
import { useAppFonts } from './hooks/useAppFonts.js';
import { LocationProvider } from './hooks/useLocation.js';
import { ServicesContext } from './hooks/useServices.js';
import { SessionProvider } from './hooks/useSession.js';
import { createSnackbarStore, SnackbarContext } from './hooks/useSnackbar.js';
import RootNavigator from './navigation/RootNavigator.js';

/**
 * @param {object} props
 * @param {object} props.services - every native capability that the app uses (see docs/architecture.md)
 */
export default function App({ services }) {
  const [snackbarStore] = useState(createSnackbarStore);
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SnackbarContext value={snackbarStore}>
              <QueryProvider>
                <ThemeProvider>
                  <StatusBar style="light" />
                  <RecoveryBoundary>
                    <SessionProvider>
                      <LocationProvider>
                        <RootNavigator />
                      </LocationProvider>
                    </SessionProvider>
                  </RecoveryBoundary>
                  <NoticeSnackbar />
                  <KeyboardBar />
                </ThemeProvider>
              </QueryProvider>
            </SnackbarContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
