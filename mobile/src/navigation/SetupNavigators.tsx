import { FarewellScreen } from '@/screens/account/FarewellScreen';
import { RoleScreen } from '@/screens/account/RoleScreen';
import { CannotBookScreen } from '@/screens/booking/CannotBookScreen';
import { Stack } from './Stack';
import { publicScreens, teamNewsFirst } from './sharedScreens';

export function NewcomerNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Role" component={RoleScreen} layout={teamNewsFirst} />
      {publicScreens}
    </Stack.Navigator>
  );
}

export function CannotBookNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="CannotBook" component={CannotBookScreen} />
    </Stack.Navigator>
  );
}

export function DepartedNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Farewell" component={FarewellScreen} />
    </Stack.Navigator>
  );
}
