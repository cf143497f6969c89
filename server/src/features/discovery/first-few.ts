/** The first few keys past `after`, of any number that are offered. */
export class FirstFew<Key> {
  readonly keys: Key[] = [];
  /** The last one kept, once there are enough. */
  last: Key | undefined;

  constructor(
    readonly count: number,
    private readonly after: Key,
    private readonly compare: (a: Key, b: Key) => number,
  ) {}

  offer(key: Key): void {
    const { keys, last, count, compare } = this;
    if (compare(this.after, key) >= 0 || (last && compare(last, key) < 0)) return;
    let at = Math.min(keys.length, count - 1);
    for (; at > 0; at--) {
      const before = keys[at - 1];
      if (!before || compare(before, key) < 0) break;
      keys[at] = before;
    }
    keys[at] = key;
    if (keys.length === count) this.last = keys[count - 1];
  }
}

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Where a band begins. */
export const LOWEST_RANK = Number.MIN_SAFE_INTEGER;

/** A shop's place in a band. */
export interface Ranked {
  rank: number;
  distance: number;
  id: string;
  /** In Cheapest, of a shop that has a price. */
  currency?: string;
}

export class FirstRanked extends FirstFew<Ranked> {
  constructor(count: number, { rank, distance, id, currency }: Ranked) {
    super(count, { rank, distance, id, currency }, compareRanks);
  }

  /** Most shops are ruled out by the numbers, without a wait for their row to come from memory. */
  consider(rank: number, distance: number, shop?: { id: string }, currency?: string): void {
    const { last } = this;
    if (last && (rank - last.rank || distance - last.distance) > 0) return;
    if (shop) this.offer({ rank, distance, id: shop.id, currency });
  }
}

function compareRanks(a: Ranked, b: Ranked): number {
  return a.rank - b.rank || a.distance - b.distance || compareText(a.id, b.id);
}
