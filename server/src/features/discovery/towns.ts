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
import { FirstFew } from './first-few';
import { Globe } from './globe';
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

async function countShops(db: Db, all: DirectoryRow[]): Promise<Served[]> {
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

interface Tally {
  served: Served[];
  /** The same towns, by their index. */
  globe: Globe;
  straysSeen: number;
}

const tallies = new WeakMap<ShopTable, Tally>();

/** Every town with a shop, the best served first. Only those that have changed are counted again. */
async function allServed(db: Db, table: ShopTable): Promise<Tally> {
  const last = tallies.get(table);
  const straysSeen = table.strays.length;
  if (last?.straysSeen === straysSeen) return last;

  const touched = new Set(table.strays.slice(last?.straysSeen).flat());
  const kept = last?.served.filter(({ town }) => !touched.has(town.id)) ?? [];
  const shops = last ? table.shops.filter(({ townId }) => touched.has(townId)) : table.shops;
  const served = kept
    .concat(await countShops(db, shops))
    .sort((a, b) => b.shopCount - a.shopCount || b.town.population - a.town.population);
  const tally = { served, globe: new Globe(served.length), straysSeen };
  served.forEach((town, at) => tally.globe.place(at, town));
  tallies.set(table, tally);
  return tally;
}

function nearestTo(origin: Point, { served, globe }: Tally): Served[] {
  const nearest = new FirstFew(
    MOST_TOWNS,
    { distance: -1, at: -1 },
    (a, b) => a.distance - b.distance || a.at - b.at,
  );
  globe.visit(origin, Infinity, (at, distance) => {
    nearest.offer({ distance, at });
    return nearest.last?.distance ?? Infinity;
  });
  return nearest.keys.flatMap(({ at }) => served[at] ?? []);
}

function countryFirst(country: string | undefined, { served }: Tally): Served[] {
  const atHome = served.filter(({ town }) => town.country === country);
  const abroad = served.filter(({ town }) => town.country !== country);
  return atHome.concat(abroad).slice(0, MOST_TOWNS);
}

export async function findServedTowns(
  db: Db,
  directory: Directory,
  query: ServedTownQuery,
): Promise<ServedTown[]> {
  const tally = await allServed(db, await directory.read());
  const origin = originOf(query);
  const towns = origin ? nearestTo(origin, tally) : countryFirst(query.country, tally);
  return towns.map(({ town, ...figures }) => ({
    ...toPlace(town),
    ...figures,
    name: town.name,
  }));
}
