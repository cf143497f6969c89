import { CodeScreen } from '@/screens/account/CodeScreen';
import { EmailScreen } from '@/screens/account/EmailScreen';
import { FarewellScreen } from '@/screens/account/FarewellScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { Stack } from './Stack';
import { publicScreens } from './sharedScreens';

export function DepartedNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Farewell" component={FarewellScreen} />
    </Stack.Navigator>
  );
}

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      {publicScreens}
    </Stack.Navigator>
  );
}
