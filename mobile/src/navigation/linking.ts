import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import Constants from 'expo-constants';
import { SETUP_SECTIONS, SHOP_SECTIONS } from '@/lib/shop/shopForm';
import { apiOrigin } from '@/platform/apiOrigin';
import type { Audience } from './audience';
import type { Routes } from './routes';

type Config = NonNullable<LinkingOptions<Routes>['config']>;

const PREFIXES = [`${String(Constants.expoConfig?.scheme)}://`, apiOrigin];
const sectionOf = (sections: readonly string[]) => `:section(${sections.join('|')})`;
const PUBLIC = { Privacy: 'privacy', DeleteData: 'delete-my-data', Credits: 'credits' };
const ACCOUNT = { Profile: 'profile', Sessions: 'profile/signed-in', ...PUBLIC };
const INVITE = 'invites/:inviteId';
const SIGNED_IN = { Repair: 'repairs/:repairId', Invite: INVITE, Updates: 'updates', ...ACCOUNT };

const CONFIGS: Record<Audience, Config> = {
  signedOut: {
    initialRouteName: 'Welcome',
    screens: { Welcome: 'welcome', Email: 'sign-in', Code: 'sign-in/code', ...PUBLIC },
  },
  departed: { screens: { Farewell: 'goodbye' } },
  newcomer: {
    initialRouteName: 'Role',
    screens: { Role: { path: 'start', alias: [INVITE] }, ...PUBLIC },
  },
  newBusiness: {
    screens: {
      ShopSetup: { path: `set-up/${sectionOf(SETUP_SECTIONS)}`, alias: [INVITE] },
      Invite: `profile/${INVITE}`,
      ...ACCOUNT,
    },
  },
  customer: {
    initialRouteName: 'CustomerHome',
    screens: {
      CustomerHome: { screens: { Shops: 'shops', Repairs: 'repairs', History: 'history' } },
      ShopsMap: 'map',
      ShopDetail: 'shops/:shopId',
      BookDevice: 'shops/:shopId/book',
      BookIssue: 'shops/:shopId/book/issue',
      BookReview: 'shops/:shopId/book/review',
      Devices: 'devices',
      Device: 'devices/:deviceId',
      ...SIGNED_IN,
    },
  },
  staff: {
    initialRouteName: 'StaffHome',
    screens: {
      StaffHome: { screens: { Queue: 'queue', InProgress: 'in-progress', OwnShop: 'shop' } },
      Records: 'records',
      Team: 'team',
      ShopPreview: 'shop/preview',
      Stranded: 'shop/drop-offs',
      ShopEdit: `shop/${sectionOf(SHOP_SECTIONS)}`,
      ...SIGNED_IN,
    },
  },
};

export const linkingFor = (audience: Audience): LinkingOptions<Routes> => ({
  prefixes: PREFIXES,
  config: { path: 'app', ...CONFIGS[audience] },
});

export const DELETION_LINK = `${apiOrigin}/app/${PUBLIC.DeleteData}`;

export const isPublicLink = (url: string | null): boolean =>
  stateForLink(url, 'signedOut')?.routes.some(({ name }) => name in PUBLIC) ?? false;

/** Where a link leads for this audience, if anywhere. */
export function stateForLink(url: string | null, audience: Audience) {
  const prefix = PREFIXES.find((candidate) => url?.startsWith(candidate));
  return url && prefix
    ? getStateFromPath(url.slice(prefix.length), linkingFor(audience).config)
    : undefined;
}
