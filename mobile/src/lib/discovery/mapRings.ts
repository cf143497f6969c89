import { EARTH_RADIUS_KM, KM_PER_UNIT, toRadians, type Point } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';
import { kmPerPoint, type Camera } from './mapCamera';
import { textBox, type IsClear } from './mapLabels';

const ROUND_DISTANCES = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const SMALLEST_RING_SHARE = 0.2;
const LABEL_BEARINGS = [135, 45, 225, 315, 90, 270, 180, 0].map(toRadians);
const WIDEST_SCALE = 60;
const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

export interface Ring {
  metres: number;
  label: string;
  /** Undefined when no part of the ring has room for it. */
  labelAt: Point | undefined;
}

const labelOf = (value: number) =>
  t(`units.${region.distanceUnit}`, { value, formatParams: { value: { locale: region.locale } } });

/** Up to two round distances from the origin that suit the zoom. */
export function ringsAround({ lat, lng }: Point, camera: Camera, isClear: IsClear): Ring[] {
  const { zoom, width, height } = camera;
  const unitKm = KM_PER_UNIT[region.distanceUnit];
  const smallestKm = Math.min(width, height) * SMALLEST_RING_SHARE * kmPerPoint(lat, zoom);
  return ROUND_DISTANCES.filter((value) => value * unitKm >= smallestKm)
    .slice(0, 2)
    .map((value) => {
      const label = labelOf(value);
      const degrees = (value * unitKm) / KM_PER_DEGREE;
      const labelAt = LABEL_BEARINGS.map((bearing) => ({
        lat: lat + degrees * Math.cos(bearing),
        lng: lng + (degrees * Math.sin(bearing)) / Math.cos(toRadians(lat)),
      })).find((at) => isClear(textBox(label, at, camera)));
      return { metres: value * unitKm * 1000, label, labelAt };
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
