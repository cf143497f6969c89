import { CHARGE_KIND_LABELS, type Repair } from '@mendlane/domain';
import { moneyIn } from '../../../money';
import type { Row, Section, Text } from '../../../pdf/content';
import { factRows, LABEL_WIDTH } from './layout';

const AMOUNT_WIDTH = 124;

export function agreedSection(repair: Repair): Section {
  const { approvedMinor, estimateMinor, estimateDecision } = repair;
  const money = moneyIn(repair.currency);
  const unapproved = estimateMinor !== null && estimateDecision !== 'approved';
  const answer = estimateDecision ?? 'no answer recorded';
  return {
    heading: approvedMinor === null ? 'Estimated' : 'Agreed',
    rows: factRows([
      ['Approved estimate', approvedMinor === null ? null : money(approvedMinor)],
      ['Last estimate', unapproved ? `${money(estimateMinor)} (${answer})` : null],
    ]),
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

export function chargesSection({ lines, totalMinor, currency }: Repair): Section {
  if (totalMinor === null) return { rows: [] };
  const money = moneyIn(currency);
  const charges = lines.map(({ kind, description, amountMinor }, index) => ({
    ...tableRow(
      ['quiet', CHARGE_KIND_LABELS[kind]],
      ['body', description],
      ['body', money(amountMinor)],
    ),
    keepWithNext: index === lines.length - 1,
  }));
  const total = tableRow(['figure', 'Total'], ['body', null], ['figure', money(totalMinor)]);
  return {
    heading: 'Charges',
    header: tableRow(['caption', 'Type'], ['caption', 'Description'], ['caption', 'Amount']),
    rows: [...charges, { ...total, look: 'spaced' }],
  };
}
