import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SessionsScreen } from '@/screens/account/SessionsScreen';
import { RoleScreen } from '@/screens/account/RoleScreen';
import { ShopSetupScreen } from '@/screens/own-shop/ShopSetupScreen';
import type { SetupRoutes } from './routes';

const Stack = createNativeStackNavigator<SetupRoutes>();

export function NewcomerNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Role" component={RoleScreen} />
    </Stack.Navigator>
  );
}

export function NewBusinessNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="ShopSetup"
        component={ShopSetupScreen}
        initialParams={{ section: 'basics' }}
      />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
    </Stack.Navigator>
  );
}
