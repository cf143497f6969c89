import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BeforeSetup } from '@/components/team/BeforeSetup';
import { RoleScreen } from '@/screens/account/RoleScreen';
import { ShopSetupScreen } from '@/screens/shop/ShopSetupScreen';
import type { SetupRoutes } from './routes';
import { accountScreens, publicScreens } from './sharedScreens';

const Stack = createNativeStackNavigator<SetupRoutes>();

const teamNewsFirst = (screen: {
  route: { params?: { inviteId?: string } };
  children: ReactNode;
}) => <BeforeSetup inviteId={screen.route.params?.inviteId}>{screen.children}</BeforeSetup>;

export function NewcomerNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Role" component={RoleScreen} layout={teamNewsFirst} />
      {publicScreens}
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
