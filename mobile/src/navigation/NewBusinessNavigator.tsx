import { ShopSetupScreen } from '@/screens/shop/ShopSetupScreen';
import { Stack } from './Stack';
import { accountScreens, teamNewsFirst } from './sharedScreens';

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
