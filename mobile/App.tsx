import './global.css';
import '@/lib/i18n';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '@context/DataProvider';
import { useSession } from '@context/SessionContext';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { OtherTabScreen } from '@/components/layout/OtherTabScreen';
import { SafeSides } from '@/components/layout/SafeSides';
import { Toasts } from '@/components/layout/Toasts';
import { UpdateGate } from '@/components/layout/UpdateGate';
import { TapShield } from '@/components/ui/TapShield';
import { LiveUpdates } from '@/components/updates/LiveUpdates';
import { useLanguageLoaded } from '@/hooks/useLanguage';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { PushGateway } from '@/platform/pushGateway';
import { tab } from '@/platform/tabs';
import { FONTS } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

interface Props {
  pushGateway?: PushGateway;
}

function LoadedApp({ pushGateway }: Props) {
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const [openedAt] = useState(() => new Date());
  const hasLanguage = useLanguageLoaded();
  const loaded = useSession().ready && hasLanguage && (fontsLoaded || fontFailure !== null);

  useEffect(() => {
    if (loaded) SplashScreen.hide();
  }, [loaded]);

  if (tab.displaced) return <OtherTabScreen onReclaim={tab.reclaim} />;
  if (!loaded) return null;
  return (
    <UpdateGate>
      <AppNavigation />
      <LiveUpdates pushGateway={pushGateway} openedAt={openedAt} />
    </UpdateGate>
  );
}

// Screens have a boundary of their own. A render error that escaped both would end the app with a
// native crash that quotes its message.
const lastResort = () => <CrashScreen onRestart={() => reloadAppAsync()} />;

export default function App(props: Props) {
  return (
    <ErrorBoundary fallback={lastResort} onCrash={SplashScreen.hide}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DataProvider>
              <SafeSides>
                <LoadedApp {...props} />
              </SafeSides>
            </DataProvider>
            <Toasts />
            <TapShield />
            <StatusBar style="auto" />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
