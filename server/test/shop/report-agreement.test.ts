import { addDaysToDate, listSlots, MINUTE_MS, OUTCOMES, PAYMENT_METHODS } from '@mendlane/domain';
import { paymentMethods } from '@mendlane/domain/locales/en/bill';
import * as labels from '@mendlane/domain/locales/en/labels';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import * as collection from '../../src/features/repairs/bill/collection-effects';
import { aPayment, pay, SALES_TAX } from '../support/bills';
import { move } from '../support/repairs';
import { readCsv, reportUrl } from '../support/reports';
import { useServer } from '../support/server';
import { openCounter } from '../support/walk-ins';

const server = useServer();

// The eves of clock changes (Havana's and Santiago's are at midnight), of month ends and of a new year.
const EVES = ['2027-03-13', '2027-03-31', '2027-04-03', '2027-10-30', '2027-11-06', '2027-12-31'];
const ZONES = [
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'Europe/London',
  'Pacific/Kiritimati',
];
const ENDINGS = 'paid paid paid unpaid unpaid old old open ready declined cancelled noShow voided';
const DAYS = 5;

const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, value);
const anyJob = fc.record({
  minutes: fc.constantFrom(0, 1, 59, 60, 180, 300),
  timezone: sometimes(fc.constantFrom(...ZONES)),
  currency: sometimes(fc.constantFrom('USD', 'JPY', 'KWD')),
  walkIn: fc.boolean(),
  comesBack: fc.boolean(),
  deposit: fc.constantFrom('none', 'kept', 'kept', 'refunded', 'removed'),
  method: fc.constantFrom(...PAYMENT_METHODS),
  amountMinor: fc.constantFrom(0, 999, 8900, 123_457),
  outcome: fc.constantFrom(undefined, 'repaired', 'repaired', ...OUTCOMES),
  services: fc.subarray(['screen', 'battery', 'liquid']),
  assigned: fc.boolean(),
  byTech: fc.boolean(),
  ending: fc.constantFrom(...ENDINGS.split(' ')),
});

async function ok(call) {
  const answer = await call;
  expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
  return answer.body;
}

async function play(shop, tech, job, warranted: string[]) {
  const { staff, customer, shopId } = shop;
  const { ending, method, timezone, currency, amountMinor, outcome, services } = job;
  const wait = () => server.clock.advance(job.minutes * MINUTE_MS);
  if (ending === 'declined') return ok(move(staff, await ok(shop.book()), 'declined'));
  if (ending === 'voided') {
    const { id } = await shop.enter({ deposit: { amountMinor: 700, method } });
    return ok(staff.post(`/repairs/${id}/void`));
  }

  const confirmedSlot = listSlots(await ok(staff.get(`/shops/${shopId}`)), server.clock.now())[1];
  const follows =
    job.comesBack && warranted[0] ? { repairId: warranted[0], reason: 'warranty' } : undefined;
  const repair = job.walkIn
    ? await shop.enter({ confirmedSlot, follows })
    : await ok(move(staff, await ok(shop.book()), 'accepted', { confirmedSlot }));
  const path = `/repairs/${repair.id}`;
  const deposit = aPayment(2000, { method });
  if (job.deposit !== 'none') await ok(pay(staff, repair, deposit));
  wait();
  if (timezone || currency) await ok(staff.patch(`/shops/${shopId}`, { timezone, currency }));
  if (job.deposit === 'refunded') await ok(pay(tech, repair, aPayment(1500, { refund: true })));
  if (job.deposit === 'removed') await ok(staff.delete(`${path}/payments/${deposit.id}`));
  if (ending === 'cancelled') return ok(move(job.walkIn ? staff : customer, repair, 'cancelled'));
  if (ending === 'noShow')
    return ok(move(staff, repair, 'cancelled', { note: 'Gone.', noShow: true }));

  await ok(move(staff, repair, 'checked_in'));
  if (job.assigned) await ok(staff.put(`${path}/assignee`, { assigneeId: tech.user.id }));
  await ok(move(staff, repair, 'diagnosing'));
  if (ending === 'open') return;
  wait();
  const lines = amountMinor ? [{ kind: 'part', description: 'Part', amountMinor }] : [];
  const work = { outcome, services, lines, warrantyDays: 90 };
  const { dueMinor } = await ok(move(job.byTech ? tech : staff, repair, 'ready', work));
  if (ending === 'ready') return;
  wait();
  // As 0.1.0 closed one: with a total, and no receipt.
  if (ending === 'old') vi.spyOn(collection, 'collectionEffects').mockResolvedValueOnce({});
  else if (job.walkIn) warranted.push(repair.id);
  const settled = ending === 'paid' && dueMinor;
  const payment = settled
    ? aPayment(Math.abs(dueMinor), { method, refund: dueMinor < 0 })
    : undefined;
  await ok(move(staff, repair, 'collected', { payment }));
}

const minor = (cell: string) => Number(cell.replace('.', ''));

