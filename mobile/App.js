import { AdventPro_600SemiBold } from '@expo-google-fonts/advent-pro/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NewsNotice } from './components/news/NewsNotice';
import { NamePrompt } from './components/profile/NamePrompt';
import { SyncNotices } from './components/sync/SyncNotices';
import { DialogHost } from './components/ui/DialogHost';
import { EmptyState } from './components/ui/EmptyState';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { TapGuard } from './components/ui/TapGuard';
import { ToastHost } from './components/ui/ToastHost';
import { UnfinishedWork } from './components/UnfinishedWork';
import { AppNavigator } from './navigation/AppNavigator';
import { DisclaimerScreen } from './screens/DisclaimerScreen';
import { openAccountStores } from './stores/account/session';
import { forgetQueuedDrafts } from './stores/drafts/commentDrafts';
import { startPack } from './stores/map/pack';
import { loadPersistedStores } from './stores/persistedStore';
import { queryClient } from './stores/queryClient';
import { startEngine } from './stores/engine';
import { useSettings } from './stores/settings';
import { HEADER_FONT } from './theme';
import { describeError } from './utils/wording/problems';

SplashScreen.preventAutoHideAsync();

/** Reads what is on the device. Nothing here waits for the network. */
async function loadApp() {
  await Promise.all([
    // The app works in the system's font too.
    loadAsync({ [HEADER_FONT]: AdventPro_600SemiBold, ...Ionicons.font }).catch(() => {}),
    loadPersistedStores(),
  ]);
  await startEngine();
  await openAccountStores();
  forgetQueuedDrafts();
  await startPack();
}

function LoadedApp() {
  const { t } = useTranslation();
  const disclaimerAccepted = useSettings((settings) => settings.disclaimerAccepted);
  const [outcome, setOutcome] = useState(null);

  const load = useCallback(() => {
    loadApp()
      .then(
        () => setOutcome({}),
        (error) => setOutcome({ error }),
      )
      .finally(SplashScreen.hideAsync);
  }, []);
  useEffect(load, [load]);

  if (!outcome) return null;
  if (outcome.error) {
    const action = { title: t('common.retry'), onPress: load };
    return (
      <EmptyState icon="warning-outline" title={describeError(outcome.error)} action={action} />
    );
  }
  if (!disclaimerAccepted) return <DisclaimerScreen />;
  return (
    <AppNavigator>
      <SyncNotices />
      <NewsNotice />
      <NamePrompt />
      <UnfinishedWork />
    </AppNavigator>
  );
}

export function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <TapGuard>
              <DialogHost>
                <ErrorBoundary>
                  <LoadedApp />
                </ErrorBoundary>
              </DialogHost>
              <ToastHost />
            </TapGuard>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
