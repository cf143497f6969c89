import { haversineKm, KM_PER_UNIT, type Point } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';

export const formatDistance = (from: Point, to: Point): string =>
  t(`units.${region.distanceUnit}`, {
    value: haversineKm(from, to) / KM_PER_UNIT[region.distanceUnit],
    formatParams: {
      value: { locale: region.locale, minimumFractionDigits: 1, maximumFractionDigits: 1 },
    },
  });
