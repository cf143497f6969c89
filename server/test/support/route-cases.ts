import { randomUUID } from 'node:crypto';
import { photoForm } from './photos';
import { newDevice } from './repairs';
import { POSITION, type Scene } from './scene';

type Call = [url: string, body?: object];

export interface RouteCase {
  /** Who may make the call, which must then succeed. With `anyone` it needs no session. */
  by: 'anyone' | 'customer' | 'staff' | 'founder' | 'joiner' | 'decliner';
  /** Left out, it is the route's own path. */
  call?: (scene: Scene) => Call;
  /** What another customer and another shop's staff get: one status, or one each. */
  others: number | [customer: number, staff: number];
}

const at = `lat=${POSITION.lat}&lng=${POSITION.lng}`;
const note = () => ({ id: randomUUID(), body: 'One more thing.' });
const open =
  (path = '', body?: object) =>
  (s: Scene): Call => [`/repairs/${s.repair.id}${path}`, body];
const closed =
  (path: string, body?: object) =>
  (s: Scene): Call => [`/repairs/${s.record.id}${path}`, body];
const device =
  (path = '', body?: object) =>
  (s: Scene): Call => [`/devices/${s.record.device.id}${path}`, body];
const shop =
  (body?: object) =>
  (s: Scene): Call => [`/shops/${s.shopId}`, body];
const lookUp = (url: string): RouteCase => ({ by: 'customer', call: () => [url], others: 200 });
const only = (by: RouteCase['by'], call: RouteCase['call']): RouteCase => ({
  by,
  call,
  others: 404,
});

