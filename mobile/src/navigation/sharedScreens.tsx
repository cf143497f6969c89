import type { ReactNode } from 'react';
import { TeamNewsGate } from '@/components/team/TeamNewsGate';
import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SessionsScreen } from '@/screens/account/SessionsScreen';
import { BookDeviceScreen } from '@/screens/booking/BookDeviceScreen';
import { BookIssueScreen } from '@/screens/booking/BookIssueScreen';
import { BookReviewScreen } from '@/screens/booking/BookReviewScreen';
import { ClaimScreen } from '@/screens/repairs/ClaimScreen';
import { InviteScreen } from '@/screens/team/InviteScreen';
import { browsingScreens } from './browsingScreens';
import { Stack } from './Stack';

/** In every audience's stack, at addresses that app stores link to. */
export const publicScreens = (
  <Stack.Group>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </Stack.Group>
);

/** Visitors have these too, so none of them may need an account. */
export const discoveryScreens = (
  <Stack.Group>
    {browsingScreens}
    <Stack.Screen name="BookDevice" component={BookDeviceScreen} />
    <Stack.Screen name="BookIssue" component={BookIssueScreen} />
    <Stack.Screen name="BookReview" component={BookReviewScreen} />
  </Stack.Group>
);

/** For everyone who has chosen a role. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Claim" component={ClaimScreen} getId={({ params }) => params.token} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Sessions" component={SessionsScreen} />
    {publicScreens}
  </Stack.Group>
);

export const teamNewsFirst = (screen: {
  route: { params?: { inviteId?: string } };
  children: ReactNode;
}) => <TeamNewsGate inviteId={screen.route.params?.inviteId}>{screen.children}</TeamNewsGate>;
