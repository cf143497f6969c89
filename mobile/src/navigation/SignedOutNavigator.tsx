import { useReconnect } from '@/hooks/useReconnect';
import { CodeScreen } from '@/screens/account/CodeScreen';
import { EmailScreen } from '@/screens/account/EmailScreen';
import { FarewellScreen } from '@/screens/account/FarewellScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { ShopsScreen } from '@/screens/discovery/ShopsScreen';
import { HomeTabs, Tab } from './HomeTabs';
import { Stack } from './Stack';
import { discoveryScreens, publicScreens } from './sharedScreens';
import { VisitorBar } from './VisitorBar';

export function DepartedNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Farewell" component={FarewellScreen} />
    </Stack.Navigator>
  );
}

function VisitorHome() {
  return (
    <HomeTabs Bar={VisitorBar}>
      <Tab name="Shops" component={ShopsScreen} options={{ swipeEnabled: false }} />
    </HomeTabs>
  );
}

export function SignedOutNavigator() {
  useReconnect();
  return (
    <Stack.Navigator Bar={VisitorBar} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="CustomerHome" component={VisitorHome} />
      {discoveryScreens}
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      {publicScreens}
    </Stack.Navigator>
  );
}
