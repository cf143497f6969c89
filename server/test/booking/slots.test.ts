import { listSlots } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('every slot that the app lists is taken, across a clock change', async () => {
  server.clock.set('2027-03-02T12:00:00Z');
  const hours = { fri: [['09:00', '10:00']], sun: [['13:00', '18:00']], mon: [['09:00', '10:00']] };
  const { shopId, customer, book } = await openShop(server, { hours });
  const shop = (await customer.get(`/shops/${shopId}`)).body;
  const slots = listSlots(shop, server.clock.now()).map((slot) => slot.toISOString());

  expect(slots).toEqual(
    expect.arrayContaining([
      '2027-03-12T14:00:00.000Z',
      '2027-03-14T21:30:00.000Z',
      '2027-03-15T13:00:00.000Z',
    ]),
  );
  for (const preferredSlot of slots) {
    const { body } = await book({ preferredSlot });
    expect(body).toMatchObject({ preferredSlot });
    await move(customer, body, 'cancelled');
  }
});

test.each([
  ['runs past the morning’s close', '03-03T12:00'],
  ['is in the lunch break', '03-03T12:30'],
  ['runs past the evening’s close', '03-03T16:30'],
  ['is off the half hour', '03-03T09:10'],
  ['is on a closed weekday', '03-04T10:00'],
  ['is in a dated closure', '03-10T10:00'],
  ['has passed', '02-24T10:00'],
  ['is over 14 days away', '03-17T10:00'],
])('a slot is refused that %s', async (_why, time) => {
  server.clock.set('2027-03-01T12:00:00Z');
  const { book } = await openShop(server, {
    hours: {
      wed: [
        ['09:00', '12:15'],
        ['13:00', '16:45'],
      ],
    },
    closures: [{ from: '2027-03-10', to: '2027-03-10' }],
  });
  const answer = await book({ preferredSlot: `2027-${time}:00-05:00` });
  expect(answer).toMatchObject(refusal(422, 'slot_unavailable', 'preferredSlot'));
  expect((await book({ preferredSlot: '2027-03-03T11:30:00-05:00' })).status).toBe(201);
});
