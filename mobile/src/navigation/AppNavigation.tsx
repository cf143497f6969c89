import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSession } from '@context/SessionContext';
import { usePalette } from '@/theme/usePalette';
import { audienceOf, type Audience } from './audience';
import { CustomerNavigator } from './CustomerNavigator';
import { navigationRef, noteFrontScreen } from './frontScreen';
import { linkingFor, stateForLink } from './linking';
import { NewBusinessNavigator, NewcomerNavigator } from './SetupNavigators';
import { SignedOutNavigator } from './SignedOutNavigator';
import { StaffNavigator } from './StaffNavigator';

const NAVIGATORS: Record<Audience, ComponentType> = {
  signedOut: SignedOutNavigator,
  newcomer: NewcomerNavigator,
  newBusiness: NewBusinessNavigator,
  customer: CustomerNavigator,
  staff: StaffNavigator,
};

export function AppNavigation() {
  const { t } = useTranslation();
  const audience = audienceOf(useSession().user);
  const Navigator = NAVIGATORS[audience];
  const palette = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  // A link waits through sign-in until an audience can follow it, and is followed once.
  const link = useLinkingURL();
  const [followedLink, setFollowedLink] = useState<string | null>(null);
  const linkedState = link === followedLink ? undefined : stateForLink(link, audience);
  const noteScreen = () => {
    noteFrontScreen();
    if (linkedState) setFollowedLink(link);
  };

  return (
    <NavigationContainer
      key={audience}
      ref={navigationRef}
      linking={linkingFor(audience)}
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
      <Navigator />
    </NavigationContainer>
  );
}
