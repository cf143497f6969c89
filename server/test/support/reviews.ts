import { move, openShop } from './repairs';
import type { TestServer } from './server';

export async function reviewedShop(server: TestServer) {
  const shop = await openShop(server);
  /** Gives the address of the review of a repair that has just been collected. */
  async function collect(who = shop.customer, booking = {}, work = {}) {
    const { body } = await who.post('/repairs', shop.booking(booking));
    for (const to of ['accepted', 'checked_in', 'diagnosing'] as const)
      await move(shop.staff, body, to);
    await move(shop.staff, body, 'ready', work);
    await move(shop.staff, body, 'collected');
    return { id: body.id, url: `/repairs/${body.id}/review` };
  }
  const listed = async (query = '') =>
    (await server.anonymous.get(`/shops/${shop.shopId}/reviews?${query}`)).body;
  const rating = async () => (await server.anonymous.get(`/shops/${shop.shopId}`)).body.rating;
  return { ...shop, collect, listed, rating };
}

export const setInConsole = (server: TestServer, repairId: string, change: object) =>
  server.db.updateTable('reviews').set(change).where('repairId', '=', repairId).execute();