/** Sums by name, without those that come to nothing. */
function tally(entries: [name: string, value: number][]) {
  const sums: Record<string, number> = {};
  for (const [name, value] of entries) sums[name] = (sums[name] ?? 0) + value;
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

/** By the recipes of docs/reports.md. */
function fromRecords(all: Record<string, string>[], { from, to }) {
  const rows = all.filter((row) => row.Status !== 'Voided');
  const isWithin = (time: string) => from <= time.slice(0, 10) && time.slice(0, 10) <= to;
  const closed = rows.filter((row) => isWithin(row.Closed));
  const collected = closed.filter((row) => row.Status === 'Collected');
  const times = collected.map((row) => Number(row['Minutes to ready'])).sort((a, b) => a - b);
  const middle = (times.length - 1) / 2;
  const paid = (row) =>
    row.Payments.split('\n')
      .filter(isWithin)
      .flatMap((line) => {
        const [, kind, method, amount] = /(\w+), (\w+): (.+)/.exec(line);
        const net = kind === 'Refund' ? -minor(amount) : minor(amount);
        return [
          [`${row.Currency} ofRecords`, net],
          [`${row.Currency} refundedMinor`, Math.max(0, -net)],
          [`${row.Currency} ${method}`, net],
        ];
      });
  return tally([
    ...rows.flatMap(paid),
    ...closed.flatMap((row) => [
      [row.Source === 'Online' ? 'online' : 'walkIns', 1],
      [row['No-show'] ? 'noShows' : row.Status.toLowerCase(), 1],
      [`${row.Currency} leftOnCancelledMinor`, row.Status === 'Collected' ? 0 : minor(row.Paid)],
    ]),
    ...collected.flatMap((row) => [
      [`${row.Currency} billedMinor`, minor(row.Total)],
      [`${row.Currency} taxMinor`, minor(row.Tax)],
      [`${row.Currency} dueMinor`, minor(row.Due)],
      [`${row.Currency} toRefundMinor`, minor(row['To refund'])],
      ['warrantyReturns', row['Under warranty'] ? 1 : 0],
      [row['Assigned to'] || row['Marked ready by'], 1],
    ]),
    ...collected
      .filter((row) => ['Repaired', ''].includes(row.Outcome))
      .flatMap((row) => [row.Device, ...row.Services.split(', ').filter(Boolean)])
      .map((name) => [name, 1]),
    ['turnaroundMinutes', (times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2 || 0],
  ]);
}

function fromReport({ money, services, kinds, technicians, ...counts }) {
  return tally([
    ...Object.entries(counts).filter(([, value]) => typeof value === 'number'),
    ...services.map(({ service, count }) => [labels.services[service], count]),
    ...kinds.map(({ kind, count }) => [labels.deviceKinds[kind], count]),
    ...technicians.map(({ name, count }) => [name, count]),
    ...money.flatMap(({ currency, takenMinor, onOpenMinor, methods, takings, ...sums }) => {
      for (const parts of [methods, takings]) {
        expect(parts.reduce((sum, part) => sum + part.takenMinor, 0)).toBe(takenMinor);
      }
      return [
        ...Object.entries({ ...sums, ofRecords: takenMinor - onOpenMinor }),
        ...methods.map((part) => [paymentMethods[part.method], part.takenMinor]),
      ].map(([name, sum]) => [`${currency} ${name}`, sum]);
    }),
  ]);
}

/** These include open repairs' payments, so they match only once those have records too. */
const BY_PAYMENT = / (refundedMinor|Card|Cash|Transfer|Other)$/;
const without = (figures: object, names: RegExp) =>
  Object.fromEntries(Object.entries(figures).filter(([name]) => !names.test(name)));

const met = new Set<string>();

test.each(EVES)(
  'from %s on, every period’s report agrees with the records’ CSV',
  async (eve) => {
    server.clock.set(`${eve}T04:00:00Z`);
    const shop = await openCounter(server, { tax: SALES_TAX });
    const { staff, shopId } = shop;
    const tech = await shop.hire('Priya Nair');
    const warranted: string[] = [];
    for (const job of fc.sample(anyJob, { seed: EVES.indexOf(eve), numRuns: 16, unbiased: true })) {
      await play(shop, tech, job, warranted);
    }

    const dates = Array.from({ length: DAYS }, (_, days) => addDaysToDate(eve, days));
    const periods = [
      ...dates.map((date) => [date, date]),
      [dates[1], dates[2]],
      [eve, addDaysToDate(eve, 99)],
    ];
    async function compare(leftOut: RegExp) {
      const rows = await readCsv(server, staff, '/records.csv');
      for (const [from, to] of periods) {
        const report = await ok(staff.get(reportUrl(shopId, { from, to })));
        for (const figures of [report, report.previous]) {
          const expected = without(fromRecords(rows, figures), leftOut);
          expect(without(fromReport(figures), leftOut), `${figures.from} ${figures.to}`).toEqual(
            expected,
          );
          for (const name of Object.keys(expected).flatMap((key) => key.split(' '))) met.add(name);
        }
      }
    }
    await compare(BY_PAYMENT);

    for (const repair of (await ok(staff.get('/repairs?limit=100'))).items) {
      if (repair.status === 'diagnosing') await ok(move(staff, repair, 'ready'));
      if (!repair.closedAt) await ok(move(staff, repair, 'collected'));
    }
    await compare(/^$/);
  },
  60_000,
);

test('those stories reached every figure', () => {
  const figures = `USD JPY KWD ofRecords refundedMinor billedMinor taxMinor dueMinor toRefundMinor
    leftOnCancelledMinor collected noShows cancelled declined online walkIns warrantyReturns
    turnaroundMinutes Screen Laptop Phone Priya Sam`;
  expect([...met]).toEqual(expect.arrayContaining(figures.split(/\s+/)));
});
