import {
  haversineKm,
  listSlots,
  opensAtWeekends,
  openState,
  reachKm,
  typicalTurnaroundDays,
  type Shop,
  type ShopFilters,
  type ShopSort,
} from '@mendlane/domain';

export type ShopSearch = ShopFilters & { sort?: ShopSort };

const LAST = Number.MAX_SAFE_INTEGER;

const RANKS: Record<ShopSort, (shop: Shop, now: Date) => number> = {
  nearest: () => 0,
  soonest: (shop, now) => listSlots(shop, now)[0]?.getTime() ?? LAST,
  quickest: (shop) => typicalTurnaroundDays(shop) ?? LAST,
};

/** Filters and orders as the server does. Without a position, the given order stands. */
export function searchSaved(shops: Shop[], search: ShopSearch, now: Date): Shop[] {
  const { lat, lng, kind, openNow, openWeekends, sort = 'nearest' } = search;
  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  const reach = reachKm(search) ?? Infinity;
  const matches = (shop: Shop) =>
    (!kind || shop.deviceKinds.includes(kind)) &&
    (!openWeekends || opensAtWeekends(shop.hours)) &&
    (!openNow || openState(shop, now).open);

  return shops
    .map((shop) => ({ shop, km: origin ? haversineKm(origin, shop) : 0 }))
    .filter(({ shop, km }) => km <= reach && matches(shop))
    .map((found) => ({ ...found, rank: RANKS[sort](found.shop, now) }))
    .sort((a, b) => a.rank - b.rank || a.km - b.km)
    .map(({ shop }) => shop);
}
