import {
  EARTH_RADIUS_KM,
  toRadians,
  type Bounds,
  type PinPrecision,
  type Point,
} from '@mendlane/domain';
import { boundsAround, wrapLongitude } from './mapBounds';

/** Copies that 0.1.0 saved have no precision. */
export type ShopPin = Point & { pinPrecision?: PinPrecision };

export interface Area extends Point {
  km: number;
}

/** The place table has no borders, so an area has the size of a typical one. */
const AREA_KM = { postcode: 1.2, town: 5 };

export const isAtDoor = ({ pinPrecision }: ShopPin): boolean => pinPrecision === 'door';

/** A precision that is missing, or that this app does not know, counts as the roughest. */
export const precisionOf = ({ pinPrecision }: ShopPin): PinPrecision =>
  pinPrecision === 'door' || pinPrecision === 'postcode' ? pinPrecision : 'town';

/** Where a shop may be, unless its door is known. */
export function areaOf(pin: ShopPin): Area | undefined {
  const precision = precisionOf(pin);
  return precision === 'door' ? undefined : { lat: pin.lat, lng: pin.lng, km: AREA_KM[precision] };
}

export function boundsOfPin(pin: ShopPin): Bounds {
  const { lat, lng } = pin;
  const north = (areaOf(pin)?.km ?? 0) / toRadians(EARTH_RADIUS_KM);
  const east = north / Math.cos(toRadians(lat));
  return boundsAround(
    [-1, 1].map((way) => ({ lat: lat + way * north, lng: wrapLongitude(lng + way * east) })),
  );
}
