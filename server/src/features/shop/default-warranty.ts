import { nearestDays, type ShopChange } from '@mendlane/domain';

/** Setting either unit replaces the other. Days are kept near the months, for apps that know only days. */
export function defaultWarranty({ warrantyDays, warrantyMonths }: ShopChange) {
  if (warrantyMonths) {
    return { warrantyMonths, warrantyDays: nearestDays(warrantyMonths) };
  }
  if (warrantyDays === undefined && warrantyMonths === undefined) return {};
  return { warrantyMonths: null, warrantyDays: warrantyDays ?? warrantyMonths ?? undefined };
}
