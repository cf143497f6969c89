import { isTimeZone, ZONE_RULES_HEADER, zoneRules } from '@mendlane/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { refusal } from '../support/client';
import { fetchPdf } from '../support/pdf';
import { move, openShop } from '../support/repairs';
import { useUpdateMail } from '../support/update-mail';

const { server, mailTo } = useUpdateMail({ allPlaces: true });

const SUNDAY = '2027-01-10T12:00:00Z';

type OpenShop = Awaited<ReturnType<typeof openShop>>;

async function isListedOpen({ customer, shopId }: OpenShop) {
  const { items } = (await customer.get('/shops?openNow=true')).body;
  return items.some(({ id }) => id === shopId);
}

// Node 20's own rules put both an hour out.
test.each([
  ['America/Vancouver', '2027-01-11T16:00:00Z', '2027-01-12T00:00:00Z'],
  ['Africa/Casablanca', '2027-01-11T09:00:00Z', '2027-01-11T08:30:00Z'],
])('nine o’clock in %s is %s everywhere', async (timezone, nine, closed) => {
  server.clock.set(SUNDAY);
  const shop = await openShop(server, { timezone });
  const { staff, customer, book } = shop;
  expect(await book({ preferredSlot: closed })).toMatchObject({ status: 422 });
  const { status, body: repair } = await book({ preferredSlot: nine });
  expect(status).toBe(201);

  await move(staff, repair, 'accepted', { confirmedSlot: nine });
  const { text, parsed } = await mailTo(customer, 'Booking accepted');
  expect(text).toMatch(/ (09:00|9:00 a\.m\.) shop time/);
  expect(String(parsed.attachments[0]?.content)).toContain(`DTSTART:${nine.replace(/[-:]/g, '')}`);

  server.clock.set(closed);
  expect(await isListedOpen(shop)).toBe(false);
  server.clock.set(nine);
  expect(await isListedOpen(shop)).toBe(true);

  await move(customer, repair, 'cancelled');
  const pdf = await fetchPdf(server, staff, `/repairs/${repair.id}/record.pdf`);
  expect(pdf.text).toMatch(/Drop-off [^:]*2027[^:]* (09:00|9:00 a\.m\.)/);
  const headers = { authorization: `Bearer ${staff.token}` };
  const csv = await server.app.inject({ url: '/records.csv', headers });
  expect(csv.body).toContain('2027-01-11 09:00');
});

test('every answer names the rules, which anyone can read', async () => {
  const { body } = await server.anonymous.get('/time-zones');
  expect(body).toEqual(zoneRules());
  const headers = { [ZONE_RULES_HEADER]: body.version };
  expect(await server.anonymous.get('/about')).toMatchObject({ headers });
  expect(await server.anonymous.get('/me')).toMatchObject({
    ...refusal(401, 'signed_out'),
    headers,
  });
});

test('the rules know the zone of every town', async () => {
  const towns = await server.db.selectFrom('towns').select('timezone').distinct().execute();
  expect(towns.length).toBeGreaterThan(300);
  expect(towns.filter(({ timezone }) => !isTimeZone(timezone))).toEqual([]);
});

test('a start with new rules redoes what was stored for the zones that they move', async () => {
  server.clock.set('2026-12-30T12:00:00Z');
  const moved = await openShop(server, { timezone: 'America/Vancouver' });
  const unmoved = await openShop(server);
  const { body: repair } = await moved.book();
  await move(moved.staff, repair, 'accepted', { confirmedSlot: '2026-12-31T18:00:00Z' });
  for (const to of ['checked_in', 'diagnosing'] as const) await move(moved.staff, repair, to);
  await move(moved.staff, repair, 'ready', { outcome: 'repaired', warrantyDays: 1 });
  // Half past midnight on New Year's Day.
  server.clock.set('2027-01-01T07:30:00Z');
  await move(moved.staff, repair, 'collected');
  for (const { staff, shopId } of [moved, unmoved]) {
    await staff.patch(`/shops/${shopId}`, { name: 'Renewed' });
  }
  const derivedAt = server.clock.now();

  // As rules with Vancouver an hour further back would have left it all.
  const former = [{ names: ['America/Vancouver'], changes: [], offsets: ['-08:00'] }];
  const zones = JSON.stringify([...former, ...zoneRules().zones]);
  await sql`update zone_rules set version = '2025c', zones = ${zones}`.execute(server.db);
  await sql`update shops set open_minutes = array(select unnest(open_minutes) + 60)
    where id = ${moved.shopId}`.execute(server.db);
  await sql`update record_index set year = 2026, warranty_ends_at = warranty_ends_at + '1 hour'
    where repair_id = ${repair.id}`.execute(server.db);
  server.clock.set('2027-01-01T16:00:00Z');
  expect(await isListedOpen(moved)).toBe(false);

  const restarted = await server.startAnother();
  onTestFinished(restarted.close);
  await server.runUpkeep();

  expect(await isListedOpen(moved)).toBe(true);
  const shops = server.db.selectFrom('shops').select('derivedAt');
  expect(await shops.where('id', '=', unmoved.shopId).execute()).toEqual([{ derivedAt }]);
  const index = server.db.selectFrom('recordIndex').select(['year', 'warrantyEndsAt']);
  const row = { year: 2027, warrantyEndsAt: new Date('2027-01-03T07:00:00Z') };
  expect(await index.where('repairId', '=', repair.id).execute()).toEqual([row, row]);
});
