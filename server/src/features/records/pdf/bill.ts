import { dotted, paidOf, paymentKind, totalOf, wordTax, type Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { moneyIn, percentIn } from '../../../format';
import type { Row, Section, Text } from '../../../pdf/content';
import { formatMoment } from './format';
import { LABEL_WIDTH } from './layout';

/** Holds the largest total on one line. */
const AMOUNT_WIDTH = 144;

const amountCell = (amount: Text) => ({
  texts: [amount],
  width: AMOUNT_WIDTH,
  align: 'right' as const,
});

const itemRow = (kind: Text, description: Text, amount: Text): Row => ({
  look: 'ruled',
  cells: [{ texts: [kind], width: LABEL_WIDTH }, { texts: [description] }, amountCell(amount)],
});

const sumRow = (style: Text[0], label: string, amount: string): Row => ({
  look: style === 'figure' ? 'spaced' : 'ruled',
  cells: [{ texts: [[style, label]] }, amountCell([style, amount])],
});

function totalRows(t: TFunction, repair: Repair, totalMinor: number): Row[] {
  const { lines, discountMinor, tax, taxMinor } = repair;
  const money = moneyIn(t, repair.currency);
  const formatPercent = percentIn(t);
  const taxRows = tax ? [sumRow('body', wordTax(tax, { t, formatPercent }), money(taxMinor))] : [];
  const steps = [
    ...(discountMinor > 0 ? [sumRow('body', t('billRows.discount'), money(-discountMinor))] : []),
    ...(tax?.included ? [] : taxRows),
  ];
  return [
    ...(steps.length > 0 ? [sumRow('body', t('billPdf.subtotal'), money(totalOf(lines)))] : []),
    ...steps,
    sumRow('figure', t('billRows.total'), money(totalMinor)),
    ...(tax?.included ? taxRows : []),
  ];
}

export function chargesSection(t: TFunction, repair: Repair): Section {
  const { lines, totalMinor } = repair;
  if (totalMinor === null || lines.length === 0) return { rows: [] };
  const money = moneyIn(t, repair.currency);
  const charges = lines.map(({ kind, description, origin, amountMinor }) =>
    itemRow(
      ['quiet', t(`chargeKinds.${kind}`)],
      ['body', dotted(description, origin && t(`partOrigins.${origin}`))],
      ['body', money(amountMinor)],
    ),
  );
  const { title, kind, description, amount } = t('recordPdf.charges', { returnObjects: true });
  return {
    heading: title,
    header: itemRow(['caption', kind], ['caption', description], ['caption', amount]),
    rows: [...charges, ...totalRows(t, repair, totalMinor)],
  };
}

export const totalCharged = (t: TFunction, repair: Repair, totalMinor: number): string =>
  repair.lines.length === 0 ? t('billRows.noCharge') : moneyIn(t, repair.currency)(totalMinor);

/** Null without a receipt: a record of 0.1.0 has a total, but nobody could note its payment. */
export function balanceOf(t: TFunction, { dueMinor, receiptNumber, currency }: Repair) {
  if (dueMinor === null || receiptNumber === null) return null;
  return {
    label: t(`billPdf.balance.${dueMinor < 0 ? 'owed' : 'due'}`),
    value: moneyIn(t, currency)(Math.abs(dueMinor)),
  };
}

export function paymentsSection(t: TFunction, repair: Repair): Section {
  const money = moneyIn(t, repair.currency);
  const rows = repair.payments.map((payment) => {
    const when = formatMoment(t, payment.at, repair.shop.timezone);
    return itemRow(
      ['quiet', t(`paymentKinds.${paymentKind(payment)}`)],
      ['body', dotted(t(`paymentMethods.${payment.method}`), when)],
      ['body', money(paidOf([payment]))],
    );
  });
  const balance = balanceOf(t, repair);
  if (balance) {
    if (rows.length === 0) rows.push(sumRow('quiet', t('billPdf.noPayments'), ''));
    rows.push(sumRow('figure', balance.label, balance.value));
  }
  return {
    heading: t('billPdf.payments'),
    rows: rows.map((row, index) => ({ ...row, keepWithNext: index === rows.length - 2 })),
  };
}
