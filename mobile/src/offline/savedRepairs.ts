import { isClosed, type Message, type Repair, type Role } from '@mendlane/domain';
import type { Cache } from './cache';

export type SavedRepairs = ReturnType<typeof savedRepairs>;

export interface FeedPosition {
  since: string | undefined;
  /** When the feed was last read to its end; null until a full sync has finished. */
  syncedAt: Date | null;
}

// Rows go in as one JSON array, since each statement is a trip to another thread.
const SAVE_REPAIRS = `
  insert into repairs (id, version, body)
  select value ->> 'id', value ->> 'version', value from json_each(?) where true
  on conflict (id) do update set version = excluded.version, body = excluded.body
  where excluded.version > repairs.version`;

const DROP_REPAIRS = 'delete from repairs where id in (select value from json_each(?))';

const SAVE_MESSAGES = `
  replace into messages (repair_id, position, body)
  select value ->> 'repairId', value ->> 'position', value from json_each(?)
  where value ->> 'repairId' in (select id from repairs)`;

const NO_BILL = {
  services: [],
  summary: null,
  warrantyMonths: null,
  discountMinor: 0,
  tax: null,
  taxMinor: 0,
  payments: [],
  paidMinor: 0,
  receiptNumber: null,
  taxNumber: null,
} satisfies Partial<Repair>;

/** As 0.1.0 saved it. */
type RepairBeforeBills = Omit<Repair, keyof typeof NO_BILL | 'dueMinor'>;

const withBill = (saved: Repair | RepairBeforeBills): Repair =>
  'payments' in saved ? saved : { ...saved, ...NO_BILL, dueMinor: saved.totalMinor };

export function savedRepairs(cache: Cache, role: Role | null) {
  // A shop's records grow without end, so they stay on the server once they are read.
  const keeps = (repair: Repair) =>
    role === 'customer' || !isClosed(repair.status) || repair.unread > 0;

  return {
    all: async () =>
      (await cache.bodies<Repair | RepairBeforeBills>('select body from repairs')).map(withBill),

    threads: (repairIds: string[]) =>
      cache.bodies<Message>(
        'select body from messages where repair_id in (select value from json_each(?))',
        JSON.stringify(repairIds),
      ),

    save: (repairs: Repair[], messages: Message[]) =>
      cache.write(async (sqlite) => {
        const batches = [
          [SAVE_REPAIRS, repairs.filter(keeps)],
          [DROP_REPAIRS, repairs.filter((repair) => !keeps(repair)).map(({ id }) => id)],
          [SAVE_MESSAGES, messages],
        ] as const;
        for (const [sql, rows] of batches) {
          if (rows.length > 0) await sqlite.runAsync(sql, [JSON.stringify(rows)]);
        }
      }),

    async position(): Promise<FeedPosition> {
      const [row] = await cache.rows<{ since: string | null; synced_at: number | null }>(
        'select since, synced_at from feed',
      );
      return {
        since: row?.since ?? undefined,
        syncedAt: row?.synced_at ? new Date(row.synced_at) : null,
      };
    },

    savePosition: ({ since, syncedAt }: FeedPosition) =>
      cache.write((sqlite) =>
        sqlite.runAsync('update feed set since = ?, synced_at = ?', [
          since ?? null,
          syncedAt?.getTime() ?? null,
        ]),
      ),

    clear: () =>
      cache.write((sqlite) =>
        sqlite.execAsync('delete from repairs; update feed set since = null, synced_at = null'),
      ),
  };
}
