import { nextSlot } from '../booking/slots';
import { LIMITS } from '../limits';
import type { Shop } from '../shop/shop';
import { haversineKm } from './distance';
import { originOf, shopFactsAt, shopMatcher, type ShopSearch } from './filters';
import type { FoundShop } from './need';
import { ratingOf, ratingScore } from './rating';
import type { ShopSort } from './search';

/** Measured if known, else the shop's own figure. 0 is the same day. */
export const typicalTurnaroundDays = ({
  measuredTurnaroundHours: hours,
  turnaroundDays,
}: Pick<Shop, 'measuredTurnaroundHours' | 'turnaroundDays'>): number | null =>
  hours === null ? turnaroundDays : Math.round(hours / 24);

/** How far from its position a list looks. Undefined is everywhere. */
function reachKm({ lat, withinKm, anyDistance, openNow, sort = 'nearest' }: ShopSearch) {
  if (lat === undefined) return undefined;
  const staysNearby = !anyDistance && (openNow === true || sort !== 'nearest');
  return withinKm ?? (staysNearby ? LIMITS.nearbyKm : undefined);
}

/** The shops past the band before, as far as `toKm`, in one order. */
export interface Band {
  toKm: number;
  sort: ShopSort;
}

/** A list with no reach compares near shops first, or the quickest would be a continent away. */
export function bandsOf(search: ShopSearch): Band[] {
  const { sort = 'nearest' } = search;
  const toKm = reachKm(search) ?? Infinity;
  if (sort === 'nearest' || toKm < Infinity) return [{ toKm, sort }];
  return [
    { toKm: LIMITS.nearbyKm, sort },
    { toKm: LIMITS.searchKm, sort },
    { toKm, sort: 'nearest' },
  ];
}

const RANKS: Record<ShopSort, (shop: FoundShop, now: Date) => number | null | undefined> = {
  nearest: () => 0,
  cheapest: (shop) => shop.price?.fromMinor,
  rating: (shop) => -ratingScore(ratingOf(shop)),
  soonest: (shop, now) => nextSlot(shop, now)?.getTime(),
  quickest: typicalTurnaroundDays,
};

/** Cheapest takes a band's priced shops a currency at a time, from that of the nearest outwards. */
export function currenciesOutwards(priced: { currency: string; distance: number }[]): string[] {
  const nearest = new Map<string, number>();
  for (const { currency, distance } of priced) {
    if (distance < (nearest.get(currency) ?? Infinity)) nearest.set(currency, distance);
  }
  return [...nearest]
    .sort(([a, toA], [b, toB]) => toA - toB || (a < b ? -1 : 1))
    .map(([currency]) => currency);
}

function inOrder(band: { shop: FoundShop; distance: number }[], sort: ShopSort, now: Date) {
  const currencies = currenciesOutwards(
    band.flatMap(({ shop: { price, currency }, distance }) =>
      price ? { currency, distance } : [],
    ),
  );
  const groupOf = ({ price, currency }: FoundShop) =>
    price ? currencies.indexOf(currency) : currencies.length;
  return band
    .map(({ shop, distance }) => ({
      shop,
      group: sort === 'cheapest' ? groupOf(shop) : 0,
      rank: RANKS[sort](shop, now) ?? Number.MAX_SAFE_INTEGER,
      distance,
    }))
    .sort((a, b) => a.group - b.group || a.rank - b.rank || a.distance - b.distance)
    .map(({ shop }) => shop);
}

/**
 * The list of shops, which the server repeats. Each comes with its price for the search's need.
 * Without a position, the given order stands.
 */
export function searchShops(shops: FoundShop[], search: ShopSearch, now: Date): FoundShop[] {
  const origin = originOf(search);
  const found = shops
    .filter(shopMatcher({ ...search, withinKm: reachKm(search) }, shopFactsAt(now)))
    .map((shop) => ({ shop, distance: origin ? haversineKm(origin, shop) : 0 }));
  return bandsOf(search).flatMap(({ toKm, sort }, at, bands) => {
    const fromKm = bands[at - 1]?.toKm ?? -1;
    const band = found.filter(({ distance }) => distance > fromKm && distance <= toKm);
    return inOrder(band, sort, now);
  });
}
