import { EARTH_RADIUS_KM, KM_PER_UNIT, toRadians, type Point } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';
import { kmPerPoint, type Camera } from './mapCamera';

const ROUND_DISTANCES = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const SMALLEST_RING_SHARE = 0.2;
const WIDEST_SCALE = 60;
const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

export interface Ring {
  metres: number;
  label: string;
  labelAt: Point;
}

const labelOf = (value: number) =>
  t(`units.${region.distanceUnit}`, { value, formatParams: { value: { locale: region.locale } } });

/** Up to two round distances from the origin that suit the zoom. */
export function ringsAround({ lat, lng }: Point, { zoom, width, height }: Camera): Ring[] {
  const unitKm = KM_PER_UNIT[region.distanceUnit];
  const smallestKm = Math.min(width, height) * SMALLEST_RING_SHARE * kmPerPoint(lat, zoom);
  return ROUND_DISTANCES.filter((value) => value * unitKm >= smallestKm)
    .slice(0, 2)
    .map((value) => {
      const diagonal = (value * unitKm * Math.SQRT1_2) / KM_PER_DEGREE;
      return {
        metres: value * unitKm * 1000,
        label: labelOf(value),
        labelAt: { lat: lat - diagonal, lng: lng + diagonal / Math.cos(toRadians(lat)) },
      };
    });
}

/** The longest round distance that fits a small scale bar, and the bar's width. */
export function scaleBar({ centre, zoom }: Camera) {
  const perPoint = kmPerPoint(centre.lat, zoom) / KM_PER_UNIT[region.distanceUnit];
  const longest = WIDEST_SCALE * perPoint;
  const power = 10 ** Math.floor(Math.log10(longest));
  const value = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { label: labelOf(value), width: value / perPoint };
}
