import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  DEVICE_KINDS,
  listSlots,
  type Invite,
  type Move,
  type NewShop,
  type Repair,
  type Role,
  type Shop,
  type Status,
  type TypedDevice,
  type User,
} from '@mendlane/domain';
import { signUp, type Person, type Profile } from '../../dev/accounts';
import { approveShop } from '../../dev/approval';
import { readHours } from '../../dev/sample/shops/hours';
import type { Stack } from './stack';

type OwnedShop = Shop & { owner: Person };

interface RepairWanted {
  customer: Person;
  shop: OwnedShop;
  status?: Status;
  device?: Partial<TypedDevice>;
  issue?: string;
  preferredSlot?: Date;
}

// Always open, so that no test depends on the time of day.
const SHOP: NewShop = {
  name: 'Copper Trace Repair',
  addressText: '214 E 9th St, New York, NY 10003',
  country: 'US',
  lat: 40.7297,
  lng: -73.9882,
  hours: readHours('mon-sun 00:00-24:00'),
  deviceKinds: [...DEVICE_KINDS],
};

const REACHED_FROM: Record<Exclude<Status, 'submitted'>, Status> = {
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

export function usualMove(to: Status, shop: Shop): Move {
  if (to === 'declined') return { to, declineReason: 'We can’t get the part.' };
  if (to === 'info_needed') return { to, note: 'Has it been near any liquid?' };
  if (to !== 'accepted') return { to };
  return { to, confirmedSlot: listSlots(shop, new Date(Date.now() + DAY_MS))[0]?.toISOString() };
}

async function repair(wanted: RepairWanted): Promise<Repair> {
  const { customer, shop, status = 'submitted', device, ...booking } = wanted;
  if (status !== 'submitted') {
    const { id } = await repair({ ...wanted, status: REACHED_FROM[status] });
    const mover = status === 'cancelled' ? customer : shop.owner;
    return mover.post(`/repairs/${id}/status`, usualMove(status, shop));
  }
  return customer.post('/repairs', {
    id: randomUUID(),
    shopId: shop.id,
    device: { id: randomUUID(), kind: 'laptop', brand: 'Lenovo', model: 'ThinkPad X1', ...device },
    issue: 'The screen flickers when the lid moves.',
    ...booking,
  });
}

// Counted across tests, so that no late mail of one goes to someone in the next.
let people = 0;

/** Sets a test's scene through the API. */
export function createGiven(stack: Stack) {
  const person = (role: Role, name: string) => (profile?: Partial<Profile>) =>
    signUp(stack, { role, name, email: `${role}${++people}@mendlane.test`, ...profile });
  const staff = person('staff', 'Daniel Okafor');

  async function shop(
    wanted: Partial<NewShop> & { owner?: Person; approved?: boolean } = {},
  ): Promise<OwnedShop> {
    const { owner = await staff(), approved = true, ...details } = wanted;
    const created = await owner.post<Shop>('/shops', { ...SHOP, ...details });
    if (approved) await approveShop(stack.database.url, created.id);
    return { ...created, approved, owner };
  }

  async function technician({ id, owner }: OwnedShop, profile?: Partial<Profile>): Promise<Person> {
    const invited = await staff({ name: 'Priya Nair', ...profile });
    const invite = await owner.post<Invite>(`/shops/${id}/invites`, { email: invited.user.email });
    return { ...invited, user: await invited.post<User>(`/invites/${invite.id}/accept`) };
  }

  return { customer: person('customer', 'Maya Chen'), staff, technician, shop, repair };
}
