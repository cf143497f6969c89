import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import Constants from 'expo-constants';
import { SETUP_SECTIONS, SHOP_SECTIONS } from '@/lib/shop/shopForm';
import { apiOrigin } from '@/platform/apiOrigin';
import type { Audience } from './audience';
import type { Routes } from './routes';

type Config = NonNullable<LinkingOptions<Routes>['config']> & { initialRouteName: keyof Routes };

const PREFIXES = [`${String(Constants.expoConfig?.scheme)}://`, apiOrigin];
const sectionOf = (sections: readonly string[]) => `:section(${sections.join('|')})`;
const PUBLIC = { Privacy: 'privacy', DeleteData: 'delete-my-data', Credits: 'credits' };
const ACCOUNT = { Profile: 'profile', Sessions: 'profile/signed-in', ...PUBLIC };
const SHOP_PRICES = 'shops/:shopId/prices';
const SHOP_REVIEWS = 'shops/:shopId/reviews';
const DISCOVERY = {
  ShopsMap: 'map',
  ShopDetail: 'shops/:shopId',
  ShopPrices: SHOP_PRICES,
  ShopReviews: SHOP_REVIEWS,
  BookDevice: 'shops/:shopId/book',
  BookIssue: 'shops/:shopId/book/issue',
  BookReview: 'shops/:shopId/book/review',
};
const INVITE = 'invites/:inviteId';
const CLAIM = 'claim/:token';
const SIGNED_IN = {
  Claim: CLAIM,
  Repair: 'repairs/:repairId',
  Tag: 'tags/:reference',
  Invite: INVITE,
  Updates: 'updates',
  ...ACCOUNT,
};

const CONFIGS: Record<Audience, Config> = {
  signedOut: {
    initialRouteName: 'CustomerHome',
    screens: {
      CustomerHome: { screens: { Shops: 'shops' } },
      ...DISCOVERY,
      Welcome: 'welcome',
      Email: 'sign-in',
      Code: 'sign-in/code',
      ...PUBLIC,
    },
  },
  departed: { initialRouteName: 'Farewell', screens: { Farewell: 'goodbye' } },
  newcomer: {
    initialRouteName: 'Role',
    screens: { Role: { path: 'start', alias: [INVITE] }, ...PUBLIC },
  },
  newBusiness: {
    initialRouteName: 'ShopSetup',
    screens: {
      ShopSetup: { path: `set-up/${sectionOf(SETUP_SECTIONS)}`, alias: [INVITE] },
      Invite: `profile/${INVITE}`,
      Claim: CLAIM,
      ...ACCOUNT,
    },
  },
  cannotBook: { initialRouteName: 'CannotBook', screens: { CannotBook: 'cannot-book' } },
  customer: {
    initialRouteName: 'CustomerHome',
    screens: {
      CustomerHome: { screens: { Shops: 'shops', Repairs: 'repairs', History: 'history' } },
      ...DISCOVERY,
      WriteReview: 'repairs/:repairId/review',
      Devices: 'devices',
      Device: 'devices/:deviceId',
      ShareHistory: 'devices/:deviceId/share',
      ...SIGNED_IN,
    },
  },
  staff: {
    initialRouteName: 'StaffHome',
    screens: {
      StaffHome: { screens: { Queue: 'queue', InProgress: 'in-progress', OwnShop: 'shop' } },
      NewRepair: 'new-repair',
      WalkIn: 'repairs/:repairId/contact',
      Scan: 'scan',
      Records: 'records',
      Team: 'team',
      ShopPreview: 'shop/preview',
      PriceList: 'shop/prices',
      Stranded: 'shop/drop-offs',
      Reports: 'shop/reports',
      ReceivedReviews: 'shop/reviews',
      ShopPrices: SHOP_PRICES,
      ShopReviews: SHOP_REVIEWS,
      ShopEdit: `shop/${sectionOf(SHOP_SECTIONS)}`,
      ...SIGNED_IN,
    },
  },
};

// Made once, since React Navigation compiles the paths of each config that it has not seen.
const LINKING = Object.fromEntries(
  Object.entries(CONFIGS).map(([audience, config]): [string, LinkingOptions<Routes>] => [
    audience,
    { prefixes: PREFIXES, config: { path: 'app', ...config } },
  ]),
) as Record<Audience, LinkingOptions<Routes>>;

export const linkingFor = (audience: Audience) => LINKING[audience];

export const DELETION_PATH = `/app/${PUBLIC.DeleteData}`;

/** Undefined for a link that is not ours. */
export function pathOf(url: string | null): string | undefined {
  const prefix = PREFIXES.find((candidate) => url?.startsWith(candidate));
  return prefix && url?.slice(prefix.length);
}

/** Where a path leads for this audience, if anywhere. */
export const stateForPath = (path: string | undefined, audience: Audience) =>
  path ? getStateFromPath(path, linkingFor(audience).config) : undefined;

export const screenForPath = (path: string | undefined, audience: Audience) =>
  stateForPath(path, audience)?.routes.at(-1)?.name;

export const firstScreenOf = (audience: Audience) => ({
  routes: [{ name: CONFIGS[audience].initialRouteName }],
});
