import { searchShops, type Shop, type ShopSearch } from '@mendlane/domain';
import type { Cache } from './cache';
import { seenAnswers } from './seenAnswers';

const MOST_SHOPS_KEPT = 1000;

const APPROVED = `
  select id, seen_at, body from shops where body ->> 'approved'
  order by body ->> 'name' collate nocase`;

const SAVE = `
  replace into shops (id, seen_at, body) select value ->> 'id', ?, value from json_each(?)`;

const TRIM = `
  delete from shops where id in (select id from shops order by seen_at desc limit -1 offset ?)`;

const REMOVE = 'delete from shops where id in (select value from json_each(?))';

export function savedShops(cache: Cache) {
  const remove = (...ids: string[]) =>
    cache.write((sqlite) => sqlite.runAsync(REMOVE, [JSON.stringify(ids)]));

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

    remove,
    answers: seenAnswers(cache),

    /** A shop that the server's list has passed over has gone, or has changed since it was saved. */
    async removeUnlisted(search: ShopSearch, list: { shops: Shop[]; hasMore: boolean }, now: Date) {
      const { shops: listed, hasMore } = list;
      // Postgres and SQLite order names differently, so how far such a list has come is not known.
      if (hasMore && search.lat === undefined) return;
      const ids = new Set(listed.map(({ id }) => id));
      const others = (await cache.bodies<Shop>(APPROVED)).filter(({ id }) => !ids.has(id));
      const ordered = searchShops([...listed, ...others], search, now).map(({ id }) => id);
      const reached = hasMore ? ordered.findLastIndex((id) => ids.has(id)) + 1 : ordered.length;
      const passedOver = ordered.slice(0, reached).filter((id) => !ids.has(id));
      if (passedOver.length > 0) await remove(...passedOver);
    },
  };
}
