import { editableMoney, ERASED_NAME, type ReportFigures, type ShopReport } from '@mendlane/domain';
import { paymentMethods } from '@mendlane/domain/locales/en/bill';
import * as labels from '@mendlane/domain/locales/en/labels';
import { stringify } from 'csv-stringify/sync';
import { guardFormula } from '../../../csv-formulas';

const AMOUNTS = [
  ['Taken', 'takenMinor'],
  ['Refunded', 'refundedMinor'],
  ['Taken for repairs still open', 'onOpenMinor'],
  ['Billed', 'billedMinor'],
  ['Tax', 'taxMinor'],
  ['Still due', 'dueMinor'],
  ['To refund', 'toRefundMinor'],
  ['Left on cancelled repairs', 'leftOnCancelledMinor'],
] as const;

const COUNTS = [
  ['Collected', 'collected'],
  ['No-shows', 'noShows'],
  ['Other cancellations', 'cancelled'],
  ['Declined', 'declined'],
  ['Booked online', 'online'],
  ['Walk-ins', 'walkIns'],
  ['Back under warranty', 'warrantyReturns'],
  ['Median minutes to ready', 'turnaroundMinutes'],
] as const;

const amount = (minor: number, currency: string) => [editableMoney(minor, currency), currency];

function rowsOf(figures: ReportFigures) {
  const { from, to, money, services, kinds, technicians } = figures;
  return [
    ...money.flatMap(({ currency, methods, ...sums }) => [
      ...AMOUNTS.map(([figure, name]) => [figure, '', ...amount(sums[name], currency)]),
      ...methods.map(({ method, takenMinor }) => [
        'Taken by method',
        paymentMethods[method],
        ...amount(takenMinor, currency),
      ]),
    ]),
    ...COUNTS.map(([figure, name]) => [figure, '', figures[name], '']),
    ...services.map(({ service, count }) => ['Service', labels.services[service], count, '']),
    ...kinds.map(({ kind, count }) => ['Device', labels.deviceKinds[kind], count, '']),
    ...technicians.map(({ name, count }) => [
      'Technician',
      guardFormula(name || ERASED_NAME),
      count,
      '',
    ]),
  ].map((row) => [from, to, ...row]);
}

/** A figure a row. Only names are guarded as formulas, so an amount below zero stays a number. */
export function writeReportCsv(report: ShopReport): string {
  const eachDay = report.money.flatMap(({ currency, takings }) =>
    takings
      .filter(({ takenMinor }) => takenMinor !== 0)
      .map(({ from, to, takenMinor }) => [
        from,
        to,
        'Taken that day',
        '',
        ...amount(takenMinor, currency),
      ]),
  );
  return stringify(
    [
      ['Period', 'From', 'To', 'Figure', 'Detail', 'Value', 'Currency'],
      ...[...rowsOf(report), ...eachDay].map((row) => ['Chosen', ...row]),
      ...rowsOf(report.previous).map((row) => ['Before', ...row]),
    ],
    { bom: true, record_delimiter: 'windows', quoted_match: /;/ },
  );
}
