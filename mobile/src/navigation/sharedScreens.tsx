import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SessionsScreen } from '@/screens/account/SessionsScreen';
import { InviteScreen } from '@/screens/team/InviteScreen';
import { Stack } from './Stack';

/** In every audience's stack, at addresses that app stores link to. */
export const publicScreens = (
  <Stack.Group>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </Stack.Group>
);

/** For everyone who has chosen a role. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Sessions" component={SessionsScreen} />
    {publicScreens}
  </Stack.Group>
);
