import { randomUUID } from 'node:crypto';
import type { Repair } from '@mendlane/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  privacyFilterFor,
  type PrivacyFilter,
} from '../../src/features/records/pdf/privacy-filter';
import { collectedRepair, fetchPdf } from '../support/pdf';
import { move, newDevice, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('a history lists collected repairs across shops, and nothing personal or priced', async () => {
  const first = await openShop(server);
  const { customer } = first;
  const other = await openShop(server, { name: 'Bowery Fix' });
  const second = {
    ...other,
    customer,
    book: (rest = {}) => customer.post('/repairs', other.booking(rest)),
  };
  const device = newDevice({ model: 'Ada’s ThinkPad X1' });

  const older = await collectedRepair(first, { booking: { device } });
  server.clock.advance(60_000);
  const newer = await collectedRepair(second, {
    booking: { device },
    work: {
      workDone: 'Fitted a 512 GB SSD. Ada paid $189.50. Ring Bob on 212 555 0100. All tests pass.',
      lines: [
        { kind: 'part', description: 'NVMe SSD', amountMinor: 9900 },
        { kind: 'part', description: 'Sleeve for Ms Byron', amountMinor: 1500 },
      ],
    },
  });
  await first.repairIn('collected');
  await move(customer, (await first.book({ device })).body, 'cancelled');

  const { text, pdf } = await fetchPdf(server, customer, `/devices/${device.id}/history.pdf`);
  expect(text).toContain('Lenovo ThinkPad X1 Laptop · Serial ending 9XQ7');
  expect(text).toContain(
    'Bowery Fix Work done Fitted a 512 GB SSD. […] All tests pass. Parts NVMe SSD […]',
  );
  expect(text).toContain('Canal Street Repairs Work done Replaced the display cable.');
  expect(text.match(/ML-\S+/g)).toEqual([newer.reference, older.reference]);
  expect(text + JSON.stringify((await pdf.getMetadata()).info)).not.toMatch(
    /Ada|Byron|Sam|Okafor|Bob|555 0100|USD|\$|\d\.\d\d|PF3K9|flickers|go ahead|200 Canal/,
  );
});

test('a saved device with no repairs says so', async () => {
  const customer = await server.signUp('customer');
  const path = `/devices/${randomUUID()}`;
  await customer.put(path, { kind: 'tablet', brand: 'Apple', model: 'iPad 9' });
  expect((await fetchPdf(server, customer, `${path}/history.pdf`)).text).toContain(
    'Apple iPad 9 Tablet Shop visits on record None',
  );
});

test('a repair made before the device was edited is not passed off as the new one’s', async () => {
  const shop = await openShop(server);
  const { device } = await shop.repairIn('collected');
  server.clock.advance(60_000);
  await collectedRepair(shop, { booking: { device: { ...device, model: 'Yoga 9' } } });
  const { text } = await fetchPdf(server, shop.customer, `/devices/${device.id}/history.pdf`);
  expect(text).toMatch(/Lenovo Yoga 9 .* Recorded as Lenovo ThinkPad X1/);
});

describe('the shop’s text', () => {
  let repair: Repair;
  let privacyFilter: PrivacyFilter;
  beforeAll(async () => {
    repair = await (await openShop(server)).repairIn('collected');
    privacyFilter = privacyFilterFor(repair.device, 'Max Müller 山田', [repair]);
  });

  test.each([
    'Replaced the battery and cleaned the USB-C port.',
    'Battery health is now 100%.',
    'Upgraded to 16GB of RAM and reinstalled Windows.',
    'Fitted a genuine Lenovo X1 keyboard.',
    'The laptop’s hinge was loose.',
  ])('keeps “%s”', (note) => {
    expect(privacyFilter.sentencesOf(note)).toEqual([note]);
  });

  test.each([
    'returned to ada',
    'done for MULLER',
    'checked by okafor',
    'Handed to Priya',
    'priya’s spare',
    'for mrs jones',
    '山田のバッテリー',
    '佐藤様の画面',
    'write to a.b@example.com',
    'see example.com/x',
    'ring +1 (212) 555-0100',
    'ring ２１２５５５０１００',
    'Deliver to 12 elm st, springfield',
    'Battery $89',
    'Battery 89,90 €',
    'Battery 89',
    'Battery USD89',
    'Battery, eighty dollars',
    '電池五千円',
    'Serial PF3K9XQ7',
  ])('withholds “%s”', (text) => {
    expect(privacyFilter.sentencesOf(text)).toEqual([null]);
    expect(privacyFilter.itemOf(text)).toBeNull();
  });

  test('withholds a sentence that opens with a stranger’s name', () => {
    expect(privacyFilter.sentencesOf('Priya took it home.')).toEqual([null]);
  });

  test.each(['Akku', 'Tela original', 'バッテリー'])('keeps the part “%s”', (part) => {
    expect(privacyFilter.itemOf(part)).toBe(part);
  });

  test('a device’s name loses its owner and keeps its model', () => {
    const model = 'iPhone 14 Pro Max Müller +1 212 555 0100 $900';
    expect(privacyFilter.nameOf({ ...repair.device, brand: 'Apple', model })).toBe(
      'Apple iPhone 14 Pro Max',
    );
  });
});
