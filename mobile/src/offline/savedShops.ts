import {
  priceFor,
  searchShops,
  type DeviceNeed,
  type FoundShop,
  type NeedPrice,
  type Shop,
  type ShopSearch,
} from '@mendlane/domain';
import { needKey } from '@/lib/discovery/need';
import type { Cache } from './cache';
import { seenAnswers } from './seenAnswers';

const MOST_SHOPS_KEPT = 1000;

const APPROVED = `
  select id, seen_at, body from shops where body ->> 'approved'
  order by body ->> 'name' collate nocase`;

const SAVE = `
  insert into shops (id, seen_at, body) select value ->> 'id', ?, value from json_each(?) where true
  on conflict (id) do update set seen_at = excluded.seen_at,
    body = json_set(excluded.body, '$.seenPrices', json_patch(
      iif(body ->> 'currency' = excluded.body ->> 'currency', ifnull(body -> 'seenPrices', '{}'), '{}'),
      excluded.body -> 'seenPrices'))`;

const TRIM = `
  delete from shops where id in (select id from shops order by seen_at desc limit -1 offset ?)`;

const REMOVE = 'delete from shops where id in (select value from json_each(?))';

interface SavedShop extends Shop {
  /** By need. Each is in a list, which a merge replaces whole, and which is empty for no price. */
  seenPrices?: Record<string, NeedPrice[] | undefined>;
}

const toSaved = ({ price, ...shop }: FoundShop, need: DeviceNeed): SavedShop => ({
  ...shop,
  seenPrices: price === undefined ? {} : { [needKey(need)]: price ? [price] : [] },
});

function toFound({ seenPrices = {}, ...shop }: SavedShop, need: DeviceNeed): FoundShop {
  const { service } = need;
  // A search may have named the model without its brand.
  const seen =
    service && (seenPrices[needKey(need)] ?? seenPrices[needKey({ ...need, brand: undefined })]);
  if (!seen) return shop;
  const rows = seen.map((price) => ({ ...price, service }));
  return { ...shop, price: priceFor(rows, { ...need, service }) };
}

export function savedShops(cache: Cache) {
  const remove = (...ids: string[]) =>
    cache.write((sqlite) => sqlite.runAsync(REMOVE, [JSON.stringify(ids)]));

  return {
    /** Null when nothing is saved. `seenAt` is that of the oldest match. */
    async search(
      search: ShopSearch,
      now: Date,
    ): Promise<{ shops: FoundShop[]; seenAt: Date } | null> {
      const rows = await cache.rows<{ id: string; seen_at: number; body: string }>(APPROVED);
      if (rows.length === 0) return null;
      const shops = searchShops(
        rows.map(({ body }) => toFound(JSON.parse(body) as SavedShop, search)),
        search,
        now,
      );
      const ids = new Set(shops.map(({ id }) => id));
      const times = rows.filter(({ id }) => ids.has(id)).map((row) => row.seen_at);
      return { shops, seenAt: new Date(Math.min(now.getTime(), ...times)) };
    },

    async find(id: string, need: DeviceNeed = {}): Promise<FoundShop | null> {
      const [shop] = await cache.bodies<SavedShop>('select body from shops where id = ?', id);
      return shop ? toFound(shop, need) : null;
    },

    save: (shops: FoundShop[], need: DeviceNeed = {}) =>
      cache.write(async (sqlite) => {
        const saved = shops.map((shop) => toSaved(shop, need));
        await sqlite.runAsync(SAVE, [Date.now(), JSON.stringify(saved)]);
        await sqlite.runAsync(TRIM, [MOST_SHOPS_KEPT]);
      }),

    remove,
    answers: seenAnswers(cache),

    /** A shop that the server's list has passed over has gone, or has changed since it was saved. */
    async removeUnlisted(search: ShopSearch, list: { shops: Shop[]; hasMore: boolean }, now: Date) {
      const { shops: listed, hasMore } = list;
      // Postgres and SQLite order names differently, so how far such a list has come is not known.
      if (hasMore && search.lat === undefined) return;
      // Nor is it by price, since a saved shop's may never have been seen.
      if (hasMore && search.sort === 'cheapest') return;
      const ids = new Set(listed.map(({ id }) => id));
      const others = (await cache.bodies<Shop>(APPROVED)).filter(({ id }) => !ids.has(id));
      const ordered = searchShops([...listed, ...others], search, now).map(({ id }) => id);
      const reached = hasMore ? ordered.findLastIndex((id) => ids.has(id)) + 1 : ordered.length;
      const passedOver = ordered.slice(0, reached).filter((id) => !ids.has(id));
      if (passedOver.length > 0) await remove(...passedOver);
    },
  };
}
