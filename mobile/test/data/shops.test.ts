import '@/lib/i18n';
import { useUser } from '@context/SessionContext';
import { act, waitFor } from '@testing-library/react-native';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { useShopResults } from '@/hooks/discovery/useShopResults';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useCreateShop, useSaveShop } from '@/hooks/shop/useShopChanges';
import { useOwnShop, useShop } from '@/hooks/useShops';
import { device } from '../support/device';
import { anOwner, aShop, aUser } from '../support/fixtures';
import { renderData, settle } from '../support/renderData';
import { aPage, refuse, server } from '../support/server';

const origin = { lat: -16.8, lng: 179.95 };
const far = aShop({ name: 'Far', lat: -16.8, lng: 179.5 });
const near = aShop({ name: 'Near', lat: -16.8, lng: -179.95 });
const phonesOnly = aShop({ name: 'Phones', ...origin, deviceKinds: ['smartphone'] });

beforeEach(() => {
  Object.assign(device.location, { permission: 'granted', position: origin });
});

async function browse() {
  const view = await renderData(() => useShopResults(), {
    user: aUser(),
    shops: [far, near, phonesOnly],
  });
  await waitFor(() => expect(view.result.current.data).toHaveLength(3));
  // The feed starts once the database is open.
  await waitFor(() => expect(server.calls('GET /repairs')).not.toEqual([]));
  await settle();
  view.unmount();
}

test('shops load a page at a time', async () => {
  server.on('GET /shops', ({ query }) => (query.cursor ? aPage([far]) : aPage([near], 'more')));
  const { result } = await renderData(() => useShopResults(), { user: aUser() });
  await waitFor(() => expect(result.current).toMatchObject({ data: [near], hasMore: true }));
  await act(async () => result.current.loadMore());
  await waitFor(() => expect(result.current).toMatchObject({ data: [near, far], hasMore: false }));
  expect(server.calls('GET /shops')[1]?.query).toEqual({
    ...origin,
    sort: 'nearest',
    anyDistance: true,
    cursor: 'more',
  });
});

test('offline, shops seen before are filtered and listed nearest first', async () => {
  await browse();
  device.online = false;
  const { result } = await renderData(() => ({
    list: useShopResults(),
    filters: useShopFilters(),
    one: useShop(far.id),
  }));
  await act(async () => result.current.filters.change({ kind: 'laptop' }));
  await waitFor(() => expect(result.current.list.data).toEqual([near, far]));
  expect(result.current.list.savedAt).toEqual(expect.any(Date));
  expect(result.current.one.data).toEqual(far);

  server.on('GET /shops', aPage([near]));
  await device.setOnline(true);
  await waitFor(() => expect(result.current.list.data).toEqual([near]));
});

test('a shop that the server no longer shows is forgotten', async () => {
  await browse();
  server.on('GET /shops/:id', refuse('not_found'));
  const view = await renderData(() => useShop(near.id));
  await waitFor(() => expect(view.result.current.error).toMatchObject({ code: 'not_found' }));
  expect(view.result.current.data).toBeUndefined();
  view.unmount();

  device.online = false;
  const { result } = await renderData(() => useShopResults());
  await waitFor(() => expect(result.current.data).toEqual([phonesOnly, far]));
});

test('creating a shop makes its owner and starts its queue, and an edit shows at once', async () => {
  const shop = aShop({ approved: false });
  server.on('POST /shops', shop);
  server.on('PATCH /shops/:id', ({ body }) => ({ ...shop, ...body }));
  const { result } = await renderData(
    () => ({
      user: useUser(),
      own: useOwnShop(),
      queue: useRepairs(),
      create: useCreateShop(),
      change: useSaveShop(shop.id, { onSaved: jest.fn() }),
    }),
    { user: anOwner({ shopId: null, shopRole: null }), shops: [shop] },
  );
  await act(() => result.current.create.mutateAsync(shop));
  await waitFor(() => expect(result.current.queue.data).toEqual([]));
  expect(result.current).toMatchObject({ user: anOwner(), own: { data: shop } });

  await act(async () => result.current.change.save(shop, { name: 'Renamed' }));
  await waitFor(() => expect(result.current.own.data?.name).toBe('Renamed'));
});
