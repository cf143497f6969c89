import {
  clusterShops,
  haversineKm,
  LIMITS,
  mapShops,
  type Bounds,
  type Pin,
  type PinQuery,
  type Point,
  type Shop,
} from '@mendlane/domain';
import { boundsAround } from './mapBounds';
import type { Frame } from './mapCamera';

const SHOPS_IN_FIRST_VIEW = 6;

const eastwards = (from: number, to: number): number => (to < from ? to - from + 360 : to - from);

/** The origin and its nearest shops. Those in a town far beyond the nearest would shrink the rest. */
export function firstView(origin: Point | null, shops: Point[]): Bounds {
  if (!origin) return boundsAround(shops);
  const ranked = shops
    .map((shop) => ({ shop, km: haversineKm(origin, shop) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, SHOPS_IN_FIRST_VIEW);
  const reach = (ranked[0]?.km ?? 0) + LIMITS.nearbyKm;
  return boundsAround([origin, ...ranked.filter(({ km }) => km <= reach).map(({ shop }) => shop)]);
}

export const holds = ({ west, south, east, north }: Bounds, { lat, lng }: Point): boolean =>
  south <= lat && lat <= north && eastwards(west, lng) <= eastwards(west, east);

export const centredOn = (point: Point, zoom: number): Frame => ({
  ...boundsAround([point]),
  zoom,
});

export const diagonalKm = ({ west, south, east, north }: Bounds): number =>
  haversineKm({ lat: south, lng: west }, { lat: north, lng: east });

/** The pins that the server would give, had it only these shops. */
export const pinsOf = (shops: Shop[], view: PinQuery): Pin[] =>
  clusterShops(mapShops(shops), view).map(({ pin, shopId }) =>
    pin.count > 1 ? pin : { ...pin, shop: shops.find(({ id }) => id === shopId) },
  );

export const pinAt = ({ lat, lng }: Point): Pin => ({
  lat,
  lng,
  count: 1,
  bounds: boundsAround([{ lat, lng }]),
});
