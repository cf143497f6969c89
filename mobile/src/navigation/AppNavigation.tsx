import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSession } from '@context/SessionContext';
import { ClearAndSignOut } from '@/components/account/ClearAndSignOut';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { useFarewell, useSigningInToDelete } from '@/hooks/account/useDeletion';
import { useZoneChanges } from '@/hooks/useZoneChanges';
import { resetAddressBar } from '@/platform/addressBar';
import { usePalette } from '@/theme/usePalette';
import { CustomerNavigator } from './CustomerNavigator';
import { NewBusinessNavigator, NewcomerNavigator } from './SetupNavigators';
import { DepartedNavigator, SignedOutNavigator } from './SignedOutNavigator';
import { StaffNavigator } from './StaffNavigator';
import { audienceOf, type Audience } from './audience';
import { navigationRef, noteFrontScreen } from './frontScreen';
import { DELETION_LINK, isPublicLink, linkingFor, stateForLink } from './linking';

const NAVIGATORS: Record<Audience, ComponentType> = {
  signedOut: SignedOutNavigator,
  departed: DepartedNavigator,
  newcomer: NewcomerNavigator,
  newBusiness: NewBusinessNavigator,
  customer: CustomerNavigator,
  staff: StaffNavigator,
};

export function AppNavigation() {
  const { t } = useTranslation();
  const { user } = useSession();
  const audience = audienceOf(user, useFarewell().farewell !== null);
  const Navigator = NAVIGATORS[audience];
  const zoneChanges = useZoneChanges();
  const palette = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  // A link waits through sign-in until an audience can follow it, and is followed once.
  const link = useLinkingURL();
  const [followedLink, setFollowedLink] = useState<string | null>(null);
  const [signingInToDelete, setSigningInToDelete] = useSigningInToDelete();
  const resumed = user && signingInToDelete ? DELETION_LINK : null;
  const linkedState = stateForLink(resumed ?? (link === followedLink ? null : link), audience);
  const noteScreen = () => {
    noteFrontScreen();
    if (linkedState) setFollowedLink(link);
    if (resumed) setSigningInToDelete(false);
  };

  // The way back from a crash must not follow the link that led to it.
  const [crashes, setCrashes] = useState(0);
  const noteCrash = () => {
    setCrashes((count) => count + 1);
    setFollowedLink(link);
    resetAddressBar();
  };
  const crashScreen = (retry: () => void) => (
    <CrashScreen onRestart={retry}>{crashes > 1 && user && <ClearAndSignOut />}</CrashScreen>
  );

  // A phone rereads its launch link at each sign-in and sign-out, which would reopen a public
  // page, or replace the one that is being resumed.
  const skipsLaunchLink = crashes > 0 || isPublicLink(resumed ?? link);

  return (
    <ErrorBoundary key={audience} fallback={crashScreen} onCrash={noteCrash}>
      <NavigationContainer
        ref={navigationRef}
        linking={{ ...linkingFor(audience), ...(skipsLaunchLink && { getInitialURL: () => null }) }}
        initialState={linkedState}
        onReady={noteScreen}
        onStateChange={noteScreen}
        documentTitle={{ formatter: () => t('common.appName') }}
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
        <Navigator key={zoneChanges} />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
