import { dateInZone, timeInZone, type Repair } from '@mendlane/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Months are named, so that a reader in any country reads them the same way.

export const formatDate = (date: string): string => format(parseISO(date), 'd MMM yyyy');

export function formatMoment(instant: string, zone: string): string {
  const at = new Date(instant);
  return `${formatDate(dateInZone(at, zone))}, ${timeInZone(at, zone)}`;
}

export const closingDay = ({ closedAt, updatedAt, shop }: Repair): string =>
  formatDate(dateInZone(new Date(closedAt ?? updatedAt), shop.timezone));

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const warrantyTerms = ({ warrantyDays, warrantyUntil }: Repair): string | null =>
  warrantyDays && warrantyUntil
    ? `${counted(warrantyDays, 'day')} from collection, until ${formatDate(warrantyUntil)}`
    : null;

export const dotted = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
