import {
  DEVICE_KINDS,
  isClosed,
  WEEKDAYS,
  type Hours,
  type Message,
  type Repair,
  type Shop,
  type Status,
  type StatusEvent,
  type User,
} from '@mendlane/domain';
import { randomUUID } from 'node:crypto';

const AT = '2027-01-04T15:00:00.000Z';
const CUSTOMER = { id: randomUUID(), name: 'Ada Okafor' };
const STAFF = { id: randomUUID(), name: 'Sam Reyes' };
const SHOP_ID = randomUUID();

export const aUser = (changes: Partial<User> = {}): User => ({
  ...CUSTOMER,
  role: 'customer',
  email: 'ada@example.com',
  phone: null,
  notifyEnabled: true,
  shopId: null,
  shopRole: null,
  createdAt: AT,
  ...changes,
});

/** The owner of `aShop()`. */
export const anOwner = (changes: Partial<User> = {}): User =>
  aUser({
    ...STAFF,
    role: 'staff',
    email: 'sam@example.com',
    shopId: SHOP_ID,
    shopRole: 'owner',
    ...changes,
  });

/** Given a name, it is another shop with its own id. */
export const aShop = (changes: Partial<Shop> = {}): Shop => ({
  id: changes.name ? randomUUID() : SHOP_ID,
  name: 'Flatiron Fix',
  addressText: '12 W 23rd St, New York, NY 10010',
  country: 'US',
  lat: 40.7415,
  lng: -73.9903,
  pinPrecision: 'door',
  phone: '+12125550142',
  hours: Object.fromEntries(WEEKDAYS.map((day) => [day, [['09:00', '17:00']]])) as Hours,
  closures: [],
  timezone: 'America/New_York',
  currency: 'USD',
  deviceKinds: [...DEVICE_KINDS],
  turnaroundDays: 2,
  turnaroundNote: null,
  collectedCount: 0,
  measuredTurnaroundHours: null,
  warrantyDays: 90,
  rating: { average: null, count: 0 },
  approved: true,
  suspended: false,
  ...changes,
});

const COMES_AFTER: Record<Status, Status | null> = {
  submitted: null,
  accepted: 'submitted',
  checked_in: 'accepted',
  diagnosing: 'checked_in',
  info_needed: 'diagnosing',
  repairing: 'diagnosing',
  ready: 'repairing',
  collected: 'ready',
  cancelled: 'submitted',
  declined: 'submitted',
};

function eventsUpTo(to: Status, repairId: string): StatusEvent[] {
  const from = COMES_AFTER[to];
  const byRole = to === 'submitted' || to === 'cancelled' ? 'customer' : 'staff';
  const { id: byUserId, name: byName } = byRole === 'customer' ? CUSTOMER : STAFF;
  const details = { note: null, readyBy: null, confirmedSlot: null, estimateMinor: null, at: AT };
  return [
    ...(from ? eventsUpTo(from, repairId) : []),
    { id: randomUUID(), repairId, kind: 'move', from, to, byUserId, byName, byRole, ...details },
  ];
}

/** A repair of `aUser()` at `aShop()`, with the timeline that leads to its status. */
export function aRepair(changes: Partial<Repair> = {}): Repair {
  const { id = randomUUID(), status = 'submitted' } = changes;
  const { name, addressText, phone, lat, lng, pinPrecision, timezone } = aShop();
  const deviceId = randomUUID();
  const events = eventsUpTo(status, id);
  return {
    id,
    reference: 'ML-7K42-Q9',
    status,
    customerId: CUSTOMER.id,
    shopId: SHOP_ID,
    deviceId,
    customer: { name: CUSTOMER.name, phone: null },
    shop: { name, addressText, phone, lat, lng, pinPrecision, timezone },
    device: { id: deviceId, kind: 'laptop', brand: 'Lenovo', model: 'ThinkPad X1', serial: null },
    issue: 'The screen flickers when the lid moves.',
    photoPaths: [],
    preferredSlot: null,
    confirmedSlot: events.some(({ to }) => to === 'accepted') ? AT : null,
    estimateMinor: null,
    currency: 'USD',
    estimateDecision: null,
    approvedMinor: null,
    intake: null,
    outcome: null,
    workDone: null,
    lines: [],
    services: [],
    summary: null,
    discountMinor: 0,
    tax: null,
    taxMinor: 0,
    totalMinor: null,
    payments: [],
    paidMinor: 0,
    dueMinor: changes.totalMinor ?? null,
    receiptNumber: null,
    taxNumber: null,
    warrantyMonths: null,
    warrantyDays: null,
    warrantyUntil: null,
    follows: null,
    addenda: [],
    readyBy: null,
    declineReason: null,
    awaitingReply: status === 'info_needed',
    otherSideGone: false,
    events,
    messageCount: 0,
    unread: 0,
    seen: { events: events.length, messages: 0, addenda: 0 },
    version: events.length,
    createdAt: AT,
    updatedAt: AT,
    closedAt: isClosed(status) ? AT : null,
    ...changes,
  };
}

export const aMessage = (changes: Partial<Message> & Pick<Message, 'repairId'>): Message => ({
  id: randomUUID(),
  position: 1,
  kind: 'text',
  senderId: STAFF.id,
  senderName: STAFF.name,
  senderRole: 'staff',
  body: 'We have the part in stock.',
  photoPath: null,
  at: AT,
  readAt: null,
  ...changes,
});
