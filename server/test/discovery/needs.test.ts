import { HOUR_MS } from '@mendlane/domain';
import { beforeAll, expect, test } from 'vitest';
import { useDiscovery } from '../support/discovery';

const { server, stock, stockPrices, ask } = useDiscovery();

const LISTS = [
  {
    smartphone: ['iPhone 13', 'iPhone 13 Pro', 'Galaxy S23', 'Galaxy S23+', 'Moto G Power'],
    smartwatch: ['Galaxy Watch 6'],
    macbook: ['MacBook Air M2'],
  },
  { smartphone: ['iPhone 13', 'OnePlus 12', 'Xiaomi 12', 'Samsung Galaxy S23'] },
  { smartphone: ['Pixel 8'] },
];

beforeAll(async () => {
  const deviceKinds = ['smartphone', 'smartwatch', 'macbook'];
  const shops = await stock(LISTS.map((_, at) => ({ deviceKinds, approved: at < 2 })));
  await stockPrices(
    shops.flatMap(({ id: shopId, currency }, at) =>
      Object.entries(LISTS[at]).flatMap(([kind, models]) =>
        models.map((model) => ({ shopId, currency, kind, model, service: 'screen', fromMinor: 1 })),
      ),
    ),
  );
});

/** "!" marks the one that Enter takes. */
const needsFor = async (q: string) =>
  (await ask('/suggestions', { q })).body.needs.map(({ kind, model, service, clearlyBest }) =>
    [model ?? kind, service, clearlyBest && '!'].filter(Boolean).join(' '),
  );

test.each([
  'iphone 13 screen',
  'SCREEN iPhone 13',
  'iphone 13 cracked screen',
  'iphone screen 13',
  '13 iphone screen',
  'iphone13 scr',
  'i-phone 13 · Screens',
  'ｉＰｈｏｎｅ　１３ screen',
  'pantalla iphone 13',
  'iphone13画面',
  'ｉＰｈｏｎｅ　１３画面修理',
])('“%s” suggests that model and service', async (q) => {
  expect(await needsFor(q)).toEqual(['iPhone 13 screen !', 'iPhone 13 Pro screen']);
});

test.each([
  ['iphone 13 pro battery', ['iPhone 13 Pro battery !']],
  ['iphone 13 pro', ['iPhone 13 Pro !', 'iPhone 13 Pro screen']],
  ['iphone 13 pro s', ['iPhone 13 Pro screen', 'iPhone 13 Pro sound']],
  ['iph', ['iPhone 13', 'iPhone 13 Pro']],
  ['s23+ liquid damage', ['Galaxy S23+ liquid']],
  ['samsung galaxy s23 camera', ['Samsung Galaxy S23 camera !', 'Samsung Galaxy S23+ camera']],
  ['apple iphone13 scr', ['Apple iPhone 13 screen !', 'Apple iPhone 13 Pro screen']],
  ['iphone 13 pro screen nothing', ['iPhone 13 Pro screen !']],
  ['xiaomi 12 screen', ['Xiaomi 12 screen !']],
  ['moto g power battery', ['Moto G Power battery !']],
  ['galaxy watch battery', ['Galaxy Watch 6 battery']],
  ['macbook air keyboard', ['MacBook Air M2 keyboard']],
  ['laptop tune up', ['laptop slow !']],
  ['Handy Akku', ['smartphone battery !']],
  ['スマホの画面修理', ['smartphone screen !']],
  ['data recovery', ['data_recovery !']],
  // Words that are left over may name another model, so nothing is taken without asking.
  ['iphone 13 mini screen', ['iPhone 13 screen', 'screen']],
  ['my iphone 13 has a cracked screen', ['iPhone 13 screen', 'screen']],
  ['12 Market Street', []],
  ['one%_\\ two', []],
])('“%s” suggests %j', async (q, needs) => {
  expect(await needsFor(q)).toEqual(needs);
});

test('the models to tap are those that approved shops list, the most listed first', async () => {
  const { items } = (await ask('/models', { kind: 'smartphone', lat: 0, lng: 0 })).body;
  const models = items.map(({ model }) => model);
  expect(models.slice(0, 2)).toEqual(['Galaxy S23', 'iPhone 13']);
  expect(models.slice(2).sort()).toEqual([
    'Galaxy S23+',
    'Moto G Power',
    'OnePlus 12',
    'Xiaomi 12',
    'iPhone 13 Pro',
  ]);
});

test('a model is suggested from its shop’s approval until its last price goes', async () => {
  expect(await needsFor('pixel')).toEqual([]);
  await server.db.updateTable('shops').set({ approved: true }).execute();
  expect(await needsFor('pixel')).toEqual(['Pixel 8']);
  await server.db.deleteFrom('shopPrices').where('model', '=', 'Pixel 8').execute();
  expect(await needsFor('pixel')).toEqual([]);

  server.clock.advance(HOUR_MS);
  await server.runUpkeep();
  const kept = await server.db.selectFrom('pricedModels').select('modelKey').execute();
  expect(kept).toContainEqual({ modelKey: 'iphone13' });
  expect(kept).not.toContainEqual({ modelKey: 'pixel8' });
});
