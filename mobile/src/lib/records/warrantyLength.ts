import type { WarrantyLength } from '@mendlane/domain';
import { t } from 'i18next';

/** Such as "6 months", "90 days" or "None". */
export const describeWarranty = ({ warrantyDays, warrantyMonths }: WarrantyLength): string =>
  warrantyMonths
    ? t('work.warranty.months', { count: warrantyMonths })
    : t('work.warranty.days', { count: warrantyDays ?? 0 });
