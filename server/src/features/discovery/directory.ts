import type { Db } from '../../db/database';
import { LOWEST_ID } from '../shop/listing/columns';
import {
  approvedShopsAfter,
  readMoment,
  shopsChangedSince,
  type DirectoryRow,
  type Moment,
} from './directory-queries';
import { toEntry, type Entry } from './entry';

/**
 * The approved shops, held in memory because a wide map counts all of them, which Postgres is
 * several times too slow for. Each read first asks what has changed, so none is ever out of date.
 */
export class Directory {
  private byId = new Map<string, Entry>();
  private entries: readonly Entry[] = [];
  private moment: Moment | undefined;
  private running: Promise<unknown> = Promise.resolve();
  private waiting: Promise<readonly Entry[]> | undefined;

  constructor(private readonly db: Db) {}

  /** The same array until a shop comes, goes or moves. */
  read(): Promise<readonly Entry[]> {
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

  private async catchUp(): Promise<readonly Entry[]> {
    const [moment] = await readMoment(this.db, {});
    if (this.moment && this.moment.era === moment?.era) await this.applyChanges(this.moment);
    else await this.load();
    this.moment = moment;
    return this.entries;
  }

  private async applyChanges(since: Moment): Promise<void> {
    let rearranged = false;
    for (const row of await shopsChangedSince(this.db, since)) {
      const known = this.byId.get(row.id);
      if (!row.approved) {
        rearranged = this.byId.delete(row.id) || rearranged;
      } else if (known?.lat === row.lat && known.lng === row.lng && known.townId === row.townId) {
        Object.assign(known, toEntry(row));
      } else {
        this.byId.set(row.id, toEntry(row));
        rearranged = true;
      }
    }
    if (rearranged) this.entries = [...this.byId.values()];
  }

  private async load(): Promise<void> {
    const rows: DirectoryRow[] = [];
    for (let id: string | undefined = LOWEST_ID; id;) {
      const batch = await approvedShopsAfter(this.db, { id });
      rows.push(...batch);
      id = batch.at(-1)?.id;
    }
    this.entries = rows.map(toEntry);
    this.byId = new Map(this.entries.map((entry) => [entry.id, entry]));
  }
}