/** One entry for each route. The access and log tests fail on a route that has none. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  'GET /': { by: 'anyone', others: 302 },
  'GET /app': { by: 'anyone', others: 302 },
  'GET /app/*': { by: 'anyone', call: () => ['/app/profile'], others: 200 },
  'GET /health': { by: 'anyone', others: 200 },
  'GET /about': { by: 'anyone', others: 200 },
  'GET /time-zones': { by: 'anyone', others: 200 },
  'GET /openapi.json': { by: 'anyone', others: 200 },
  'GET /map/:z/:x/:y': { by: 'anyone', call: () => ['/map/2/1/1'], others: 200 },
  'GET /fonts/plus-jakarta-sans-500.ttf': { by: 'anyone', others: 200 },
  'GET /fonts/plus-jakarta-sans-800.ttf': { by: 'anyone', others: 200 },
  'GET /unsubscribe/:token': { by: 'anyone', call: (s) => [s.unsubscribePath], others: 200 },
  'POST /unsubscribe/:token': { by: 'anyone', call: (s) => [s.unsubscribePath], others: 200 },

  'POST /auth/code': {
    by: 'anyone',
    call: () => ['/auth/code', { email: `${randomUUID()}@example.com` }],
    others: 202,
  },
  'POST /auth/verify': { by: 'anyone', call: (s) => ['/auth/verify', s.codes.pop()], others: 200 },
  'GET /me': { by: 'customer', others: 200 },
  'PATCH /me': { by: 'customer', call: () => ['/me', { name: 'Noor Haddad' }], others: 200 },
  'GET /me/data.zip': { by: 'customer', others: 200 },
  'GET /me/deletion': { by: 'customer', others: 200 },
  'GET /me/sessions': { by: 'customer', others: 200 },

  'GET /places': lookUp('/places?q=Brooklyn'),
  'GET /geocode': {
    by: 'staff',
    call: () => [`/geocode?addressText=200 Canal St 10013&country=US&${at}`],
    others: [403, 200],
  },
  'GET /suggestions': lookUp(`/suggestions?q=Canal&${at}`),
  'GET /towns': lookUp(`/towns?${at}`),
  'GET /shops': lookUp(`/shops?${at}`),
  'GET /shops/map': lookUp(`/shops/map?west=-75&south=40&east=-73&north=41&zoom=8&${at}`),
  'GET /shops/:id': { by: 'customer', call: shop(), others: 200 },
  'POST /shops': { by: 'founder', call: (s) => ['/shops', s.newShop], others: [403, 422] },
  'PATCH /shops/:id': only('staff', shop({ name: 'Canal Fixers' })),

  'GET /shops/:id/team': only('staff', (s) => [`/shops/${s.shopId}/team`]),
  'POST /shops/:id/invites': only('staff', (s) => [
    `/shops/${s.shopId}/invites`,
    { email: `${randomUUID()}@example.com` },
  ]),
  'DELETE /shops/:id/news/:newsId': only('staff', (s) => [
    `/shops/${s.shopId}/news/${randomUUID()}`,
  ]),
  'GET /me/invites': { by: 'joiner', others: 200 },
  'POST /invites/:id/resend': only('staff', (s) => [`/invites/${s.invites.spare}/resend`]),
  'DELETE /invites/:id': only('staff', (s) => [`/invites/${s.invites.spare}`]),
  'POST /invites/:id/accept': only('joiner', (s) => [`/invites/${s.invites.joiner}/accept`]),
  'POST /invites/:id/decline': only('decliner', (s) => [`/invites/${s.invites.decliner}/decline`]),

  'GET /devices': { by: 'customer', others: 200 },
  'PUT /devices/:id': {
    by: 'customer',
    call: device('', newDevice({ id: undefined })),
    others: [404, 403],
  },
  'PATCH /devices/:id': only('customer', device('', { serial: 'PF3ZK81D' })),
  'GET /devices/:id/history.pdf': only('customer', device('/history.pdf')),

  'GET /repairs': lookUp('/repairs?threads=true'),
  'POST /repairs': { by: 'customer', call: (s) => ['/repairs', s.booking()], others: [201, 403] },
  'GET /repairs/:id': only('customer', open()),
  'GET /repairs/:id/shop': only('customer', open('/shop')),
  'POST /repairs/:id/status': only('staff', open('/status', { to: 'repairing' })),
  'POST /repairs/:id/estimate/answer': only(
    'customer',
    open('/estimate/answer', { decision: 'approved', amountMinor: 9000 }),
  ),
  'POST /repairs/:id/estimate/answer/withdraw': only('staff', (s) => [
    `/repairs/${s.expected.id}/estimate/answer/withdraw`,
    s.quoted,
  ]),
  'POST /repairs/:id/estimate': only('staff', open('/estimate', { estimateMinor: 9900 })),
  'POST /repairs/:id/ready-by': only('staff', open('/ready-by', { readyBy: '2027-03-05' })),
  'POST /repairs/:id/reschedule': only('customer', (s) => [
    `/repairs/${s.expected.id}/reschedule`,
    { confirmedSlot: '2027-03-03T15:00:00.000Z' },
  ]),
  'POST /repairs/:id/notes': only('staff', (s) => open('/notes', note())(s)),
  'POST /photos': { by: 'customer', call: () => ['/photos', photoForm()], others: 201 },
  'GET /photos/:id': only('staff', (s) => [s.photoPath]),
  'POST /repairs/:id/read': only('customer', open('/read', { events: 1, messages: 1 })),
  'POST /repairs/read': {
    by: 'staff',
    call: (s) => ['/repairs/read', { marks: [{ repairId: s.repair.id, events: 1, messages: 1 }] }],
    others: 204,
  },
  'GET /repairs/:id/messages': only('customer', open('/messages')),
  'POST /repairs/:id/messages': only('customer', (s) => open('/messages', note())(s)),

  'GET /records': { by: 'staff', others: 200 },
  'GET /records.csv': { by: 'staff', others: 200 },
  'GET /repairs/:id/record.pdf': only('customer', closed('/record.pdf')),
  'POST /repairs/:id/addenda': only('staff', (s) => closed('/addenda', note())(s)),

  // Cases run in order on one scene, so those that take something away come last.
  'DELETE /shops/:id/staff/:userId': only('staff', (s) => [
    `/shops/${s.shopId}/staff/${s.leaver.user.id}`,
  ]),
  'POST /shops/:id/owner': only('staff', (s) => [
    `/shops/${s.shopId}/owner`,
    { userId: s.heir.user.id },
  ]),
  'DELETE /devices/:id': { by: 'customer', call: device(), others: 204 },
  'DELETE /me/sessions/:id': only('customer', (s) => [`/me/sessions/${s.sessionId}`]),
  'DELETE /me/sessions': { by: 'customer', others: 204 },
  'POST /auth/sign-out': { by: 'customer', others: 204 },
  'POST /me/deletion': { by: 'decliner', others: 202 },
};
