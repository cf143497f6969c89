import {
  haversineKm,
  LIMITS,
  originOf,
  type Point,
  type ServedTown,
  type ServedTownQuery,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import type { Directory } from './directory';
import type { Entry } from './entry';
import { toChoices } from './places/labels';
import type { Town } from './places/queries';

const MOST_TOWNS = 8;

interface Served extends Point {
  town: Town;
  shopCount: number;
}

const townsById = prepare(
  (_, { ids }: Placeholders<{ ids: number[] }>) => sql<Town>`
    select towns.id, towns.name, towns.country, lat, lng, '' as key, population as weight,
      coalesce(regions.name, '') as region, coalesce(abbreviation, '') as abbreviation
    from towns
    left join regions on (regions.country, regions.code) = (towns.country, towns.region_code)
    where towns.id = any(${ids})`,
);

/** A town's centre, unless a search from there would reach none of its shops. */
function vantageOf(town: Point, shops: Point[]): Point {
  const inReach = shops.some((shop) => haversineKm(town, shop) < LIMITS.nearbyKm);
  return inReach ? town : (shops[0] ?? town);
}

/** Every town with a shop, the best served first. */
async function tally(db: Db, entries: readonly Entry[]): Promise<Served[]> {
  const shopsByTown = new Map<number, Entry[]>();
  for (const entry of entries) {
    if (entry.townId === null) continue;
    const shops = shopsByTown.get(entry.townId) ?? [];
    shops.push(entry);
    shopsByTown.set(entry.townId, shops);
  }
  const towns = await townsById(db, { ids: [...shopsByTown.keys()] });
  return towns
    .map((town) => {
      const shops = shopsByTown.get(town.id) ?? [];
      const { lat, lng } = vantageOf(town, shops);
      return { town, lat, lng, shopCount: shops.length };
    })
    .sort((a, b) => b.shopCount - a.shopCount || b.town.weight - a.town.weight);
}

const tallies = new WeakMap<readonly Entry[], Served[]>();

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
  const entries = await directory.read();
  const served = tallies.get(entries) ?? (await tally(db, entries));
  tallies.set(entries, served);

  const origin = originOf(query);
  const rankOf = (one: Served) =>
    origin ? haversineKm(origin, one) : Number(one.town.country !== query.country);
  return firstBy(served, rankOf).flatMap(({ town, ...figures }) =>
    toChoices([town]).map((place) => ({ ...place, ...figures, name: town.name })),
  );
}
