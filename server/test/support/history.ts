import { randomUUID } from 'node:crypto';
import type { Repair, Share } from '@mendlane/domain';
import { expect } from 'vitest';
import type { Client } from './client';
import { move, newDevice, openShop, reread } from './repairs';
import { newNetwork, type TestServer } from './server';

/** A collected repair of the device, as its customer sees it. `read` is the serial that staff read. */
export async function serviced(
  { staff, customer, booking }: Awaited<ReturnType<typeof openShop>>,
  device: object,
  { read, ...work }: Record<string, unknown> = {},
): Promise<Repair> {
  const { body: repair } = await customer.post('/repairs', booking({ device }));
  await move(staff, repair, 'accepted');
  await move(staff, repair, 'checked_in', { intake: { serial: read } });
  await move(staff, repair, 'diagnosing');
  await move(staff, repair, 'ready', { outcome: 'repaired', ...work });
  expect(await move(staff, repair, 'collected')).toMatchObject({ status: 200 });
  return reread(customer, repair);
}

export async function share(owner: Client, deviceId: string, rest: object = {}): Promise<Share> {
  const answer = await owner.post(`/devices/${deviceId}/shares`, { id: randomUUID(), ...rest });
  expect(answer).toMatchObject({ status: 201 });
  return answer.body;
}

export const madeElsewhere = (deviceId: string, rest: object = {}) => ({
  deviceId,
  date: '2025-06-14',
  services: ['battery'],
  ...rest,
});

/** As a buyer with no account. With a serial, it sends the page's form. */
export async function openLink(
  server: TestServer,
  { url }: { url: string },
  serial?: string,
  remoteAddress = newNetwork(),
) {
  const form = serial !== undefined && {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ serial })),
  };
  const page = await server.app.inject({ url: new URL(url).pathname, remoteAddress, ...form });
  const text = page.body.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  const references = text.match(/ML-\w+-\w+/g) ?? [];
  return { status: page.statusCode, headers: page.headers, markup: page.body, text, references };
}

export const serial = 'PF3K9XQ7';
export const WORK = {
  read: serial,
  services: ['screen'],
  summary: 'Screen replaced <b>whole</b>.',
  workDone: 'Unlocked with hunter2. Mrs Jones paid.',
  lines: [
    { kind: 'part', description: 'OLED panel', amountMinor: 8900, origin: 'aftermarket' },
    { kind: 'labour', description: 'Fitting', amountMinor: 4000 },
  ],
  warrantyDays: 90,
};

export async function withRecord(server: TestServer, device = newDevice({ serial })) {
  const shop = await openShop(server);
  const record = await serviced(shop, device, WORK);
  return { ...shop, shop, device, record, path: `/devices/${device.id}` };
}
