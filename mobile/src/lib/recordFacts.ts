import type { Repair, Role } from '@mendlane/domain';
import { t } from 'i18next';
import { formatInstant } from './dates';

/** In shop time, so that a record reads the same wherever its reader is. */
export const formatClosing = (record: Repair, style: 'date' | 'dayMonth' | 'month'): string =>
  formatInstant(record.closedAt ?? record.updatedAt, style, record.shop.timezone);

/** Who ended a repair that was not carried out, and why. */
export function earlyEnding({ status, events, declineReason }: Repair, side: Role) {
  const last = events.at(-1);
  if (status === 'declined') return { title: t('record.declined'), reason: declineReason };
  if (status !== 'cancelled' || !last) return null;
  const by = side === 'customer' && last.byRole === side ? 'you' : last.byRole;
  return { title: t(`record.cancelledBy.${by}`), reason: last.note };
}

/** What became of a repair, for one line of a list. */
export function gistOf(record: Repair, side: Role): string {
  const ending = earlyEnding(record, side);
  return ending ? (ending.reason ?? ending.title) : (record.workDone ?? record.issue);
}
