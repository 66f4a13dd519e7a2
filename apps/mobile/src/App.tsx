import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState, LoadingState, OverlayHost } from './components/common';
import { LateRefusalWatcher } from './components/inspection/late/LateRefusalWatcher';
import { StorageFailure } from './components/sync/StorageFailure';
import { i18n } from './config/i18n';
import { queryClient } from './config/query-client';
import { LightStatusBar } from './device/LightStatusBar';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './navigation/CrashBoundary';
import { useOnline, useSession } from './stores';
import { ThemeProvider } from './theme/ThemeProvider';

export function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <LightStatusBar />
              <CrashBoundary>
                <Startup />
              </CrashBoundary>
              <OverlayHost />
            </ThemeProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup() {
  const { t } = useTranslation();
  const [iconsLoaded, iconError] = useFonts(MaterialCommunityIcons.font);
  const restoring = useSession((session) => session.status === 'restoring');
  const startFailed = useSession((session) => session.startFailed);
  const online = useOnline();

  useEffect(() => {
    if (online) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [online]);

  if (Platform.OS === 'web' && !isSecureContext) {
    return (
      <EmptyState
        icon="lock-alert-outline"
        title={t('ui.insecure.title')}
        message={t('ui.insecure.message')}
      />
    );
  }
  if (restoring) return startFailed ? <StorageFailure /> : <LoadingState />;
  // A browser repaints icons when their font arrives; a device does not.
  if (Platform.OS !== 'web' && !iconsLoaded && !iconError) return <LoadingState />;
  return (
    <>
      <AppNavigator />
      <LateRefusalWatcher />
    </>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
