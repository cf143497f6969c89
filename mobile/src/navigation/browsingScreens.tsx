import { MapScreen } from '@/screens/discovery/MapScreen';
import { ShopDetailScreen } from '@/screens/discovery/ShopDetailScreen';
import { ShopPricesScreen } from '@/screens/discovery/ShopPricesScreen';
import { ShopReviewsScreen } from '@/screens/discovery/ShopReviewsScreen';
import { Stack } from './Stack';

/** For customers, and for visitors, so none of them may need an account. */
export const browsingScreens = (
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
  </Stack.Group>
);
