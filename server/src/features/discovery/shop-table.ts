import {
  DEVICE_KINDS,
  mapShops,
  shopMatcher,
  toWorld,
  wordsOfName,
  type Mapped,
  type ShopFilters,
} from '@mendlane/domain';
import type { DirectoryRow } from './directory-queries';
import { Globe } from './globe';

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

/**
 * Shops, with the facts that rule most of them out in columns of numbers. A scan of those stays in
 * the processor's cache, where one of objects waits for memory at each shop.
 */
export class ShopTable {
  /** Another object whenever a shop moves. */
  layout = {};
  readonly shops: DirectoryRow[];
  readonly mapped: Mapped<DirectoryRow>;
  readonly globe: Globe;
  readonly initials: Float64Array;
  private readonly ratings: Float64Array;
  private readonly nameBits: Int32Array;
  private readonly kindBits: Int32Array;
  private readonly weekends: Uint8Array;
  /** The last answer of `isOpenAt`, and the minutes between which it holds. */
  private readonly open: Uint8Array;
  private readonly since: Int32Array;
  private readonly until: Int32Array;
  private readonly nameKeys: string[] = [];
  private readonly indexes = new Map<string, number>();

  constructor(rows: DirectoryRow[]) {
    // Neighbours pass and fail alike, which the processor foresees. Only speed relies on the order.
    const shops = rows.toSorted((a, b) => Math.floor(a.lat) - Math.floor(b.lat) || a.lng - b.lng);
    const { length } = shops;
    this.shops = shops;
    this.mapped = mapShops(shops);
    this.globe = new Globe(shops);
    this.initials = new Float64Array(length);
    this.ratings = new Float64Array(length);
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

  /** False for a shop that has come or gone, which takes a new table. */
  update(shop: DirectoryRow): boolean {
    const at = this.indexes.get(shop.id);
    if (at === undefined) return !shop.approved;
    if (!shop.approved) return false;
    const { lat, lng, townId } = this.shops[at] ?? {};
    if (shop.lat !== lat || shop.lng !== lng || shop.townId !== townId) this.move(at, shop);
    this.write(at, shop);
    return true;
  }

  /** Whether the shop at an index passes the filters. */
  matcher(filters: ShopFilters, minute: number): (at: number) => boolean {
    const { mapped, nameKeys, nameBits, ratings, kindBits, weekends } = this;
    const kindBit = filters.kind ? 1 << DEVICE_KINDS.indexOf(filters.kind) : 0;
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

  private move(at: number, shop: DirectoryRow): void {
    const position = { ...shop, ...toWorld(shop) };
    for (const axis of ['lat', 'lng', 'x', 'y'] as const) this.mapped[axis][at] = position[axis];
    this.globe.place(at, shop);
    this.layout = {};
  }

  private write(at: number, shop: DirectoryRow): void {
    this.shops[at] = shop;
    this.indexes.set(shop.id, at);
    this.nameKeys[at] = shop.nameKey;
    this.initials[at] = initialsOf(shop.nameKey);
    this.ratings[at] = shop.ratingAverage ?? 0;
    this.nameBits[at] = pairBits(shop.nameKey);
    this.kindBits[at] = shop.kindBits;
    this.weekends[at] = Number(shop.openWeekends);
    this.until[at] = 0;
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
