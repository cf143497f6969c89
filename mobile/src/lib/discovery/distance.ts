import { haversineKm, KM_PER_UNIT, type Point } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';

const RADII = { km: [2, 5, 10, 25, 50, 100], mi: [1, 3, 5, 10, 25, 50] };

const formatKm = (km: number, digits: number): string =>
  t(`units.${region.distanceUnit}`, {
    value: km / KM_PER_UNIT[region.distanceUnit],
    formatParams: {
      value: {
        locale: region.locale,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      },
    },
  });

export const formatDistance = (from: Point, to: Point): string =>
  formatKm(haversineKm(from, to), 1);

export const formatRadius = (km: number): string => formatKm(km, 0);

/** In kilometres, but round numbers in the region's unit. */
export const listRadii = (): number[] =>
  RADII[region.distanceUnit].map((radius) => radius * KM_PER_UNIT[region.distanceUnit]);
