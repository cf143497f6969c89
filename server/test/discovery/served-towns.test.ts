import type { ServedTown } from '@mendlane/domain';
import { beforeAll, expect, test } from 'vitest';
import { useDiscovery } from '../support/discovery';
import { openShop } from '../support/repairs';

const { server, ask } = useDiscovery();

const SITES = {
  brooklyn: ['US', 40.65, -73.95],
  harlem: ['US', 40.81, -73.945],
  flushing: ['US', 40.76, -73.83],
  newark: ['US', 40.735, -74.172],
  oakland: ['US', 37.804, -122.271],
  islington: ['GB', 51.536, -0.103],
  brixton: ['GB', 51.462, -0.115],
  kreuzberg: ['DE', 52.499, 13.403],
  shibuya: ['JP', 35.66, 139.7],
  desert: ['AU', -24, 125],
};

beforeAll(async () => {
  for (const [country, lat, lng] of Object.values(SITES))
    await openShop(server, { country, lat, lng });
});

const townsFor = async (query: object): Promise<ServedTown[]> =>
  (await ask('/towns', query)).body.items;

test('the best served cities come first, each with its boroughs but not its neighbours', async () => {
  const towns = await townsFor({});
  expect(towns.slice(0, 6).map(({ name, shopCount }) => `${name} ${shopCount}`)).toEqual([
    'New York City 3',
    'London 2',
    'Tokyo 1',
    'Berlin 1',
    'Oakland 1',
    'Newark 1',
  ]);
  expect(towns[0]?.label).toBe('New York City, New York, United States');
});

test('the preferred country comes first, unless there is a position', async () => {
  const firstTwo = async (query: object) =>
    (await townsFor(query)).slice(0, 2).map(({ name }) => name);
  expect(await firstTwo({ country: 'DE' })).toEqual(['Berlin', 'New York City']);
  expect(await firstTwo({ country: 'DE', lat: 34, lng: -118 })).toEqual(['Oakland', 'Newark']);
});

test('a search from a town reaches its shops, even one far out in the desert', async () => {
  const towns = await townsFor({});
  expect(towns).toHaveLength(7);
  for (const { lat, lng, shopCount } of towns) {
    expect((await ask('/shops', { lat, lng })).body.nearby).toBeGreaterThanOrEqual(shopCount);
  }
});
