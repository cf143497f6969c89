import type { Db } from '../../db/database';
import { LOWEST_ID } from '../shop/listing/columns';
import {
  approvedShopsAfter,
  readMoment,
  shopsChangedSince,
  type DirectoryRow,
  type Moment,
} from './directory-queries';
import { ShopTable } from './shop-table';

/**
 * The approved shops, held in memory because a wide map counts all of them, which Postgres is
 * several times too slow for. Each read first asks what has changed, so none is ever out of date.
 */
export class Directory {
  private table = new ShopTable([]);
  private moment: Moment | undefined;
  private running: Promise<unknown> = Promise.resolve();
  private waiting: Promise<ShopTable> | undefined;

  constructor(private readonly db: Db) {}

  read(): Promise<ShopTable> {
    // A catch-up that is under way may predate the caller's change, so callers share the next.
    if (!this.waiting) {
      this.waiting = this.running.then(() => {
        this.waiting = undefined;
        return this.catchUp();
      });
      this.running = this.waiting.catch(() => undefined);
    }
    return this.waiting;
  }

  private async catchUp(): Promise<ShopTable> {
    const [moment] = await readMoment(this.db, {});
    if (!this.moment || this.moment.era !== moment?.era) await this.load();
    else if (this.moment.snapshot !== moment.snapshot) await this.applyChanges(this.moment);
    this.moment = moment;
    return this.table;
  }

  private async applyChanges(since: Moment): Promise<void> {
    const unplaced = new Map<string, DirectoryRow>();
    for (const { repriced, ...row } of await shopsChangedSince(this.db, since)) {
      const held = this.table.shops[this.table.indexOf(row.id)];
      // Prices are kept by the row, so it stays the same object for as long as they hold.
      const shop = held && !repriced ? Object.assign(held, row) : row;
      if (!this.table.update(shop)) unplaced.set(shop.id, shop);
    }
    if (unplaced.size === 0) return;
    const others = this.table.shops.filter(({ id }) => !unplaced.has(id));
    const arrived = [...unplaced.values()].filter(({ approved }) => approved);
    this.table = new ShopTable([...others, ...arrived]);
  }

  private async load(): Promise<void> {
    const rows: DirectoryRow[] = [];
    for (let id: string | undefined = LOWEST_ID; id;) {
      const batch = await approvedShopsAfter(this.db, { id });
      rows.push(...batch);
      id = batch.at(-1)?.id;
    }
    this.table = new ShopTable(rows);
  }
}
