import { useReconnect } from '@/hooks/useReconnect';
import { CodeScreen } from '@/screens/account/CodeScreen';
import { EmailScreen } from '@/screens/account/EmailScreen';
import { ShopsScreen } from '@/screens/discovery/ShopsScreen';
import { browsingScreens } from './browsingScreens';
import { HomeTabs, Tab } from './HomeTabs';
import { LaterScreen } from './LaterScreen';
import { Stack } from './Stack';
import { VisitorBar } from './VisitorBar';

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
      {browsingScreens}
      <Stack.Screen name="BookDevice" component={LaterScreen} />
      <Stack.Screen name="BookIssue" component={LaterScreen} />
      <Stack.Screen name="BookReview" component={LaterScreen} />
      <Stack.Screen name="Welcome" component={LaterScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Privacy" component={LaterScreen} />
      <Stack.Screen name="DeleteData" component={LaterScreen} />
      <Stack.Screen name="Credits" component={LaterScreen} />
    </Stack.Navigator>
  );
}
