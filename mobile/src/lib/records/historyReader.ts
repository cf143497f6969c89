import type { HistoryReader } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate } from '@/lib/dates';

export const historyReader = (t: TFunction): HistoryReader => ({
  t: (key, values) => t(key, { ...values }),
  formatDate: (date) => formatDate(date, 'date'),
});
