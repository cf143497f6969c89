import { type User } from '@mendlane/domain';
import { SETUP_SECTIONS, SHOP_SECTIONS } from '@/lib/shop/shopForm';
import { en } from '@/locales/en';
import type { Audience } from '@/navigation/audience';
import { anOwner, aUser } from './fixtures';
import {
  device,
  droppedOffAtNight,
  elsewhere,
  invite,
  messages,
  owner,
  review,
  session,
  shop,
  walkIn,
  WORK,
} from './screenData';
import { aPage } from './server';

export interface ScreenCase {
  route: string;
  path: string;
  /** Text that is there only once the screen has its content. */
  shows: string;
  replies?: Record<string, object>;
}

const at = (route: string, path: string, shows: string): ScreenCase => ({ route, path, shows });

const invited = (folder = '') => ({
  ...at('Invite', `${folder}invites/${invite.id}`, invite.shopName),
  replies: { 'GET /me/invites': aPage([invite]) },
});

const PUBLIC = [
  at('Privacy', 'privacy', en.privacy.heading),
  at('DeleteData', 'delete-my-data', en.deletion.terms.locked.title),
  at('Credits', 'credits', en.credits.geoNames.name),
];
const DISCOVERY = [
  at('Shops', 'shops', shop.name),
  at('ShopsMap', 'map', shop.name),
  at('ShopReviews', `shops/${shop.id}/reviews`, review.body),
  at('ShopDetail', `shops/${shop.id}`, '1,250'),
  at('ShopPrices', `shops/${shop.id}/prices`, 'XPS 13'),
  at('BookIssue', `shops/${shop.id}/book/issue`, en.slots.anyTime),
  at('BookReview', `shops/${shop.id}/book/review`, 'It will not charge.'),
];
const ACCOUNT = [
  at('Claim', 'claim/a', en.claim.help),
  at('Profile', 'profile', '@example.com'),
  at('Sessions', 'profile/signed-in', session.deviceName),
  ...PUBLIC,
];
const BOTH_SIDES = [
  ...messages.map(({ repairId, body }) => at('Repair', `repairs/${repairId}`, body)),
  at('Tag', 'tags/ML-AAAA-AA', en.scan.notFound),
  at('Updates', 'updates', device.model),
  invited(),
  ...ACCOUNT,
];

/** Two are left out, since no link leads to their one screen. */
export const AUDIENCES: Record<
  Exclude<Audience, 'departed' | 'cannotBook'>,
  { user?: User; cases: ScreenCase[] }
> = {
  signedOut: {
    cases: [
      ...DISCOVERY,
      at('BookDevice', `shops/${shop.id}/book`, en.booking.device.kind),
      at('Welcome', 'welcome', en.welcome.find.title),
      at('Email', 'sign-in', en.signIn.emailQuestion),
      at('Code', 'sign-in/code', en.signIn.codeQuestion),
      ...PUBLIC,
    ],
  },
  newcomer: {
    user: aUser({ role: null }),
    cases: [at('Role', 'start', en.role.question), ...PUBLIC],
  },
  newBusiness: {
    user: anOwner({ shopId: null, shopRole: null }),
    cases: [
      ...SETUP_SECTIONS.map((name) =>
        at('ShopSetup', `set-up/${name}`, en.shopForm[name].question),
      ),
      invited('profile/'),
      ...ACCOUNT,
    ],
  },
  customer: {
    user: aUser(),
    cases: [
      ...DISCOVERY,
      at('Repairs', 'repairs', device.model),
      at('History', 'history', WORK.workDone),
      at('BookDevice', `shops/${shop.id}/book`, device.model),
      at('WriteReview', `repairs/${review.repairId}/review`, en.reviewForm.public.title),
      at('Devices', 'devices', device.model),
      at('Device', `devices/${device.id}`, WORK.workDone),
      at('ShareHistory', `devices/${device.id}/share`, elsewhere.summary),
      ...BOTH_SIDES,
    ],
  },
  staff: {
    user: owner,
    cases: [
      at('Queue', 'queue', device.model),
      at('InProgress', 'in-progress', device.model),
      at('NewRepair', 'new-repair', en.newRepair.more),
      at('WalkIn', `repairs/${walkIn.id}/contact`, en.walkIn.link.help),
      at('Scan', 'scan', en.scan.help),
      at('OwnShop', 'shop', shop.name),
      at('Records', 'records', WORK.workDone),
      at('ShopReviews', `shops/${shop.id}/reviews`, review.body),
      at('ReceivedReviews', 'shop/reviews', review.body),
      at('Reports', 'shop/reports', '1.8 days'),
      at('Team', 'team', invite.email),
      at('ShopPreview', 'shop/preview', '1,250'),
      at('ShopPrices', `shops/${shop.id}/prices`, 'XPS 13'),
      at('PriceList', 'shop/prices', 'XPS 13'),
      at('Stranded', 'shop/drop-offs', droppedOffAtNight.customer.name),
      ...SHOP_SECTIONS.map((name) => at('ShopEdit', `shop/${name}`, en.shopForm[name].help)),
      ...BOTH_SIDES,
    ],
  },
};
