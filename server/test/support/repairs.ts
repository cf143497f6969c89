import { randomUUID } from 'node:crypto';
import { WEEKDAYS, type Repair, type Status } from '@mendlane/domain';
import { expect } from 'vitest';
import type { Client } from './client';
import type { Person, TestServer } from './server';

/** 10:00 in New York, the day after the clock's start. */
export const SLOT = '2027-03-02T15:00:00.000Z';

const DETAILS: Partial<Record<Status, object>> = {
  accepted: { confirmedSlot: SLOT },
  declined: { declineReason: 'No parts for this model.' },
  info_needed: { note: 'Has it been near water?' },
  cancelled: { note: 'No longer needed.' },
};

const COMES_AFTER: Partial<Record<Status, Status>> = {
  accepted: 'submitted',
  declined: 'submitted',
  cancelled: 'submitted',
  checked_in: 'accepted',
  diagnosing: 'checked_in',
  info_needed: 'diagnosing',
  repairing: 'diagnosing',
  ready: 'repairing',
  collected: 'ready',
};

type Identified = Pick<Repair, 'id'>;

/** Sends the details that the move needs, unless `details` replaces them. */
export const move = (who: Client, { id }: Identified, to: Status, details = DETAILS[to]) =>
  who.post(`/repairs/${id}/status`, { to, ...details });

export const say = (who: Client, { id }: Identified, body: string, rest: object = {}) =>
  who.post(`/repairs/${id}/messages`, { id: randomUUID(), body, ...rest });

export const reread = async (who: Client, { id }: Identified): Promise<Repair> =>
  (await who.get(`/repairs/${id}`)).body;

export const newDevice = (rest: object = {}) => ({
  id: randomUUID(),
  kind: 'laptop',
  brand: 'Lenovo',
  model: 'ThinkPad X1',
  ...rest,
});

/** An approved laptop shop in New York, its owner and a customer. */
export async function openShop(server: TestServer, details: object = {}) {
  const [staff, customer] = await Promise.all([server.signUp('staff'), server.signUp('customer')]);
  const created = await staff.post('/shops', {
    name: 'Canal Street Repairs',
    addressText: '200 Canal St, New York, NY 10013',
    country: 'US',
    hours: Object.fromEntries(WEEKDAYS.map((day) => [day, [['09:00', '17:00']]])),
    deviceKinds: ['laptop'],
    ...details,
  });
  expect(created).toMatchObject({ status: 201 });
  const shopId: string = created.body.id;

  const approve = (approved: boolean) =>
    server.db.updateTable('shops').set({ approved }).where('id', '=', shopId).execute();
  await approve(true);

  const booking = (rest: object = {}) => ({
    id: randomUUID(),
    shopId,
    device: newDevice(),
    issue: 'The screen flickers when the lid moves.',
    ...rest,
  });
  const book = (rest: object = {}) => customer.post('/repairs', booking(rest));

  async function repairIn(status: Status): Promise<Repair> {
    const before = COMES_AFTER[status];
    const who = status === 'cancelled' ? customer : staff;
    const { body } = before ? await move(who, await repairIn(before), status) : await book();
    expect(body).toMatchObject({ status });
    return body;
  }

  async function hire(name: string): Promise<Person> {
    const tech = await server.signUp('staff', name);
    await server.db
      .insertInto('shopStaff')
      .values({ shopId, userId: tech.user.id, role: 'tech' })
      .execute();
    return tech;
  }

  return { shopId, staff, customer, approve, booking, book, repairIn, hire };
}
