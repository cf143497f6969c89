import { haversineKm, type DeviceKind, type Point, type Shop } from '@mendlane/domain';
import type { Cache } from './cache';

const MOST_SHOPS_KEPT = 1000;

export interface ShopSearch {
  origin: Point | null;
  kind?: DeviceKind;
}

const SAVE = `
  replace into shops (id, seen_at, body) select value ->> 'id', ?, value from json_each(?)`;

const TRIM = `
  delete from shops where id in (select id from shops order by seen_at desc limit -1 offset ?)`;

export function savedShops(cache: Cache) {
  return {
    async search({ origin, kind }: ShopSearch): Promise<Shop[]> {
      const shops = await cache.bodies<Shop>(
        `select body from shops order by body ->> 'name' collate nocase`,
      );
      return shops
        .filter((shop) => shop.approved && (!kind || shop.deviceKinds.includes(kind)))
        .map((shop) => ({ shop, km: origin ? haversineKm(origin, shop) : 0 }))
        .sort((a, b) => a.km - b.km)
        .map(({ shop }) => shop);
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
