import { randomUUID } from 'node:crypto';
import type { Repair } from '@mendlane/domain';
import { expect } from 'vitest';
import type { Client } from './client';
import { move, openShop } from './repairs';
import { newNetwork, type TestServer } from './server';

export type Entered = Repair & { trackingUrl: string };
type Tracked = { trackingUrl: string };

export const trackingPath = ({ trackingUrl }: Tracked) => new URL(trackingUrl).pathname;
export const tokenOf = ({ trackingUrl }: Tracked) => ({ token: trackingUrl.split('/').at(-1) });
export const claim = (who: Client, repair: Tracked) => who.post('/repairs/claim', tokenOf(repair));
export const newAddress = () => `${randomUUID()}@example.com`;

export const walkInBody = (rest: object = {}) => ({
  id: randomUUID(),
  contact: { name: 'Maya Chen', phone: '(917) 555-0136' },
  device: { kind: 'smartphone', brand: 'Apple', model: 'iPhone 13' },
  issue: 'The screen is cracked.',
  ...rest,
});

export async function openPage(server: TestServer, repair: Tracked) {
  const page = await server.app.inject({ url: trackingPath(repair), remoteAddress: newNetwork() });
  const text = page.body.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  return { status: page.statusCode, headers: page.headers, markup: page.body, text };
}

/** A shop, with what its staff do at the counter. */
export async function openCounter(server: TestServer, details: object = {}) {
  const shop = await openShop(server, details);
  const { staff, shopId } = shop;
  const post = (rest: object = {}) => staff.post(`/shops/${shopId}/repairs`, walkInBody(rest));

  async function enter(rest: object = {}): Promise<Entered> {
    const answer = await post(rest);
    expect(answer).toMatchObject({ status: 201 });
    return answer.body;
  }

  async function finish(repair: Entered, work: object = {}) {
    await move(staff, repair, 'diagnosing');
    await move(staff, repair, 'ready', { outcome: 'repaired', warrantyDays: 90, ...work });
    expect(await move(staff, repair, 'collected')).toMatchObject({ status: 200 });
    return repair;
  }

  const search = async (typed: string) =>
    (await staff.get(`/shops/${shopId}/customers?q=${encodeURIComponent(typed)}`)).body.items;

  return { ...shop, post, enter, finish, search };
}
