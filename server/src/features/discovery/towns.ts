import {
  haversineKm,
  LIMITS,
  originOf,
  type Point,
  type ServedTown,
  type ServedTownQuery,
} from '@mendlane/domain';
import type { Db } from '../../db/database';
import type { Directory } from './directory';
import type { DirectoryRow } from './directory-queries';
import type { Town } from './places/known';
import { toPlace } from './places/labels';
import { townsById } from './places/queries';
import type { ShopTable } from './shop-table';

const MOST_TOWNS = 8;

interface Served extends Point {
  town: Town;
  shopCount: number;
}

/** A town's centre, unless a search from there would reach none of its shops. */
function vantageOf(town: Point, shops: Point[]): Point {
  const inReach = shops.some((shop) => haversineKm(town, shop) < LIMITS.nearbyKm);
  return inReach ? town : (shops[0] ?? town);
}

async function tally(db: Db, all: DirectoryRow[]): Promise<Served[]> {
  const shopsByTown = new Map<number, DirectoryRow[]>();
  for (const shop of all) {
    if (shop.townId === null) continue;
    const shops = shopsByTown.get(shop.townId) ?? [];
    shops.push(shop);
    shopsByTown.set(shop.townId, shops);
  }
  const towns = await townsById(db, { ids: [...shopsByTown.keys()] });
  return towns.map((town) => {
    const shops = shopsByTown.get(town.id) ?? [];
    const { lat, lng } = vantageOf(town, shops);
    return { town, lat, lng, shopCount: shops.length };
  });
}

const tallies = new WeakMap<ShopTable, { served: Served[]; straysSeen: number }>();

/** Every town with a shop, the best served first. Only those that have changed are counted again. */
async function allServed(db: Db, table: ShopTable): Promise<Served[]> {
  const last = tallies.get(table);
  const straysSeen = table.strays.length;
  if (last?.straysSeen === straysSeen) return last.served;

  const touched = new Set(table.strays.slice(last?.straysSeen).flat());
  const kept = last?.served.filter(({ town }) => !touched.has(town.id)) ?? [];
  const shops = last ? table.shops.filter(({ townId }) => touched.has(townId)) : table.shops;
  const served = kept
    .concat(await tally(db, shops))
    .sort((a, b) => b.shopCount - a.shopCount || b.town.population - a.town.population);
  tallies.set(table, { served, straysSeen });
  return served;
}

/** The few with the lowest rank, without sorting them all. Ties keep their order. */
function firstBy(towns: Served[], rankOf: (town: Served) => number): Served[] {
  let best: { town: Served; rank: number }[] = [];
  for (const town of towns) {
    const rank = rankOf(town);
    if (rank >= (best[MOST_TOWNS - 1]?.rank ?? Infinity)) continue;
    best = [...best, { town, rank }].sort((a, b) => a.rank - b.rank).slice(0, MOST_TOWNS);
  }
  return best.map(({ town }) => town);
}

export async function findServedTowns(
  db: Db,
  directory: Directory,
  query: ServedTownQuery,
): Promise<ServedTown[]> {
  const served = await allServed(db, await directory.read());
  const origin = originOf(query);
  const rankOf = (one: Served) =>
    origin ? haversineKm(origin, one) : Number(one.town.country !== query.country);
  return firstBy(served, rankOf).map(({ town, ...figures }) => ({
    ...toPlace(town),
    ...figures,
    name: town.name,
  }));
}
