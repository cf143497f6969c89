import type { DeviceKind } from '../records/device-kinds';
import type { Hours } from '../shop/hours';
import { openState } from '../shop/open-ranges';
import type { Shop } from '../shop/shop';
import { foldText } from '../text';
import { EARTH_RADIUS_KM, haversineKm, toRadians, type Point } from './distance';
import { ratingOf } from './rating';
import type { ShopFilters, ShopQuery } from './queries';
import type { ShopSort } from './search';

export type ShopSearch = Omit<ShopQuery, 'cursor' | 'limit'>;

/** The list that holds just the shops of a map with these filters, whatever its order. */
export const listOf = (filters: ShopFilters, sort?: ShopSort): ShopSearch => ({
  ...filters,
  sort,
  anyDistance: true,
});

/** A Friday night that runs past midnight does not count. */
export const opensAtWeekends = ({ sat, sun }: Hours): boolean => sat.length + sun.length > 0;

/** Without case, accents or punctuation. A shop matches when its name's key holds them all. */
export const wordsOfName = (name: string): string[] =>
  foldText(name).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** Joined, so that "fixit" finds "Fix-It", and any part of a name in a script without spaces. */
export const nameKeyOf = (name: string): string => wordsOfName(name).join('');

export const originOf = ({ lat, lng }: Partial<Point>): Point | undefined =>
  lat === undefined || lng === undefined ? undefined : { lat, lng };

// Latitude alone rules out most of the world, at a fraction of the cost.
const isWithin = (km: number, from: Point, to: Point): boolean =>
  toRadians(Math.abs(to.lat - from.lat)) * EARTH_RADIUS_KM <= km && haversineKm(from, to) <= km;

const holdsAll = (key: string, words: string[]) => words.every((word) => key.includes(word));

/** What the filters ask about a shop, in whatever form it is held. */
export interface ShopFacts<Held> {
  position: (shop: Held) => Point;
  nameKey: (shop: Held) => string;
  /** 0 with no reviews. */
  averageRating: (shop: Held) => number;
  repairs: (shop: Held, kind: DeviceKind) => boolean;
  opensAtWeekends: (shop: Held) => boolean;
  isOpen: (shop: Held) => boolean;
}

export const shopFactsAt = (now: Date): ShopFacts<Shop> => ({
  position: (shop) => shop,
  nameKey: (shop) => nameKeyOf(shop.name),
  averageRating: (shop) => ratingOf(shop).average ?? 0,
  repairs: (shop, kind) => shop.deviceKinds.includes(kind),
  opensAtWeekends: (shop) => opensAtWeekends(shop.hours),
  isOpen: (shop) => openState(shop, now).open,
});

export function shopMatcher<Held>(filters: ShopFilters, facts: ShopFacts<Held>) {
  const { name = '', kind, minRating, openNow, openWeekends, withinKm } = filters;
  const words = wordsOfName(name);
  const origin = originOf(filters);
  return (shop: Held): boolean =>
    (!kind || facts.repairs(shop, kind)) &&
    (!openWeekends || facts.opensAtWeekends(shop)) &&
    (!minRating || facts.averageRating(shop) >= minRating) &&
    (!origin || !withinKm || isWithin(withinKm, origin, facts.position(shop))) &&
    (!openNow || facts.isOpen(shop)) &&
    (words.length === 0 || holdsAll(facts.nameKey(shop), words));
}
