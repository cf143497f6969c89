import { toWorld, type WorldPoint } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { LOWEST_ID } from '../shops/queries';
import {
  approvedShopsAfter,
  readMoment,
  shopsChangedSince,
  type DirectoryRow,
  type Moment,
} from './directory-queries';

export type Entry = Omit<DirectoryRow, 'approved'> & WorldPoint;

function toEntry({
  id,
  lat,
  lng,
  townId,
  kindBits,
  openWeekends,
  openMinutes,
}: Omit<Entry, keyof WorldPoint>): Entry {
  const { x, y } = toWorld({ lat, lng });
  return { id, lat, lng, x, y, townId, kindBits, openWeekends, openMinutes };
}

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

  /** The same array for as long as no shop changes. */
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
    const changed = await shopsChangedSince(this.db, since);
    for (const row of changed) {
      if (row.approved) this.byId.set(row.id, toEntry(row));
      else this.byId.delete(row.id);
    }
    if (changed.length > 0) this.entries = [...this.byId.values()];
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
