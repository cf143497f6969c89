import { setImmediate } from 'node:timers/promises';
import { DEVICE_KINDS, LIMITS, modelKey, SERVICES } from '@mendlane/domain';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { readPriceFile } from '../../src/features/shop/prices/file/read';
import { refusal } from '../support/client';
import { openPricedShop, price } from '../support/prices';
import { useServer } from '../support/server';

const server = useServer({ allPlaces: true });
const shops = {} as Record<'US' | 'DE' | 'JP' | 'BR', Awaited<ReturnType<typeof openPricedShop>>>;

beforeAll(async () => {
  for (const country of ['US', 'DE', 'JP', 'BR'] as const) {
    shops[country] = await openPricedShop(server, { country, lat: 0, lng: 0, timezone: 'UTC' });
  }
});

const HEAD = 'Kind,Service,Model,Price,Minutes';
const CLEAN = `${HEAD}\nPhone,Screen,Téléphone 13,89.50,45\nLaptop,Liquid damage,,1299,\n`;
const ITEMS = [
  price('Téléphone 13', 8950, { minutes: 45 }),
  price(null, 129_900, { kind: 'laptop', service: 'liquid' }),
];

test.each<[string, string | Buffer]>([
  ['nothing odd', CLEAN],
  ['a byte order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['a Mac’s line ends', CLEAN.replaceAll('\n', '\r')],
  ['Excel’s code page', Buffer.from(CLEAN, 'latin1')],
  ['Excel’s Unicode text', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['semicolons and commas', `sep=;\n${CLEAN.replaceAll(',', ';').replace('.', ',')}`],
  ['a title and empty rows', `Prices; "2027",,\n\n,,,,\n${CLEAN.replaceAll('\n', '\n,,,,\n\n')}`],
  ['signs and thousands', CLEAN.replace('89.50', '$89.50').replace('1299', '" US$ 1,299.00 "')],
  ['a mark that another row explains', CLEAN.replace('89.50', '"89,50"').replace('1299', '1.299')],
  ['codes for names', CLEAN.replace('Phone', 'smartphone').replace('Liquid damage', 'liquid')],
  ['spaces and dashes', CLEAN.replace(',,', ',-,').replaceAll(',', ' , ')],
  ['empty columns on both sides', CLEAN.replace(/^.+$/gm, ',$&,,')],
  ['a sheet’s worth of empty rows after it', CLEAN + ',,,,\n'.repeat(65_536)],
  ['its headings again', CLEAN.replace('Laptop', `${HEAD}\nLaptop`)],
  [
    'another order, case and unit',
    'PRICE USD,time (h),MODEL,service,Device type\n89.5,0.75,Téléphone 13,SCREEN,phones\n1299,,,liquid DAMAGE,LAPTOP',
  ],
  [
    'the API’s names',
    'kind,service,model,fromMinor,minutes\nsmartphone,screen,Téléphone 13,8950,45\nlaptop,liquid,,129900',
  ],
])('a file with %s reads like a clean one, and nothing is stored', async (_, file) => {
  expect((await shops.US.preview(file)).body).toEqual({ items: ITEMS });
  expect(await shops.US.shown()).toEqual([]);
});

test.each([
  ['DE', '1.299,00 \x80', 129_900],
  ['DE', '89,-', 8900],
  ['DE', '1.299', 129_900],
  ['BR', 'R$ 549,90', 54_990],
  ['JP', '12,800\x89\x7e', 12_800],
  ['JP', '\\12,800', 12_800],
] as const)('Excel in %s writes an amount as the bytes %j', async (country, cell, fromMinor) => {
  const file = Buffer.from(`Kind;Service;Price\nPhone;Screen;${cell}`, 'latin1');
  expect((await shops[country].preview(file)).body).toMatchObject({ items: [{ fromMinor }] });
});

test('a brand joins its model, times have units, and a column that is left out is named', async () => {
  const file = `Kind,Service,Brand,Model,Price,Time,Notes
    Tablet,Screen,Apple,iPad Pro 11",299,1 h 30 mins,"Glass,\nor panel"
    Phone,Screen,OnePlus,12,199,2 days,`;
  expect((await shops.US.preview(file)).body).toMatchObject({
    items: [
      { model: 'Apple iPad Pro 11"', minutes: 90 },
      { model: 'OnePlus 12', minutes: 2880 },
    ],
    ignoredColumns: ['Notes'],
  });
});

test.each([
  ['Toaster,Screen,,89,', 'price_file_kind'],
  ['Phone,Polish,,89,', 'price_file_service'],
  ['Phone,Battery,,,', 'price_file_blank'],
  ['Phone,Battery,,€89,', 'price_file_currency'],
  ['Phone,Battery,,CA$89,', 'price_file_currency'],
  ['Phone,Battery,,89 GBP,', 'price_file_currency'],
  ['Phone,Battery,,1.299,', 'amount_ambiguous'],
  ['Phone,Battery,,89-99,', 'amount_format'],
  ['Phone,Battery,,ask,', 'amount_format'],
  ['Phone,Battery,,2k,', 'amount_format'],
  ['Phone,Battery,,-5,', 'amount_negative'],
  ['Phone,Battery,,89,50,', 'price_file_cells'],
  ['Phone,Battery,,89,1:30', 'price_file_time'],
  ['Phone,Battery,,89,1.5', 'price_file_time'],
  ['Phone,Battery,,89,0', 'minutes_range'],
  ['Phone,Battery,"Pixel,89,', 'price_file_quote'],
  ['Phone,Screen,apple telephone13,99,', 'price_file_repeat'],
  [`Phone,Battery,${'x'.repeat(81)},89,`, 'too_long'],
])('the row %s is refused by its line', async (row, code) => {
  const { status, body } = await shops.US.preview(`"Our\r\nprices"\r\n\r\n${CLEAN}\n${row}\n`);
  expect(status).toBe(422);
  expect(body.error.message).toMatch(/^Line 8 /);
  expect(body.error.fieldProblems).toEqual({ 'line.8': expect.objectContaining({ code }) });
});

test.each([
  ['price_file_empty', ''],
  ['price_file_empty', HEAD],
  ['price_file_binary', 'PK\x03\x04\x14\0\0\0'],
  ['price_file_headings', 'Phone,Screen,,89,45'],
  ['price_file_heading_twice', 'Kind,Service,Price,From\nPhone,Screen,1,2'],
  ['price_file_currency', 'Kind,Service,Price (EUR)\nPhone,Screen,89'],
  ['price_file_currency', 'Kind,Service,Price,Currency\nPhone,Screen,89,eur'],
  ['price_file_cells', `${HEAD}\nPhone,Screen,,89,50,`],
  ['price_limit', HEAD + '\nPhone,Screen,,1,'.repeat(LIMITS.prices + 1)],
  ['price_file_long', ',\n'.repeat(LIMITS.priceFileLines) + CLEAN],
  ['too_large', CLEAN.padEnd(LIMITS.priceFileBytes + 1)],
])('a whole file is refused as %s', async (code, file) => {
  const { problem, fieldProblems = {} } = (await shops.US.preview(file)).body.error;
  expect(Object.values(fieldProblems)[0] ?? problem).toMatchObject({ code });
});

test('a long file of ragged lines is read whole, and lets other work in', async () => {
  const rows = Array.from({ length: LIMITS.prices }, (_, at) => `Phone,Screen,M${at},1,,"a\nb"`);
  const file = Buffer.from(`Our prices\n\n${HEAD},Notes\n${rows.join('\n')}`);
  const reading = readPriceFile(file, { country: 'US', currency: 'USD' });
  let turns = 0;
  while (!(await Promise.race([reading, setImmediate()]))) turns += 1;
  expect((await reading).items).toHaveLength(LIMITS.prices);
  expect(turns).toBeGreaterThan(20);
});

test('a body of another type is told what to be', async () => {
  expect(await shops.US.preview('{}', 'application/json')).toMatchObject(
    refusal(415, 'unsupported_type'),
  );
});

const PIECES = [
  '=',
  '+',
  '-',
  '@',
  '＝',
  "'",
  '"',
  ',',
  ';',
  '|',
  ' ',
  '1',
  'a',
  'é',
  '電',
  'Apple',
];
const anyList = fc.uniqueArray(
  fc.record({
    kind: fc.constantFrom(...DEVICE_KINDS),
    service: fc.constantFrom(...SERVICES),
    model: fc.option(
      fc.string({ unit: fc.constantFrom(...PIECES) }).filter((text) => !!modelKey(text)),
    ),
    fromMinor: fc.oneof(fc.nat(2000), fc.integer({ min: 0, max: LIMITS.amountMinor })),
    minutes: fc.option(fc.integer({ min: 1, max: LIMITS.priceMinutes })),
  }),
  { minLength: 1, selector: (row) => [row.kind, row.service, modelKey(row.model)].join() },
);

test.each([
  ['US', 'USD'],
  ['DE', 'EUR'],
  ['JP', 'JPY'],
  ['TN', 'TND'],
  ['KW', 'KWD'],
])(
  'an export in %s starts no formula, and reads back as the same list',
  async (country, currency) => {
    const shop = await openPricedShop(server, {
      country,
      currency,
      lat: 0,
      lng: 0,
      timezone: 'UTC',
    });
    const property = fc.asyncProperty(anyList, async (list) => {
      const { items } = (await shop.put(list)).body;
      const file = await shop.exported();
      expect((await shop.preview(file)).body).toEqual({ items });
      const cells = parse(file, {
        bom: true,
        delimiter: [',', ';'],
        relax_column_count: true,
      }).flat();
      expect(cells.filter((cell) => /^[=+\-@＝]/.test(cell))).toEqual([]);
    });
    await fc.assert(property, { seed: 17, numRuns: 12 });
  },
);
