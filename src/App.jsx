import '@/shared/locales/i18n';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AuthProvider } from '@/features/auth/components/AuthProvider';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import { ConfirmationHost, ErrorBoundary, ToastHost } from '@/shared/components';
import { colors } from '@/shared/theme';

function addFocusListener(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/**
 * @param {object} props
 * @param {import('@/services/ServicesContext').Services} props.services
 * @param {import('react').ReactNode} [props.children] Rendered above the screens, inside the providers.
 */
export function App({ services, children }) {
  useEffect(() => {
    onlineManager.setEventListener(services.network.addConnectionListener);
    focusManager.setEventListener(addFocusListener);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary onError={services.crashReporter.reportError}>
            <ServicesContext value={services}>
              <AuthProvider>
                <AppNavigator />
                {children}
              </AuthProvider>
            </ServicesContext>
            <ConfirmationHost />
            <ToastHost />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
