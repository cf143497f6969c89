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

/** With the shop's index in its table. */
export type RankedAt = Ranked & { at: number };

export class FirstRanked extends FirstFew<RankedAt> {
  constructor(
    count: number,
    { rank, distance, id, currency }: Ranked,
    private readonly ids: string[],
  ) {
    super(count, { rank, distance, id, currency, at: -1 }, compareRanks);
  }

  consider(rank: number, distance: number, at: number, currency?: string): void {
    const { last, ids } = this;
    if (last && (rank - last.rank || distance - last.distance) > 0) return;
    this.offer({ rank, distance, id: ids[at] ?? '', currency, at });
  }
}

function compareRanks(a: Ranked, b: Ranked): number {
  return a.rank - b.rank || a.distance - b.distance || compareText(a.id, b.id);
}
