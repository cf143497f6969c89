import { listSlots } from '../booking/slots';
import { LIMITS } from '../limits';
import type { DeviceKind } from '../records/device-kinds';
import type { Hours } from '../shop/hours';
import { openState } from '../shop/open-ranges';
import type { Shop } from '../shop/shop';
import { EARTH_RADIUS_KM, haversineKm, toRadians, type Point } from './distance';
import type { ShopFilters, ShopSort } from './search';

export type ShopSearch = ShopFilters & { sort?: ShopSort };

/** Measured if known, else the shop's own figure. 0 is the same day. */
export const typicalTurnaroundDays = ({
  measuredTurnaroundHours: hours,
  turnaroundDays,
}: Pick<Shop, 'measuredTurnaroundHours' | 'turnaroundDays'>): number | null =>
  hours === null ? turnaroundDays : Math.round(hours / 24);

/** A Friday night that runs past midnight does not count. */
export const opensAtWeekends = ({ sat, sun }: Hours): boolean => sat.length + sun.length > 0;

/** How far from its position a list looks. Undefined is everywhere. */
export function reachKm({ lat, withinKm, openNow, sort = 'nearest' }: ShopSearch) {
  if (lat === undefined) return undefined;
  return withinKm ?? (openNow || sort !== 'nearest' ? LIMITS.nearbyKm : undefined);
}

export const originOf = ({ lat, lng }: Partial<Point>): Point | undefined =>
  lat === undefined || lng === undefined ? undefined : { lat, lng };

// Latitude alone rules out most of the world, at a fraction of the cost.
const isWithin = (km: number, from: Point, to: Point): boolean =>
  toRadians(Math.abs(to.lat - from.lat)) * EARTH_RADIUS_KM <= km && haversineKm(from, to) <= km;

/** What the filters ask about a shop, in whatever form it is held. */
export interface ShopFacts<Held> {
  repairs: (shop: Held, kind: DeviceKind) => boolean;
  opensAtWeekends: (shop: Held) => boolean;
  isOpen: (shop: Held) => boolean;
}

export const shopFactsAt = (now: Date): ShopFacts<Shop> => ({
  repairs: (shop, kind) => shop.deviceKinds.includes(kind),
  opensAtWeekends: (shop) => opensAtWeekends(shop.hours),
  isOpen: (shop) => openState(shop, now).open,
});

export function shopMatcher<Held extends Point>(filters: ShopFilters, facts: ShopFacts<Held>) {
  const { kind, openNow, openWeekends, withinKm } = filters;
  const origin = originOf(filters);
  return (shop: Held): boolean =>
    (!kind || facts.repairs(shop, kind)) &&
    (!openWeekends || facts.opensAtWeekends(shop)) &&
    (!origin || !withinKm || isWithin(withinKm, origin, shop)) &&
    (!openNow || facts.isOpen(shop));
}

const RANKS: Record<ShopSort, (shop: Shop, now: Date) => number | null | undefined> = {
  nearest: () => 0,
  soonest: (shop, now) => listSlots(shop, now)[0]?.getTime(),
  quickest: typicalTurnaroundDays,
};

/** The list of shops, which the server repeats in SQL. Without a position, the given order stands. */
export function searchShops(shops: Shop[], search: ShopSearch, now: Date): Shop[] {
  const origin = originOf(search);
  return shops
    .filter(shopMatcher({ ...search, withinKm: reachKm(search) }, shopFactsAt(now)))
    .map((shop) => ({
      shop,
      rank: RANKS[search.sort ?? 'nearest'](shop, now) ?? Number.MAX_SAFE_INTEGER,
      km: origin ? haversineKm(origin, shop) : 0,
    }))
    .sort((a, b) => a.rank - b.rank || a.km - b.km)
    .map(({ shop }) => shop);
}
