import type { ReactNode } from 'react';
import { TeamNewsGate } from '@/components/team/TeamNewsGate';
import { FarewellScreen } from '@/screens/account/FarewellScreen';
import { RoleScreen } from '@/screens/account/RoleScreen';
import { CannotBookScreen } from '@/screens/booking/CannotBookScreen';
import { ShopSetupScreen } from '@/screens/shop/ShopSetupScreen';
import { Stack } from './Stack';
import { accountScreens, publicScreens } from './sharedScreens';

const teamNewsFirst = (screen: {
  route: { params?: { inviteId?: string } };
  children: ReactNode;
}) => <TeamNewsGate inviteId={screen.route.params?.inviteId}>{screen.children}</TeamNewsGate>;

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

export function NewBusinessNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="ShopSetup"
        component={ShopSetupScreen}
        layout={teamNewsFirst}
        initialParams={{ section: 'basics' }}
      />
      {accountScreens}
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
