import { searchShops, type Shop, type ShopSearch } from '@mendlane/domain';
import type { Cache } from './cache';

const MOST_SHOPS_KEPT = 1000;

const APPROVED = `
  select id, seen_at, body from shops where body ->> 'approved'
  order by body ->> 'name' collate nocase`;

const SAVE = `
  replace into shops (id, seen_at, body) select value ->> 'id', ?, value from json_each(?)`;

const TRIM = `
  delete from shops where id in (select id from shops order by seen_at desc limit -1 offset ?)`;

export function savedShops(cache: Cache) {
  return {
    /** Null when nothing is saved. `seenAt` is that of the oldest match. */
    async search(search: ShopSearch, now: Date): Promise<{ shops: Shop[]; seenAt: Date } | null> {
      const rows = await cache.rows<{ id: string; seen_at: number; body: string }>(APPROVED);
      if (rows.length === 0) return null;
      const shops = searchShops(
        rows.map(({ body }) => JSON.parse(body) as Shop),
        search,
        now,
      );
      const ids = new Set(shops.map(({ id }) => id));
      const times = rows.filter(({ id }) => ids.has(id)).map((row) => row.seen_at);
      return { shops, seenAt: new Date(Math.min(now.getTime(), ...times)) };
    },

    async find(id: string): Promise<Shop | null> {
      const [shop] = await cache.bodies<Shop>('select body from shops where id = ?', id);
      return shop ?? null;
    },

    save: (shops: Shop[]) =>
      cache.write(async (sqlite) => {
        await sqlite.runAsync(SAVE, [Date.now(), JSON.stringify(shops)]);
        await sqlite.runAsync(TRIM, [MOST_SHOPS_KEPT]);
      }),

    remove: (id: string) =>
      cache.write((sqlite) => sqlite.runAsync('delete from shops where id = ?', [id])),
  };
}
