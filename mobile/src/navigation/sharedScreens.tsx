import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SessionsScreen } from '@/screens/account/SessionsScreen';
import { BookDeviceScreen } from '@/screens/booking/BookDeviceScreen';
import { BookIssueScreen } from '@/screens/booking/BookIssueScreen';
import { BookReviewScreen } from '@/screens/booking/BookReviewScreen';
import { MapScreen } from '@/screens/discovery/MapScreen';
import { ShopDetailScreen } from '@/screens/discovery/ShopDetailScreen';
import { ShopPricesScreen } from '@/screens/discovery/ShopPricesScreen';
import { ShopReviewsScreen } from '@/screens/discovery/ShopReviewsScreen';
import { ClaimScreen } from '@/screens/repairs/ClaimScreen';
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

/** For customers, and for visitors, so none of them may need an account. */
export const discoveryScreens = (
  <Stack.Group>
    {/* iOS would otherwise take a drag of the map for a swipe back. */}
    <Stack.Screen
      name="ShopsMap"
      component={MapScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="ShopDetail" component={ShopDetailScreen} />
    <Stack.Screen name="ShopPrices" component={ShopPricesScreen} />
    <Stack.Screen name="ShopReviews" component={ShopReviewsScreen} />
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
