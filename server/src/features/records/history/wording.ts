import { wordHistory, type DeviceHistory } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate } from '../../../format';

export const historyWords = (t: TFunction, history: DeviceHistory, timezone: string) =>
  wordHistory(history, {
    t: (key, values) => t(key, { ...values }),
    formatDate: (date) => formatDate(t, date, timezone),
  });
