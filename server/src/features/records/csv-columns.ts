import {
  dateInZone,
  editableMoney,
  ERASED_NAME,
  noteOf,
  paymentKind,
  timeInZone,
  totalOf,
  VOID_CAUSE,
  type ChargeLine,
} from '@mendlane/domain';
import { partOrigins, paymentKinds, paymentMethods } from '@mendlane/domain/locales/en/bill';
import * as labels from '@mendlane/domain/locales/en/labels';
import { translator } from '../../i18n';
import type { RepairFacts } from '../repairs/projection';

type Cell = string | number | null | undefined;

const english = translator();

/** Like 2027-03-01 09:30, which spreadsheets read as a date in every locale. */
function shopTime({ shop }: RepairFacts, at: string): string {
  const instant = new Date(at);
  return `${dateInZone(instant, shop.timezone)} ${timeInZone(instant, shop.timezone)}`;
}

const amount = ({ currency }: RepairFacts, minor: number | null): string =>
  minor === null ? '' : editableMoney(minor, currency);

const subtotal = (kind: ChargeLine['kind']) => (record: RepairFacts) =>
  record.totalMinor === null
    ? null
    : amount(record, totalOf(record.lines.filter((line) => line.kind === kind)));

/**
 * What one side owes the other. Each has a column, since a minus sign would be guarded as a formula.
 * A record from before receipts says nothing of whether it was paid.
 */
const owed = (sign: 1 | -1) => (record: RepairFacts) =>
  record.receiptNumber && amount(record, Math.max(0, sign * (record.dueMinor ?? 0)));

const LOOKS_NUMERIC = /^[\d(.][\d\s().,:/e%+-]*$/i;

/** Or a spreadsheet would show an IMEI as 3.56938E+14, drop leading zeros and make 1-2 a date. */
const keptAsText = (text: string | null): Cell =>
  text && LOOKS_NUMERIC.test(text) ? `'${text}` : text;

export const CSV_COLUMNS: Record<string, (record: RepairFacts) => Cell> = {
  Reference: ({ reference }) => reference,
  Status: ({ status, lastEvent }) =>
    lastEvent?.cause === VOID_CAUSE ? 'Voided' : labels.status[status],
  Booked: (record) => shopTime(record, record.createdAt),
  Closed: (record) => record.closedAt && shopTime(record, record.closedAt),
  'Time zone': ({ shop }) => shop.timezone,
  Shop: ({ shop }) => shop.name,
  'Shop address': ({ shop }) => shop.addressText,
  'Shop phone': ({ shop }) => keptAsText(shop.phone),
  Customer: ({ customer }) => customer.name,
  'Customer phone': ({ customer }) => keptAsText(customer.phone),
  Device: ({ device }) => labels.deviceKinds[device.kind],
  Brand: ({ device }) => device.brand,
  Model: ({ device }) => keptAsText(device.model),
  'Serial or IMEI': ({ device }) => keptAsText(device.serial),
  Fault: ({ issue }) => issue,
  Condition: ({ intake }) => intake?.condition,
  Accessories: ({ intake }) => intake?.accessories,
  Outcome: ({ outcome }) => outcome && labels.outcomes[outcome],
  'Work done': ({ workDone }) => workDone,
  Charges: (record) =>
    record.lines
      .map(
        ({ kind, description, amountMinor }) =>
          `${labels.chargeKinds[kind]}: ${description} (${amount(record, amountMinor)})`,
      )
      .join('\n'),
  'Approved estimate': (record) => amount(record, record.approvedMinor),
  Parts: subtotal('part'),
  Labour: subtotal('labour'),
  Total: (record) => amount(record, record.totalMinor),
  Currency: ({ currency }) => currency,
  'Warranty days': ({ warrantyDays }) => warrantyDays,
  'Warranty until': ({ warrantyUntil }) => warrantyUntil,
  'Closing note': ({ lastEvent }) => lastEvent && noteOf(lastEvent, english),
  Follows: ({ follows }) => follows?.reference,
  Addenda: (record) =>
    record.addenda
      .map(({ at, byName, body }) => `${shopTime(record, at)} ${byName}: ${body}`)
      .join('\n'),
  'Receipt number': ({ receiptNumber }) => receiptNumber,
  Services: ({ services }) => services.map((service) => labels.services[service]).join(', '),
  Summary: ({ summary }) => summary,
  'Part origins': ({ lines }) =>
    lines
      .flatMap(({ description, origin }) =>
        origin ? `${description}: ${partOrigins[origin]}` : [],
      )
      .join('\n'),
  Discount: (record) => (record.totalMinor === null ? null : amount(record, record.discountMinor)),
  Tax: (record) =>
    record.tax && record.totalMinor !== null ? amount(record, record.taxMinor) : null,
  'Tax name': ({ tax }) => tax && keptAsText(tax.label),
  'Tax percent': ({ tax }) => tax?.percent,
  'Tax included': ({ tax }) => tax && (tax.included ? 'Yes' : 'No'),
  'Tax on': ({ tax }) => tax && (tax.appliesTo === 'parts' ? 'Parts' : 'Everything'),
  'Tax number': ({ taxNumber }) => keptAsText(taxNumber),
  Paid: (record) =>
    record.receiptNumber || record.payments.length > 0 ? amount(record, record.paidMinor) : null,
  Due: owed(1),
  'To refund': owed(-1),
  Payments: (record) =>
    record.payments
      .map((payment) => {
        const how = `${paymentKinds[paymentKind(payment)]}, ${paymentMethods[payment.method]}`;
        return `${shopTime(record, payment.at)} ${how}: ${amount(record, payment.amountMinor)}`;
      })
      .join('\n'),
  'Warranty months': ({ warrantyMonths }) => warrantyMonths,
  Source: ({ walkIn }) => (walkIn ? 'Walk-in' : 'Online'),
  'No-show': ({ lastEvent }) => (lastEvent?.detail?.noShow ? 'Yes' : null),
  'Under warranty': ({ follows }) => (follows?.reason === 'warranty' ? 'Yes' : null),
  'Minutes to ready': ({ turnaroundMinutes }) => turnaroundMinutes,
  'Marked ready by': ({ readiedBy }) => readiedBy,
  'Assigned to': ({ assignee }) => (assignee === '' ? ERASED_NAME : assignee),
};
