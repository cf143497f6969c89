import { randomUUID } from 'node:crypto';
import { DAY_MS, listSlots, type Repair, type Shop, type Status } from '@mendlane/domain';
import { expect } from 'vitest';
import { photoForm } from '../../../server/test/support/photos';
import { newDevice } from '../../../server/test/support/repairs';
import type { PersistentClient } from './deployment';

export const MOVES: Status[] = [
  'accepted',
  'checked_in',
  'diagnosing',
  'repairing',
  'ready',
  'collected',
];

/** What the servers said that they had saved. */
export interface Acknowledged {
  id: string;
  reference: string;
  photoPaths: string[];
  messages: { id: string; body: string; photoPath: string | null }[];
}

interface Cast {
  customer: PersistentClient;
  staff: PersistentClient;
  shop: Shop;
  random: () => number;
  onWrite: () => void;
}

/** Takes one repair from booking to collection, with photos and messages on the way. */
export async function playRepair(cast: Cast): Promise<Acknowledged> {
  const { customer, staff, shop, random, onWrite } = cast;

  async function create<Body>(who: PersistentClient, path: string, content: object) {
    const { status, body, repeated } = await who<Body>('POST', path, content);
    expect(status, `${path}: ${JSON.stringify(body)}`).toBeOneOf(repeated ? [200, 201] : [201]);
    onWrite();
    return body;
  }
  const upload = async (who: PersistentClient) =>
    (await create<{ path: string }>(who, '/photos', photoForm())).path;

  const id = randomUUID();
  const photoPaths = [await upload(customer)];
  const booking = {
    id,
    shopId: shop.id,
    device: newDevice(),
    issue: 'It will not start.',
    photoPaths,
  };
  const { reference } = await create<Repair>(customer, '/repairs', booking);
  const [slot] = listSlots(shop, new Date(Date.now() + 2 * DAY_MS));
  const messages: Acknowledged['messages'] = [];

  for (const to of MOVES) {
    while (random() < 0.5) {
      const who = random() < 0.5 ? customer : staff;
      const photoPath = random() < 0.3 ? await upload(who) : null;
      const message = { id: randomUUID(), body: `Message ${messages.length + 1}`, photoPath };
      await create(who, `/repairs/${id}/messages`, message);
      messages.push(message);
    }
    const move = { to, confirmedSlot: to === 'accepted' ? slot : undefined };
    const moved = await staff('POST', `/repairs/${id}/status`, move);
    // A move has no id. One whose answer was lost is refused, with the repair as it left it.
    const madeEarlier = moved.repeated && moved.status === 409;
    expect(moved.body).toMatchObject(madeEarlier ? { repair: { status: to } } : { status: to });
    onWrite();
  }
  return { id, reference, photoPaths, messages };
}
