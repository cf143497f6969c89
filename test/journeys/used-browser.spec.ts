import { storedSession } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/page-time';
import { field, goOffline, shown } from '../support/steps';
import { applyOptions } from '../support/tab-options';

const TYPED = 'Is it ready yet?';

test('a used browser keeps nothing of its last test', async ({ given, stack, pool }) => {
  const customer = await given.customer();
  const { id } = await given.repair({ customer, shop: await given.shop() });
  const used = await pool.lend();
  await applyOptions(used, {
    storageState: await storedSession(stack.origin, customer),
    permissions: ['geolocation'],
    viewport: { width: 320, height: 568 },
  });
  await used.goto(`./repairs/${id}`);
  await goOffline(used);
  await field(used, /^Message/).fill(TYPED);
  await used.keyboard.press('Enter');
  await expect(field(used, /^Message/)).toBeEmpty();
  await expect(shown(used, TYPED)).toBeVisible();
  await used.evaluate(() => caches.open('photos'));
  await setPageTime(used, 0);

  await pool.takeBack(used.context());
  const tab = await pool.lend();
  expect(tab.context()).toBe(used.context());
  const found = await tab.evaluate(async () => ({
    stored: [
      ...Object.keys({ ...localStorage, ...sessionStorage }),
      ...(await caches.keys()),
      ...(await indexedDB.databases()),
      ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
    ],
    locks: (await navigator.locks.query()).held,
    mayLocate: (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
    isOnline: navigator.onLine,
    year: new Date().getUTCFullYear(),
    width: innerWidth,
  }));
  await pool.takeBack(tab.context());

  const year = new Date().getUTCFullYear();
  expect(found).toEqual({
    stored: [],
    locks: [],
    mayLocate: false,
    isOnline: true,
    year,
    width: 390,
  });
  expect(await stack.sql('select id from messages')).toEqual([]);
});
