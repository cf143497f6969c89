import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { ClearAndSignOut } from '@/components/account/ClearAndSignOut';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { PartFailure } from '@/components/layout/PartFailure';
import { StartingScreen } from '@/components/layout/StartingScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { raiseTapShield } from '@/components/ui/TapShield';
import { useAccountLanguage } from '@/hooks/account/useAccountLanguage';
import { useFarewell } from '@/hooks/account/useDeletion';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { useLanguage } from '@/hooks/useLanguage';
import { usePart } from '@/hooks/usePart';
import { useZoneChanges } from '@/hooks/useZoneChanges';
import { resetAddressBar } from '@/platform/addressBar';
import { hideSplash } from '@/platform/splash';
import { usePalette } from '@/theme/usePalette';
import { SearchFirst } from './SearchFirst';
import { SignedOutNavigator } from './SignedOutNavigator';
import { audienceOf, type Audience } from './audience';
import { navigationRef, noteFrontScreen } from './frontScreen';
import { linkingFor } from './linking';
import { loadTheRest, partFor } from './loading';
import { useEntry } from './useEntry';

interface Props {
  audience: Audience;
  Navigator: ComponentType;
  entry: ReturnType<typeof useEntry>;
}

function AudienceNavigation({ audience, Navigator, entry }: Props) {
  const { t } = useTranslation();
  const { database } = useServices();
  const zoneChanges = useZoneChanges();
  const language = useLanguage();
  const palette = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  // Always given, or the container would reread the launch link or the last audience's address.
  const [initialState] = useState(entry.initialState);

  const noteScreen = () => {
    raiseTapShield();
    noteFrontScreen();
    entry.noteScreen();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingFor(audience)}
      initialState={initialState}
      onReady={() => {
        noteScreen();
        entry.spendLinks();
        hideSplash();
        void loadTheRest(audience, database);
      }}
      onStateChange={noteScreen}
      documentTitle={{
        formatter: (options?: { title?: string }) =>
          options?.title ? t('common.pageTitle', { title: options.title }) : t('common.appName'),
      }}
      theme={{
        ...base,
        colors: {
          ...base.colors,
          primary: palette.brand,
          background: palette.page,
          card: palette.card,
        },
      }}
    >
      <Navigator key={`${zoneChanges} ${language}`} />
    </NavigationContainer>
  );
}

type LaterProps = Pick<Props, 'entry'> & { audience: Exclude<Audience, 'signedOut'> };

function LaterNavigation({ audience, entry }: LaterProps) {
  const part = partFor(audience);
  const { code, failed } = usePart(part);
  const Navigator = code?.navigators[audience];
  return Navigator ? (
    <AudienceNavigation audience={audience} Navigator={Navigator} entry={entry} />
  ) : (
    <StartingScreen>{failed ? <PartFailure part={part} /> : <Skeleton />}</StartingScreen>
  );
}

export function AppNavigation() {
  const { user } = useSession();
  const [purpose] = useSignInPurpose();
  const audience = audienceOf(user, {
    justDeleted: useFarewell().farewell !== null,
    isBooking: purpose?.kind === 'booking',
  });
  const entry = useEntry(audience);
  useAccountLanguage();

  const [crashes, setCrashes] = useState(0);
  const noteCrash = () => {
    setCrashes((count) => count + 1);
    entry.spendLinks();
    resetAddressBar();
  };
  const crashScreen = (retry: () => void) => (
    <CrashScreen onRestart={retry}>{crashes > 1 && user && <ClearAndSignOut />}</CrashScreen>
  );

  if (!entry.loaded) return null;
  return (
    <SearchFirst initialState={entry.initialState}>
      <ErrorBoundary key={audience} fallback={crashScreen} onCrash={noteCrash}>
        {audience === 'signedOut' ? (
          <AudienceNavigation audience={audience} Navigator={SignedOutNavigator} entry={entry} />
        ) : (
          <LaterNavigation audience={audience} entry={entry} />
        )}
      </ErrorBoundary>
    </SearchFirst>
  );
}
