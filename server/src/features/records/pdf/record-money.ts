import type { Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { moneyIn } from '../../../format';
import type { Row, Section, Text } from '../../../pdf/content';
import { factRows, LABEL_WIDTH } from './layout';

/** Holds the largest total on one line. */
const AMOUNT_WIDTH = 144;

export function agreedSection(t: TFunction, repair: Repair): Section {
  const { approvedMinor, estimateMinor, estimateDecision } = repair;
  const money = moneyIn(t, repair.currency);
  const unapproved = estimateMinor !== null && estimateDecision !== 'approved';
  const answer = estimateDecision === 'declined' ? 'declined' : 'open';
  return {
    heading: t(`recordPdf.estimate.${approvedMinor === null ? 'unapproved' : 'approved'}`),
    rows: factRows(t, {
      approvedEstimate: approvedMinor === null ? null : money(approvedMinor),
      lastEstimate: unapproved
        ? t(`recordPdf.lastEstimate.${answer}`, { amount: money(estimateMinor) })
        : null,
    }),
  };
}

const tableRow = (kind: Text, description: Text, amount: Text): Row => ({
  look: 'ruled',
  cells: [
    { texts: [kind], width: LABEL_WIDTH },
    { texts: [description] },
    { texts: [amount], width: AMOUNT_WIDTH, align: 'right' },
  ],
});

export function chargesSection(t: TFunction, { lines, totalMinor, currency }: Repair): Section {
  if (totalMinor === null) return { rows: [] };
  const money = moneyIn(t, currency);
  const charges = lines.map(({ kind, description, amountMinor }, index) => ({
    ...tableRow(
      ['quiet', t(`chargeKinds.${kind}`)],
      ['body', description],
      ['body', money(amountMinor)],
    ),
    keepWithNext: index === lines.length - 1,
  }));
  const sum: Text = ['figure', money(totalMinor)];
  const total = tableRow(['figure', t('facts.total')], ['body', null], sum);
  const { title, kind, description, amount } = t('recordPdf.charges', { returnObjects: true });
  return {
    heading: title,
    header: tableRow(['caption', kind], ['caption', description], ['caption', amount]),
    rows: [...charges, { ...total, look: 'spaced' }],
  };
}
