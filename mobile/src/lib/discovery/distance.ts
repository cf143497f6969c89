import { haversineKm, KM_PER_UNIT, type Point } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';
import { isAtDoor, type ShopPin } from './pinArea';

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

/** "1.7 mi" to a door, and "about 1.7 mi" to the centre of a postcode or town. */
export function formatShopDistance(from: Point, shop: ShopPin): string {
  const distance = formatDistance(from, shop);
  return isAtDoor(shop) ? distance : t('shop.aboutDistance', { distance });
}

export const formatRadius = (km: number): string => formatKm(km, 0);

/** In kilometres, but round numbers in the region's unit. */
export const listRadii = (): number[] =>
  RADII[region.distanceUnit].map((radius) => radius * KM_PER_UNIT[region.distanceUnit]);
