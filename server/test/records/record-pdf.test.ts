import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mendlane/domain';
import { Piscina } from 'piscina';
import { expect, test, vi } from 'vitest';
import { wordPdf } from '../../src/features/records/pdf/documents';
import { translator } from '../../src/i18n';
import { refusal } from '../support/client';
import { collectedRepair, fetchPdf } from '../support/pdf';
import { uploaded } from '../support/photos';
import { move, openShop, say } from '../support/repairs';
import { useServer, type Person } from '../support/server';

const server = useServer();
const recordOf = (who: Person, { id }: { id: string }) =>
  fetchPdf(server, who, `/repairs/${id}/record.pdf`);

test('a record tells the whole repair in shop time, alike for both sides', async () => {
  const shop = await openShop(server);
  const repair = await collectedRepair(shop);
  await shop.customer.post(`/repairs/${repair.id}/addenda`, {
    id: randomUUID(),
    body: 'Claim 4471 filed.',
  });

  const { text, pages, width } = await recordOf(shop.customer, repair);
  for (const fact of [
    'Mendlane Service record Lenovo ThinkPad X1',
    'Total charged $189.50',
    'Shop Canal Street Repairs 200 Canal St, New York, NY 10013',
    'Owner Ada Byron',
    'Fault The screen flickers when the lid moves.',
    'Serial on the device PF3K9XQ7 Condition Scuffed lid Accessories Sleeve',
    'Approved estimate $200.00',
    'Outcome Repaired Work done Replaced the display cable.',
    'Part Display cable $129.50',
    'Labour Fitting $60.00 Total $189.50',
    'Pickup code Checked at handover',
    '90 days from collection, until May 30, 2027',
    'Mar 1, 2027, 7:00 AM Accepted Drop-off Mar 2, 2027, 10:00 AM Sam Okafor (shop)',
    'Estimate approved',
    'Sam Okafor (shop) · Question Shall we go ahead?',
    'Addenda Mar 1, 2027, 7:00 AM Ada Byron (owner) Claim 4471 filed.',
  ]) {
    expect(text).toContain(fact);
  }
  pages.forEach((page, index) =>
    expect(page).toContain(`${repair.reference} Page ${index + 1} of ${pages.length}`),
  );
  expect(width).toBe(612);
  expect((await recordOf(shop.staff, repair)).text).toBe(text);
});

test('a record with only an estimate shows it as one', async () => {
  const shop = await openShop(server);
  const { text } = await recordOf(
    shop.customer,
    await collectedRepair(shop, { work: { lines: [] } }),
  );
  expect(text).toContain('Approved estimate $200.00 Warranty until');
  expect(text).not.toMatch(/Total|Still due|Receipt/);
});

test.each([
  ['JPY', '¥18,950'],
  ['KWD', 'KWD 18.950'],
  ['CAD', 'CA$189.50'],
  ['INR', '₹189.50'],
])('%s is printed with its own decimals', async (currency, total) => {
  const shop = await openShop(server, { currency });
  expect((await recordOf(shop.staff, await collectedRepair(shop))).text).toContain(
    `Total ${total}`,
  );
});

test.each([
  ['declined', 'Declined Reason No parts for this model.'],
  ['cancelled', 'Cancelled Reason No longer needed.'],
  ['collected', 'Handed over without the code'],
] as const)('a %s record says how it ended', async (status, ending) => {
  const { customer, repairIn } = await openShop(server);
  expect((await recordOf(customer, await repairIn(status))).text).toContain(ending);
});

test('a thread longer than a page of the API is printed whole and in order', async () => {
  const { customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  const bodies = Array.from({ length: 105 }, (_, index) => `Note#${index}.`);
  for (const body of bodies) await say(customer, repair, body);
  await move(customer, repair, 'cancelled');
  expect((await recordOf(customer, repair)).text.match(/Note#\d+\./g)).toEqual(bodies);
});

test('past its limit, a thread is cut between messages, and says how many are left', async () => {
  const { customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  await say(customer, repair, 'It fell.', { photoPath: await uploaded(customer) });
  for (const body of ['屏'.repeat(20), 'Thanks.']) await say(customer, repair, body);
  const { body: record } = await move(customer, repair, 'cancelled');
  const draws = vi.spyOn(Piscina.prototype, 'run');
  expect((await recordOf(customer, record)).text).toContain('Thanks.');

  vi.spyOn(LIMITS, 'pdfThreadChars', 'get').mockReturnValue(100);
  const words = JSON.stringify(wordPdf(translator(), draws.mock.lastCall[0].source));
  expect(words).toMatch(/It fell\..*shows 2 more messages/);
  expect(words).not.toMatch(/屏|Thanks/);
});

test('later edits to the shop, the owner and the device do not change its PDF', async () => {
  const shop = await openShop(server);
  const { customer, staff } = shop;
  const repair = await collectedRepair(shop);
  const device = `/devices/${repair.deviceId}`;
  const texts = async () => [(await recordOf(customer, repair)).text];
  const before = await texts();

  for (const edit of [
    () => staff.patch(`/shops/${shop.shopId}`, { name: 'Bowery Fix', currency: 'EUR' }),
    () => customer.patch('/me', { name: 'Ada Lovelace' }),
    () => customer.put(device, { kind: 'tablet', brand: 'Dell', model: 'Venue', serial: 'Z9' }),
    () => customer.delete(device),
  ]) {
    server.clock.advance(86_400_000);
    expect((await edit()).status).toBeLessThan(300);
    expect(await texts()).toEqual(before);
  }
  server.clock.set(repair.createdAt);
});

test('an open repair has no record, and nobody reaches another’s PDF', async () => {
  const shop = await openShop(server);
  const open = await shop.repairIn('ready');
  expect(await shop.customer.get(`/repairs/${open.id}/record.pdf`)).toMatchObject(
    refusal(409, 'repair_open'),
  );

  const closed = await shop.repairIn('collected');
  const history = `/devices/${closed.deviceId}/history.pdf`;
  const elsewhere = await openShop(server);
  for (const stranger of [elsewhere.customer, elsewhere.staff, await server.signIn()]) {
    for (const path of [
      `/repairs/${closed.id}/record.pdf`,
      `/repairs/${open.id}/record.pdf`,
      history,
    ]) {
      expect(await stranger.get(path)).toMatchObject(refusal(404, 'not_found'));
    }
  }
  expect(await shop.staff.get(history)).toMatchObject(refusal(404, 'not_found'));
});
