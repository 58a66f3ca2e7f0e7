import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountGate } from '@/components/AccountGate';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FullscreenDiagramHost } from '@/components/FullscreenDiagram';
import { TopUpSheet } from '@/components/TopUpSheet';
import { Toast } from '@/components/ui/Toast';
import { i18n } from '@/locales/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { AppScope } from '@/stores/scope';
import { AppScopeContext } from '@/stores/scopeContext';
import { useSessionStore } from '@/stores/sessionStore';
import { useAppFonts } from '@/themes/useAppFonts';
import { useTheme } from '@/themes/useTheme';

function AppContent() {
  const { colors } = useTheme();
  const areFontsReady = useAppFonts();
  const arePreferencesLoaded = usePreferencesStore((state) => state.isLoaded);
  const isSessionRestoring = useSessionStore((state) => state.isRestoring);
  const isReady = areFontsReady && arePreferencesLoaded && !isSessionRestoring;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <StatusBar style="auto" />
      {isReady && (
        <ErrorBoundary>
          <FullscreenDiagramHost>
            <RootNavigator />
          </FullscreenDiagramHost>
          <AccountGate>
            <TopUpSheet />
          </AccountGate>
          <Toast />
        </ErrorBoundary>
      )}
    </GestureHandlerRootView>
  );
}

/** Creates the root component and the scope that owns its stores. */
export function createApp(services: Services) {
  const scope = new AppScope(services);
  services.display.lockOrientation('portrait');

  function App() {
    return (
      <AppScopeContext value={scope}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </AppScopeContext>
    );
  }

  return { App, scope };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
