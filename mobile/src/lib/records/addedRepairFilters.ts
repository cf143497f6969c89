import type { AddedRepair, Device } from '@mendlane/domain';
import { addedRepairSearchText, matchesSearch, searchTerms } from '@mendlane/domain/records/search';
import { t } from 'i18next';
import type { RecordFilters } from './recordFilters';

export type AddedToDevice = AddedRepair & { device: Device };

/** Newest first. They have no status or warranty, so a filter by either leaves none. */
export function filterAddedRepairs(
  repairs: AddedRepair[],
  devices: Device[],
  { q = '', status, device: chosen, year, inWarranty }: RecordFilters,
): AddedToDevice[] {
  if (status || inWarranty) return [];
  const terms = searchTerms(q);
  const names = ({ services }: AddedRepair) => services.map((service) => t(`services.${service}`));
  return devices
    .filter(({ id }) => !chosen || id === chosen.value)
    .flatMap((device) =>
      repairs.filter(({ deviceId }) => deviceId === device.id).map((one) => ({ ...one, device })),
    )
    .filter((repair) => !year || repair.date.startsWith(String(year)))
    .filter((repair) => matchesSearch(addedRepairSearchText(repair, names(repair)), terms))
    .sort((a, b) => b.date.localeCompare(a.date));
}
