import './global.css';
import '@/lib/i18n';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '@context/DataProvider';
import { useSession } from '@context/SessionContext';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { OtherTabScreen } from '@/components/layout/OtherTabScreen';
import { Toasts } from '@/components/layout/Toasts';
import { LiveUpdates } from '@/components/updates/LiveUpdates';
import { useTabTakeover } from '@/hooks/useTabTakeover';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { PushGateway } from '@/platform/pushGateway';
import { FONTS } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

function LoadedApp() {
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const { displaced, reclaim } = useTabTakeover();
  const loaded = useSession().ready && (fontsLoaded || fontFailure !== null);

  useEffect(() => {
    if (loaded) SplashScreen.hide();
  }, [loaded]);

  if (displaced) return <OtherTabScreen onReclaim={reclaim} />;
  return loaded ? <AppNavigation /> : null;
}

// Screens have a boundary of their own. A render error that escaped both would end the app with a
// native crash that quotes its message.
const lastResort = () => <CrashScreen onRestart={() => reloadAppAsync()} />;

export default function App({ pushGateway }: { pushGateway?: PushGateway }) {
  return (
    <ErrorBoundary fallback={lastResort} onCrash={SplashScreen.hide}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DataProvider>
              <LoadedApp />
              <LiveUpdates pushGateway={pushGateway} />
            </DataProvider>
            <Toasts />
            <StatusBar style="auto" />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
