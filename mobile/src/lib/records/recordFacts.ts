import { endingReason, type Repair, type Role } from '@mendlane/domain';
import { t } from 'i18next';
import { formatInstant } from '@/lib/dates';

export const closingOf = ({ closedAt, updatedAt }: Repair): Date => new Date(closedAt ?? updatedAt);

/** In shop time, so that a record reads the same wherever its reader is. */
export const formatClosing = (record: Repair, style: 'date' | 'dayMonth' | 'month'): string =>
  formatInstant(closingOf(record), style, record.shop.timezone);

/** Who ended a repair that was not carried out, and why. */
export function earlyEnding(record: Repair, side: Role) {
  const { status, events } = record;
  const reason = endingReason(record, t);
  const last = events.findLast(({ kind }) => kind === 'move');
  if (status === 'declined') return { title: t('record.declined'), reason };
  if (status !== 'cancelled' || !last) return null;
  const by = side === 'customer' && last.byRole === side ? 'you' : last.byRole;
  return { title: t(`record.cancelledBy.${by}`), reason };
}

/** What became of a repair, for one line of a list. */
export function summaryOf(record: Repair, side: Role): string {
  const ending = earlyEnding(record, side);
  return ending ? (ending.reason ?? ending.title) : (record.workDone ?? record.issue);
}

const INTAKE_NOTES = ['serial', 'condition', 'accessories'] as const;

/** When the shop took the device in and what it noted, a line each. */
export function describeIntake({ events, intake, shop }: Repair): string | null {
  const checkIn = events.find(({ to }) => to === 'checked_in');
  if (!checkIn) return null;
  const notes = INTAKE_NOTES.flatMap((name) =>
    intake?.[name] ? [t(`record.intake.${name}`, { text: intake[name] })] : [],
  );
  return [formatInstant(checkIn.at, 'date', shop.timezone), ...notes].join('\n');
}

export const hasUnreadAddendum = ({ unread, addenda }: Repair): boolean =>
  unread > 0 && addenda.length > 0;
