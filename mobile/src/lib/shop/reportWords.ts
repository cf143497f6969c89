import { t } from 'i18next';
import { formatMoney, formatPercent } from '@/lib/money';
import { region } from '@/platform/region';

const [HOUR, DAY] = [60, 24 * 60];

function inUnit(unit: 'minutes' | 'hours' | 'days', amount: number): string {
  const count = Number(amount.toFixed(unit === 'minutes' ? 0 : 1));
  return t(`reports.${unit}`, { count, value: count.toLocaleString(region.locale) });
}

export function formatTurnaround(minutes: number | null): string {
  if (minutes === null) return '–';
  if (minutes < HOUR) return inUnit('minutes', minutes);
  return minutes < DAY ? inUnit('hours', minutes / HOUR) : inUnit('days', minutes / DAY);
}

/** As a percentage where one means anything, and otherwise as the earlier amount. */
export function describeChange(now: number, before: number, currency: string, period: string) {
  if (before <= 0 || now <= 0) {
    return t('reports.change.plain', { period, amount: formatMoney(before, currency) });
  }
  const change = Math.round((100 * (now - before)) / before);
  if (change === 0) return t('reports.change.same', { period });
  const percent = formatPercent(Math.abs(change));
  return t(`reports.change.${change > 0 ? 'more' : 'less'}`, { percent, period });
}
