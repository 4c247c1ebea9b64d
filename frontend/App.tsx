import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { iconFontAssets } from './components/Icon';
import { ToastHost } from './components/toast';
import { ServicesContext } from './contexts/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { AppServices } from './services/createAppServices';
import { fontAssets, SystemTheme } from './theme';

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <SystemTheme>
              <StatusBar style="auto" />
              {/* The recorder lives outside React, so it continues when a screen throws. */}
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </SystemTheme>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
