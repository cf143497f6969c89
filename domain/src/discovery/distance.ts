export interface Point {
  lat: number;
  lng: number;
}

export type DistanceUnit = 'km' | 'mi';

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineKm(from: Point, to: Point): number {
  const halfChordSquared =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push antipodes just past 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** CLDR's road units. */
export const distanceUnitFor = (region: string | null): DistanceUnit =>
  region === 'US' || region === 'GB' ? 'mi' : 'km';

/** About 100 m: enough to rank shops, too coarse to name a home. */
export const roundPosition = ({ lat, lng }: Point): Point => ({
  lat: Number(lat.toFixed(3)),
  lng: Number(lng.toFixed(3)),
});
