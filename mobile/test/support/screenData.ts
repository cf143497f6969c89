import { STATUSES } from '@mendlane/domain';
import { randomUUID } from 'node:crypto';
import { aMessage, anOwner, aRepair, aShop } from './fixtures';
import { aPage, refuse } from './server';

export const shop = aShop({
  collectedCount: 1250,
  rating: { average: 4, count: 1 },
  measuredTurnaroundHours: 30,
});
export const owner = anOwner();
const AT = owner.createdAt;
export const { device } = aRepair();
export const WORK = {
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
export const messages = repairs.map(({ id, status }) =>
  aMessage({ repairId: id, body: `A word while ${status}` }),
);
export const droppedOffAtNight = aRepair({
  status: 'accepted',
  confirmedSlot: '2999-01-01T08:00:00.000Z',
  customer: { name: 'Nell Owl', phone: null },
});
export const walkIn = aRepair({ status: 'checked_in', walkIn: true, awaitingClaim: true });
export const invite = {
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
export const elsewhere = {
  id: randomUUID(),
  date: '2025-06-14',
  services: ['battery'],
  shopName: 'A shop in Lisbon',
  summary: 'Battery replaced.',
};
export const session = { id: randomUUID(), kind: 'app', deviceName: 'Pixel 8', current: true };

export const review = {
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
export const report = { ...figures, step: 'day', previous: figures, dueOnReady: [], madeAt: AT };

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

/** What the earlier steps of signing in and booking leave on the device. */
export const SETTINGS = {
  'code-sent': { email: 'ada@example.com', attemptId: randomUUID(), resendAt: 0 },
  'booking-draft': { id: randomUUID(), device, issue: 'It will not charge.', preferredSlot: null },
};
