import { randomUUID } from 'node:crypto';
import {
  ACTIVE_STATUSES,
  DAY_MS,
  isClosed,
  LIMITS,
  listSlots,
  type Repair,
} from '@mendlane/domain';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop } from '../support/repairs';
import { useServer } from '../support/server';
import { closeAsStaff, explore, follow, stateOf, type Act } from '../support/state-graph';

const WALK_MS = 180_000;

const server = useServer();
const start = server.clock.now();
let paths: Map<string, Act[]>;

type Shop = Awaited<ReturnType<typeof openShop>>;
type Hardship = (shop: Shop, repairs: Repair[]) => unknown;

const HARDSHIPS: Record<string, Hardship> = {
  async 'the shop has no slot to offer'({ staff, shopId }) {
    const closures = [{ from: '2027-03-01', to: '2027-04-30' }];
    const { body } = await staff.patch(`/shops/${shopId}`, { closures });
    expect(listSlots(body, server.clock.now())).toEqual([]);
  },
  async 'the shop has lost approval and dropped that kind of device'({ staff, shopId, approve }) {
    await approve(false);
    const { body } = await staff.patch(`/shops/${shopId}`, { deviceKinds: ['tablet'] });
    expect(body).toMatchObject({ approved: false, deviceKinds: ['tablet'] });
  },
  'every confirmed slot has passed': () => server.clock.advance(20 * DAY_MS),
  async 'the pickup code was mistyped many times'({ staff }, repairs) {
    for (const repair of repairs.filter(({ status }) => status === 'ready')) {
      for (let tries = 0; tries < 12; tries++) {
        const { body } = await move(staff, repair, 'collected', { pickupCode: '00000' });
        expect(body).toHaveProperty('error');
      }
    }
  },
  async 'a waiting repair has all the notes that it can hold'({ staff }, repairs) {
    const waiting = repairs.find(({ awaitingReply }) => awaitingReply);
    const note = () =>
      staff.post(`/repairs/${waiting?.id}/notes`, { id: randomUUID(), body: 'Rang again.' });
    for (let notes = 0; notes < LIMITS.staffNotes; notes++) await note();
    expect(await note()).toMatchObject(refusal(422, 'note_limit'));
  },
};

async function allAtOnce(shop: Shop, repairs: Repair[]) {
  for (const befall of Object.values(HARDSHIPS)) await befall(shop, repairs);
}

async function oneInEveryState({ staff, booking }: Shop): Promise<Repair[]> {
  const repairs: Repair[] = [];
  const left = [...paths.values()];
  while (left.length > 0) {
    const customer = await server.signUp('customer');
    for (const path of left.splice(0, LIMITS.activeRepairs)) {
      repairs.push(await follow({ staff, customer }, booking(), path));
    }
  }
  expect(repairs.map(stateOf)).toEqual([...paths.keys()]);
  return repairs;
}

beforeAll(async () => {
  const shop = await openShop(server);
  paths = await explore(shop, shop.booking);
}, WALK_MS);
beforeEach(() => void server.clock.set(start));

test('the walk finds every open status with every kind of estimate, and nothing else', () => {
  const expected = [...ACTIVE_STATUSES, 'info_needed awaiting a reply'].flatMap((status) =>
    ['no', 'unanswered', 'approved', 'declined'].map((kind) => `${status}, ${kind} estimate`),
  );
  expect(new Set(paths.keys())).toEqual(new Set([...expected, 'ready, lapsed estimate']));
});

test.each(Object.entries({ ...HARDSHIPS, 'all of these hold at once': allAtOnce }))(
  'a technician alone can close a repair from every state, when %s',
  async (_, befall) => {
    const shop = await openShop(server);
    const repairs = await oneInEveryState(shop);
    await befall(shop, repairs);

    const technician = await shop.hire('Tess Moreau');
    const stuck = [];
    for (const repair of repairs) {
      const left = await closeAsStaff(technician, repair);
      if (!isClosed(left.status)) stuck.push(stateOf(left));
    }
    expect(stuck).toEqual([]);
  },
  WALK_MS,
);
