import {
  addDaysToDate,
  chartStep,
  dateInZone,
  instantInZone,
  PAYMENT_METHODS,
  periodBefore,
  splitPeriod,
  type Period,
  type ReportFigures,
  type ReportMoney,
  type ShopReport,
} from '@mendlane/domain';
import { found } from '../../../http/refusal';
import type { Services } from '../../../services';
import { findShopTerms } from '../../repairs/shop-terms';
import { findDueOnReady, findSums, findZones, type Sums } from './queries';

const total = <Name extends string>(rows: NoInfer<Record<Name, number | null>>[], name: Name) =>
  rows.reduce((sum, row) => sum + (row[name] ?? 0), 0);

function moneyFigures(currency: string, sums: Sums, steps: Period[]): ReportMoney {
  const isOwn = (row: { currency: string }) => row.currency === currency;
  const [payments, records] = [sums.payments.filter(isOwn), sums.records.filter(isOwn)];
  const takenIn: number[] = [];
  for (const { step, taken } of payments) takenIn[step] = (takenIn[step] ?? 0) + (taken ?? 0);
  return {
    currency,
    takenMinor: total(payments, 'taken'),
    refundedMinor: total(payments, 'refunded'),
    onOpenMinor: total(sums.onOpen.filter(isOwn), 'taken'),
    methods: PAYMENT_METHODS.flatMap((method) => {
      const paid = payments.filter((row) => row.method === method);
      return paid.length > 0 ? { method, takenMinor: total(paid, 'taken') } : [];
    }),
    takings: steps.map((days, step) => ({ ...days, takenMinor: takenIn[step] ?? 0 })),
    billedMinor: total(records, 'billed'),
    taxMinor: total(records, 'tax'),
    dueMinor: total(records, 'due'),
    toRefundMinor: total(records, 'over'),
    leftOnCancelledMinor: total(records, 'left'),
  };
}

/** Those in use, with the shop's own first. It also stands in where there are none. */
function currenciesOf({ payments, records }: Sums, own: string): string[] {
  const used = new Set([...payments, ...records].map(({ currency }) => currency));
  const others = [...used].filter((currency) => currency !== own).sort();
  return used.has(own) || used.size === 0 ? [own, ...others] : others;
}

function countsOf({ records, turnaroundMinutes, services, kinds, technicians }: Sums) {
  const ended = (as: Sums['records'][number]['ending']) =>
    records.filter(({ ending }) => ending === as);
  const walkIns = total(records, 'walkIns');
  return {
    collected: total(ended('collected'), 'count'),
    noShows: total(ended('no_show'), 'count'),
    cancelled: total(ended('cancelled'), 'count'),
    declined: total(ended('declined'), 'count'),
    online: total(records, 'count') - walkIns,
    walkIns,
    warrantyReturns: total(ended('collected'), 'warranty'),
    turnaroundMinutes,
    services,
    kinds,
    technicians,
  };
}

export async function readReport(
  { db, clock }: Services,
  shopId: string,
  period: Period,
  step = chartStep(period),
): Promise<ShopReport> {
  const now = clock();
  const shop = found(await findShopTerms(db, { shopId }));
  const zones = (await findZones(db, { shopId })).map(({ zone }) => zone);
  const today = dateInZone(now, shop.timezone);

  async function readFigures({ from, to }: Period): Promise<ReportFigures> {
    const steps = splitPeriod({ from, to }, step);
    const scope = {
      shopId,
      from,
      to,
      steps: steps.map((days) => days.from),
      zones,
      starts: zones.map((zone) => instantInZone(from, 0, zone)),
      ends: zones.map((zone) => instantInZone(addDaysToDate(to, 1), 0, zone)),
    };
    const sums = found(await findSums(db, scope));
    const money = currenciesOf(sums, shop.currency).map((code) => moneyFigures(code, sums, steps));
    return { from, to, money, ...countsOf(sums) };
  }

  const hasToday = period.from <= today && today <= period.to;
  const [figures, previous, dueOnReady] = await Promise.all([
    readFigures(period),
    readFigures(periodBefore(period, today)),
    hasToday ? findDueOnReady(db, { shopId }) : [],
  ]);
  return { ...figures, step, previous, dueOnReady, madeAt: now.toISOString() };
}
