import type { Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { moneyIn, type Facts } from '../../../format';
import type { Section } from '../../../pdf/content';
import { totalCharged } from './bill';
import { factRows } from './layout';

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

/** The total or, where the shop made no bill, the estimate under its own name. */
export function mainAmount(t: TFunction, repair: Repair): Facts {
  const { totalMinor, approvedMinor, estimateMinor, estimateDecision } = repair;
  const money = moneyIn(t, repair.currency);
  if (totalMinor !== null) return { totalCharged: totalCharged(t, repair, totalMinor) };
  if (approvedMinor !== null) return { approvedEstimate: money(approvedMinor) };
  return estimateMinor === null || estimateDecision === 'declined'
    ? { totalCharged: t('recordPdf.notRecorded') }
    : { estimate: money(estimateMinor) };
}
