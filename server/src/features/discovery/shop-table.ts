import assert from 'node:assert';
import {
  shopMatcher,
  toWorld,
  wordsOfName,
  type Mapped,
  type Shop,
  type ShopFilters,
} from '@mendlane/domain';
import type { JsonText } from '../../db/json';
import { kindBitOf, type DirectoryRow } from './directory-queries';
import { Globe } from './globe';
import { shownPrices, type HeldPrices } from './held-prices';

/** A bit for each pair of neighbouring letters, so a text has all the bits of any part of it. */
function pairBits(text: string): number {
  let bits = 0;
  for (let at = 1; at < text.length; at++) {
    bits |= 1 << ((text.charCodeAt(at - 1) * 7 + text.charCodeAt(at)) % 31);
  }
  return bits;
}

/** A number that sorts as a text's first three code units do. */
export const initialsOf = (text: string): number =>
  [0, 1, 2].reduce((number, at) => number * 2 ** 16 + (text.charCodeAt(at) || 0), 0);

/** Each shop that comes, goes or moves is out of order, so after this many they are sorted anew. */
const mostStrays = (shops: number) => 100 + Math.floor(shops / 100);

/**
 * Shops, with the facts that rule most of them out in columns of numbers. A scan of those stays in
 * the processor's cache, where one of objects waits for memory at each shop.
 */
export class ShopTable {
  /** For each shop that has come, gone or moved, the towns that this touched. */
  readonly strays: (number | null)[][] = [];
  readonly shops: DirectoryRow[];
  readonly mapped: Mapped<DirectoryRow>;
  readonly globe: Globe;
  readonly ids: string[] = [];
  readonly initials: Float64Array;
  readonly kindBits: Int32Array;
  private readonly ratings: Float64Array;
  private readonly nameBits: Int32Array;
  private readonly weekends: Uint8Array;
  /** The last answer of `isOpenAt`, and the minutes between which it holds. */
  private readonly open: Uint8Array;
  private readonly since: Int32Array;
  private readonly until: Int32Array;
  private readonly nameKeys: string[] = [];
  private readonly jsons: JsonText<Shop>[] = [];
  private readonly townIds: (number | null)[] = [];
  private readonly prices: (HeldPrices | undefined)[] = [];
  private readonly indexes = new Map<string, number>();
  private readonly mostStrays: number;

  constructor(rows: DirectoryRow[]) {
    // Neighbours pass and fail alike, which the processor foresees. Only speed relies on the order.
    const shops = rows.toSorted((a, b) => Math.floor(a.lat) - Math.floor(b.lat) || a.lng - b.lng);
    this.mostStrays = mostStrays(shops.length);
    const length = shops.length + this.mostStrays;
    const column = () => new Float64Array(length);
    this.shops = shops;
    this.mapped = { shops, lat: column(), lng: column(), x: column(), y: column() };
    this.globe = new Globe(length);
    this.initials = column();
    this.ratings = column();
    this.nameBits = new Int32Array(length);
    this.kindBits = new Int32Array(length);
    this.weekends = new Uint8Array(length);
    this.open = new Uint8Array(length);
    this.since = new Int32Array(length);
    this.until = new Int32Array(length);
    for (const [at, shop] of shops.entries()) this.write(at, shop);
    // The copies lie in memory in the order that they are read.
    this.nameKeys = structuredClone(this.nameKeys);
  }

  indexOf(id: string): number {
    return this.indexes.get(id) ?? -1;
  }

  jsonAt(at: number): JsonText<Shop> {
    const json = this.jsons[at];
    assert(json !== undefined);
    return json;
  }

  /** Undefined until they are read. */
  pricesAt(at: number): HeldPrices | undefined {
    const shop = this.shops[at];
    return (this.prices[at] ??= shop && shownPrices(shop));
  }

  /** False once too many shops have come, gone or moved, which takes a new table. */
  update(shop: DirectoryRow): boolean {
    const { shops, mapped, townIds, strays } = this;
    const at = this.indexes.get(shop.id) ?? shops.length;
    const isListed = at < shops.length;
    if (!isListed && !shop.approved) return true;

    const stays =
      shop.lat === mapped.lat[at] && shop.lng === mapped.lng[at] && shop.townId === townIds[at];
    if (!(isListed && shop.approved && stays)) {
      if (strays.length === this.mostStrays) return false;
      strays.push([shop.townId, townIds[at] ?? null]);
    }
    if (shop.approved) this.write(at, shop);
    else this.remove(at, shop.id);
    return true;
  }

  /** Whether the shop at an index passes the filters. */
  matcher(filters: ShopFilters, minute: number): (at: number) => boolean {
    const { mapped, nameKeys, nameBits, ratings, kindBits, weekends } = this;
    const kindBit = filters.kind ? kindBitOf(filters.kind) : 0;
    const matches = shopMatcher<number>(filters, {
      position: (at) => ({ lat: mapped.lat[at] ?? 0, lng: mapped.lng[at] ?? 0 }),
      nameKey: (at) => nameKeys[at] ?? '',
      averageRating: (at) => ratings[at] ?? 0,
      repairs: (at) => ((kindBits[at] ?? 0) & kindBit) !== 0,
      opensAtWeekends: (at) => weekends[at] === 1,
      isOpen: (at) => this.isOpenAt(at, minute),
    });
    const bits = wordsOfName(filters.name ?? '').reduce((all, word) => all | pairBits(word), 0);
    return (at) => ((nameBits[at] ?? 0) & bits) === bits && matches(at);
  }

  /** The last shop takes its place. */
  private remove(at: number, id: string): void {
    const last = this.shops.pop();
    this.townIds.pop();
    this.globe.dropLast();
    this.indexes.delete(id);
    if (last && last.id !== id) this.write(at, last);
  }

  private write(at: number, shop: DirectoryRow): void {
    const { mapped } = this;
    ({ lat: mapped.lat[at], lng: mapped.lng[at] } = shop);
    ({ x: mapped.x[at], y: mapped.y[at] } = toWorld(shop));
    this.globe.place(at, shop);
    this.shops[at] = shop;
    this.ids[at] = shop.id;
    this.jsons[at] = shop.json;
    this.townIds[at] = shop.townId;
    this.indexes.set(shop.id, at);
    this.nameKeys[at] = shop.nameKey;
    this.initials[at] = initialsOf(shop.nameKey);
    this.ratings[at] = shop.ratingAverage ?? 0;
    this.nameBits[at] = pairBits(shop.nameKey);
    this.kindBits[at] = shop.kindBits;
    this.weekends[at] = Number(shop.openWeekends);
    this.until[at] = 0;
    this.prices[at] = undefined;
  }

  private isOpenAt(at: number, minute: number): boolean {
    if (minute < (this.since[at] ?? 0) || minute >= (this.until[at] ?? 0)) this.lookUp(at, minute);
    return this.open[at] === 1;
  }

  private lookUp(at: number, minute: number): void {
    const edges = this.shops[at]?.openMinutes ?? [];
    const next = edges.findIndex((edge) => edge > minute);
    this.open[at] = Number(next % 2 === 1);
    this.since[at] = edges[next - 1] ?? 0;
    this.until[at] = edges[next] ?? 0;
  }
}
