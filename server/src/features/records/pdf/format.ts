import { dateInZone, type Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate, formatTime } from '../../../format';

export function formatMoment(t: TFunction, instant: string, zone: string): string {
  const at = new Date(instant);
  return t('moment', {
    date: formatDate(t, dateInZone(at, zone), zone),
    time: formatTime(t, at, zone),
  });
}

export const closingDay = (t: TFunction, { closedAt, updatedAt, shop }: Repair): string =>
  formatDate(t, dateInZone(new Date(closedAt ?? updatedAt), shop.timezone), shop.timezone);

export function warrantyTerms(
  t: TFunction,
  { warrantyDays, warrantyMonths, warrantyUntil, shop }: Repair,
) {
  if (!warrantyUntil) return null;
  const date = formatDate(t, warrantyUntil, shop.timezone);
  if (warrantyMonths) return t('pdf.warrantyMonths', { count: warrantyMonths, date });
  return warrantyDays ? t('pdf.warranty', { count: warrantyDays, date }) : null;
}
