import type { Repair } from '@mendlane/domain';
import { t } from 'i18next';

/** Null for a record that has no receipt. */
export function receiptFile({ id, reference, receiptNumber: number }: Repair) {
  if (number === null) return null;
  return {
    path: `/repairs/${id}/receipt.pdf`,
    fileName: `${t('receipt.file', { number, reference })}.pdf`,
  };
}
