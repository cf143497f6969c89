import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import type { PublicRoutes } from './routes';

const Stack = createNativeStackNavigator<PublicRoutes>();

/** In every audience's stack, at addresses that app stores link to. */
export const publicScreens = (
  <Stack.Group>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </Stack.Group>
);
