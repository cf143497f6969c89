import { STATUSES, type User } from '@mendlane/domain';
import { randomUUID } from 'node:crypto';
import { SETUP_SECTIONS, SHOP_SECTIONS } from '@/lib/shop/shopForm';
import { en } from '@/locales/en';
import type { Audience } from '@/navigation/audience';
import { aMessage, anOwner, aRepair, aShop, aUser } from './fixtures';
import { aPage, refuse } from './server';

const shop = aShop({
  collectedCount: 1250,
  rating: { average: 4, count: 1 },
  measuredTurnaroundHours: 30,
});
const owner = anOwner();
const AT = owner.createdAt;
const { device } = aRepair();
const WORK = {
  outcome: 'repaired',
  workDone: 'Replaced the display cable.',
  totalMinor: 129_900,
  lines: [{ kind: 'part' as const, description: 'Display cable', amountMinor: 129_900 }],
  warrantyDays: 90,
  warrantyUntil: '2999-01-01',
} satisfies Parameters<typeof aRepair>[0];

const repairs = STATUSES.map((status) =>
  aRepair({
    status,
    device,
    deviceId: device.id,
    messageCount: 1,
    preferredSlot: AT,
    ...(status === 'repairing' && { estimateMinor: 129_900, readyBy: '2999-01-01' }),
    ...((status === 'ready' || status === 'collected') && WORK),
  }),
);
const messages = repairs.map(({ id, status }) =>
  aMessage({ repairId: id, body: `A word while ${status}` }),
);
const droppedOffAtNight = aRepair({
  status: 'accepted',
  confirmedSlot: '2999-01-01T08:00:00.000Z',
  customer: { name: 'Nell Owl', phone: null },
});
const walkIn = aRepair({ status: 'checked_in', walkIn: true, awaitingClaim: true });
const invite = {
  id: randomUUID(),
  shopId: shop.id,
  email: 'bo@example.com',
  sentAt: AT,
  expiresAt: '2999-01-01T00:00:00.000Z',
  shopName: 'Uptown Fix',
  addressText: '2880 Broadway, New York',
  byName: 'Uma Patel',
  obstacle: null,
};
const elsewhere = {
  id: randomUUID(),
  date: '2025-06-14',
  services: ['battery'],
  shopName: 'A shop in Lisbon',
  summary: 'Battery replaced.',
};
const session = { id: randomUUID(), kind: 'app', deviceName: 'Pixel 8', current: true };

const review = {
  id: randomUUID(),
  repairId: repairs.find(({ status }) => status === 'collected')?.id,
  stars: 4,
  body: 'Quick, and fairly priced.',
  firstName: 'Ada',
  month: '2027-01',
  deviceKind: 'laptop',
  service: 'screen',
  edited: true,
  reply: 'Thank you.',
  hidden: false,
  report: 'waiting',
};
const reviewPage = { ...aPage([review]), rating: shop.rating, spread: [0, 0, 0, 1, 0] };

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const SUMS = 'taken refunded onOpen billed tax due toRefund leftOnCancelled'.split(' ');
const COUNTS = 'collected noShows cancelled declined online walkIns warrantyReturns'.split(' ');
const figures = {
  ...WEEK,
  ...Object.fromEntries(COUNTS.map((name) => [name, 1250])),
  money: ['USD', 'JPY'].map((currency) => ({
    currency,
    ...Object.fromEntries(SUMS.map((name) => [`${name}Minor`, 129_900])),
    methods: [{ method: 'cash', takenMinor: 129_900 }],
    takings: [
      { from: WEEK.from, to: WEEK.from, takenMinor: 130_000 },
      { from: WEEK.to, to: WEEK.to, takenMinor: -100 },
    ],
  })),
  turnaroundMinutes: 2600,
  services: [{ service: 'screen', count: 3 }],
  kinds: [{ kind: 'laptop', count: 3 }],
  technicians: [{ id: owner.id, name: '', count: 3 }],
};
const report = { ...figures, step: 'day', previous: figures, dueOnReady: [], madeAt: AT };

export const WORLD = { shops: [shop], repairs: [...repairs, droppedOffAtNight, walkIn], messages };

export const REPLIES = {
  'GET /shops/:id/report': report,
  'GET /shops/:id/reviews': reviewPage,
  'GET /shops/:id/received-reviews': reviewPage,
  'GET /repairs/:id/review': { review, obstacle: null },
  'GET /repairs/:id/shop-contact': { ...droppedOffAtNight.shop, standing: 'unlisted' },
  'GET /shops/:id/prices': {
    currency: 'USD',
    items: [{ kind: 'laptop', service: 'screen', model: 'XPS 13', fromMinor: 18_900, minutes: 90 }],
  },
  'GET /devices': aPage([device]),
  'GET /added-repairs': aPage([{ ...elsewhere, deviceId: device.id, photoPaths: [] }]),
  'GET /devices/:id/shares': { items: [] },
  'GET /devices/:id/history': {
    device,
    serialEnding: '9XQ7',
    serialRead: true,
    mayBeIncomplete: false,
    entries: [{ ...elsewhere, record: null }],
  },
  'GET /records': aPage(repairs.filter(({ closedAt }) => closedAt)),
  'GET /me/sessions': aPage([{ ...session, signedInAt: AT, lastUsedAt: AT }]),
  'GET /me/invites': aPage([]),
  'GET /repairs/:id/contact': {
    ...walkIn.customer,
    email: null,
    getsMail: false,
    trackingUrl: 'https://mendlane.example/track/a',
  },
  'POST /repairs/claim/preview': {
    token: 'a',
    reference: walkIn.reference,
    status: walkIn.status,
    createdAt: AT,
    shopName: shop.name,
    device,
  },
  'POST /repairs/scan': refuse('not_found'),
  'GET /me/deletion': {
    cancelled: [],
    atShop: [],
    warranties: [],
    records: 1,
    savedDevices: 1,
    shop: null,
    eraseFrom: AT,
    eraseBy: AT,
    version: 'a',
  },
  'GET /shops/:id/team': {
    members: [{ ...owner, role: 'owner', joinedAt: AT }],
    invites: [invite],
    news: ['joined', 'check_contact'].map((kind) => ({
      id: randomUUID(),
      kind,
      name: 'Bo',
      at: AT,
    })),
    version: 1,
  },
};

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

/** What the earlier steps of signing in and booking leave on the device. */
export const SETTINGS = {
  'code-sent': { email: 'ada@example.com', attemptId: randomUUID(), resendAt: 0 },
  'booking-draft': { id: randomUUID(), device, issue: 'It will not charge.', preferredSlot: null },
};
