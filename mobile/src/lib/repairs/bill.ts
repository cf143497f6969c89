import {
  paymentKind,
  wordTax,
  type EventDetail,
  type Payment,
  type Repair,
  type Tax,
} from '@mendlane/domain';
import { t } from 'i18next';
import { formatInstant } from '@/lib/dates';
import { formatMoney, formatPercent } from '@/lib/money';

export const describeTax = (tax: Tax): string => wordTax(tax, { t, formatPercent });

export const describePayment = (payment: Payment, { shop }: Pick<Repair, 'shop'>): string =>
  t('bill.paymentRow', {
    kind: t(`paymentKinds.${paymentKind(payment)}`),
    method: t(`paymentMethods.${payment.method}`),
    day: formatInstant(payment.at, 'dayMonth', shop.timezone),
  });

export const briefPayment = (
  { amountMinor, method }: Pick<Payment, 'amountMinor' | 'method'>,
  currency: string,
): string =>
  t('bill.paymentBrief', {
    amount: formatMoney(amountMinor, currency),
    method: t(`paymentMethods.${method}`),
  });

/** Who owes whom. Null without a bill, and for a free repair on which nothing was paid. */
export function balanceOf({ dueMinor, totalMinor, currency }: Repair) {
  if (dueMinor === null || (dueMinor === 0 && totalMinor === 0)) return null;
  const unsettled = dueMinor > 0 ? 'due' : 'owed';
  return {
    state: dueMinor === 0 ? 'settled' : unsettled,
    amount: formatMoney(Math.abs(dueMinor), currency),
  } as const;
}

/** The lines under a payment or a correction on the timeline. */
export function describeDetail({ payment, corrected, total }: EventDetail, currency: string) {
  const amount = (minor: number | null) =>
    minor === null ? t('billRows.noBill') : formatMoney(minor, currency);
  const parts = corrected?.map((part) => t(`correctedParts.${part}`)).join(' · ');
  return [
    payment && briefPayment(payment, currency),
    parts && t('corrections.changed', { parts }),
    total &&
      t('billRows.totalChanged', { from: amount(total.fromMinor), to: amount(total.toMinor) }),
  ];
}
