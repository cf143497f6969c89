import { openShop } from './repairs';
import type { TestServer } from './server';

export const price = (model: string | null, fromMinor: number, rest: object = {}) => ({
  kind: 'smartphone',
  service: 'screen',
  model,
  fromMinor,
  minutes: null,
  ...rest,
});

export async function openPricedShop(server: TestServer, details: object = {}) {
  const shop = await openShop(server, { deviceKinds: ['smartphone', 'laptop'], ...details });
  const { staff } = shop;
  const url = `/shops/${shop.shopId}/prices`;
  const authorization = `Bearer ${staff.token}`;
  return {
    ...shop,
    url,
    put: (items: unknown[]) => staff.put(url, { items }),
    shown: async () => (await server.anonymous.get(url)).body.items,
    preview: (body: string | Buffer, type = 'text/csv') =>
      staff.send({
        method: 'POST',
        url: `${url}/preview`,
        body,
        headers: { 'content-type': type },
      }),
    exported: async () =>
      (await server.app.inject({ url: `${url}.csv`, headers: { authorization } })).rawPayload,
  };
}
