import type { Shop } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { useDiscovery } from '../support/discovery';

const { stock, ask } = useDiscovery();

const suggest = async (query: object) => (await ask('/suggestions', query)).body;
const namesFor = async (query: object) =>
  (await suggest(query)).shops.map(({ name }: Shop) => name);

test.each([
  ['CLINICA', ['Clínica do Celular']],
  [' celu  clí', ['Clínica do Celular']],
  ['elular', []],
  ["joe's", ['Joe’s Fix-It']],
  ['fixit', ['Joe’s Fix-It']],
  ['fix', ['Joe’s Fix-It', 'QuickFix']],
  ['秋葉', ['秋葉原 修理']],
  ['quick & !:* \\', ['QuickFix']],
  ['%', []],
  ['', []],
])('“%s” suggests %j', async (q, names) => {
  await stock(
    ['Clínica do Celular', 'Joe’s Fix-It', 'QuickFix', '秋葉原 修理'].map((name) => ({ name })),
  );
  expect(await namesFor({ q })).toEqual(names);
});

test.each([10, 1000])(
  'of %i shops with a name, the four nearest approved ones come',
  async (length) => {
    await stock(
      Array.from({ length }, (_, at) => ({ name: `Fix ${at}`, lng: at / 10, approved: at !== 6 })),
    );
    expect(await namesFor({ q: 'fi', lat: 0, lng: 0.52 })).toEqual([
      'Fix 5',
      'Fix 4',
      'Fix 7',
      'Fix 3',
    ]);
  },
);

test('shops and places come together', async () => {
  await stock([{ name: 'Berlin Bytes' }]);
  const { shops, places } = await suggest({ q: 'berlin', country: 'DE' });
  expect([shops[0].name, places[0].country]).toEqual(['Berlin Bytes', 'DE']);
});

test.each([
  ['44600', 'NP', true, true],
  ['W1F 8SU', 'GB', true, true],
  ['10119', 'DE', true, true],
  ['00000', 'US', true, false],
  ['W1F 8SU', 'US', true, false],
  ['K2C 3P4', 'US', false, false],
  ['100', 'US', false, false],
  ['Kathmandu', 'NP', false, false],
])(
  '“%s” in %s is an unknown postcode: %s',
  async (q, country, postcodeUnknown, postcodesMissing) => {
    expect(await suggest({ q, country })).toMatchObject({ postcodeUnknown, postcodesMissing });
  },
);
