import type { ShopChange } from '@mendlane/domain';

const DAYS_A_MONTH = 365 / 12;

/** Setting either unit replaces the other. Days are kept near the months, for apps that know only days. */
export function defaultWarranty({ warrantyDays, warrantyMonths }: ShopChange) {
  if (warrantyMonths) {
    return { warrantyMonths, warrantyDays: Math.floor(warrantyMonths * DAYS_A_MONTH) };
  }
  if (warrantyDays === undefined && warrantyMonths === undefined) return {};
  return { warrantyMonths: null, warrantyDays: warrantyDays ?? warrantyMonths ?? undefined };
}
