import './global.css';
import '@/lib/i18n';
import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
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
import { useLocationAccess } from '@/hooks/discovery/usePosition';
import { useLanguageLoaded } from '@/hooks/useLanguage';
import { AppNavigation } from '@/navigation/AppNavigation';
import { LiveUpdates } from '@/navigation/LiveUpdates';
import { loadAhead } from '@/navigation/loading';
import { GestureRoot } from '@/platform/gestures';
import { KeyboardProvider } from '@/platform/keyboard';
import type { PushGateway } from '@/platform/pushGateway';
import { hideSplash, holdSplash, useSplashUntil } from '@/platform/splash';
import { tab } from '@/platform/tabs';

holdSplash();
void loadAhead();

interface Props {
  pushGateway?: PushGateway;
}

function LoadedApp({ pushGateway }: Props) {
  const [openedAt] = useState(() => new Date());
  // Shops cannot search until this is known.
  useLocationAccess();
  const hasLanguage = useLanguageLoaded();
  const loaded = useSplashUntil(useSession().ready && hasLanguage);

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
    <ErrorBoundary fallback={lastResort} onCrash={hideSplash}>
      <GestureRoot style={{ flex: 1 }}>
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
      </GestureRoot>
    </ErrorBoundary>
  );
}
