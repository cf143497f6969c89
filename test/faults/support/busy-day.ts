import type { Feed, Repair } from '@mendlane/domain';
import { randomLcg } from 'd3-random';
import { expect, onTestFinished } from 'vitest';
import type { Person } from '../../../dev/accounts';
import type { createGiven } from '../../support/given';
import { PATIENTLY, persistentClient, type Deployment } from './deployment';
import { playRepair, type Acknowledged } from './write-load';

const CUSTOMERS = 6;

/** Two shops and their customers write without a pause, each with an app that follows the feed. */
export async function startBusyDay({ servers }: Deployment, given: ReturnType<typeof createGiven>) {
  const ended = new AbortController();
  onTestFinished(() => ended.abort());
  const clientOf = (person: Person) => persistentClient(servers, person, ended.signal);

  const shops = [await given.shop(), await given.shop()];
  const visits = await Promise.all(
    Array.from({ length: CUSTOMERS }, async (_, index) => ({
      customer: await given.customer(),
      shop: shops[index % shops.length],
      repairs: [] as Acknowledged[],
    })),
  );
  const people = [...shops.map(({ owner }) => owner), ...visits.map(({ customer }) => customer)];
  const apps = await Promise.all(
    people.map(async (person) => ({
      person,
      start: (await person.get<Feed>('/repairs')).since,
      cache: {} as Record<string, Repair>,
    })),
  );

  const following = apps.map(async ({ person, start, cache }) => {
    const send = clientOf(person);
    for (let since = start; ;) {
      const { body } = await send<Feed>('GET', `/repairs?wait=5&since=${since}`);
      expect(body).toMatchObject({ reset: false });
      for (const repair of body.items) cache[repair.id] = repair;
      since = body.since;
    }
  });

  let writes = 0;
  let open = true;
  const writing = Promise.all(
    visits.map(async ({ customer, shop, repairs }, seed) => {
      const clients = { customer: clientOf(customer), staff: clientOf(shop.owner) };
      const cast = { ...clients, shop, random: randomLcg(seed + 1), onWrite: () => writes++ };
      while (open) repairs.push(await playRepair(cast));
    }),
  );

  // Followers never finish, so this settles only by failing.
  const failure = Promise.all([writing, ...following]);
  failure.catch(() => undefined);

  return {
    visits,
    apps,
    async moreWrites(count = 40) {
      const target = writes + count;
      await Promise.race([failure, expect.poll(() => writes, PATIENTLY).toBeGreaterThan(target)]);
    },
    /** Lets the repairs under way reach collection. */
    async close() {
      open = false;
      await Promise.race([failure, writing]);
    },
  };
}

export type BusyDay = Awaited<ReturnType<typeof startBusyDay>>;
