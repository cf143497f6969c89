import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('a repair does not exist for anyone but its customer and its shop', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('info_needed');
  const elsewhere = await openShop(server);
  const path = `/repairs/${repair.id}`;

  for (const stranger of [
    elsewhere.customer,
    elsewhere.staff,
    await server.signUp('staff'),
    await server.signIn(),
  ]) {
    const answers = [
      await stranger.get(path),
      await stranger.get(`${path}/messages`),
      await stranger.post(`${path}/read`, { events: 1, messages: 1 }),
      await say(stranger, repair, 'Hello'),
      await move(stranger, repair, 'repairing'),
    ];
    for (const answer of answers) expect(answer).toMatchObject(refusal(404, 'not_found'));
    expect((await stranger.get('/repairs?threads=true')).body).toMatchObject({
      items: [],
      messages: [],
    });
    expect((await stranger.get('/devices')).body.items).toEqual([]);
  }
  expect(await reread(staff, repair)).toEqual(repair);
});

test('someone else’s ids neither show nor change what they name', async () => {
  const { customer, booking, repairIn } = await openShop(server);
  const { id, device } = await repairIn('submitted');
  const stranger = await server.signUp('customer');

  expect(await stranger.post('/repairs', booking({ id }))).toMatchObject(
    refusal(422, 'id_taken', 'id'),
  );
  const withTheirDevice = await stranger.post(
    '/repairs',
    booking({ device: { ...device, brand: 'Dell' } }),
  );
  expect(withTheirDevice).toMatchObject(refusal(422, 'id_taken', 'device.id'));
  expect((await customer.get('/devices')).body.items).toEqual([device]);
  expect((await stranger.get('/devices')).body.items).toEqual([]);
});

test('a removed technician loses access at once, and keeps their name on past events', async () => {
  const { staff, hire, repairIn } = await openShop(server);
  const tech = await hire('Tess Marlowe');
  const repair = await repairIn('accepted');
  await move(tech, repair, 'checked_in');

  await server.db.deleteFrom('shopStaff').where('userId', '=', tech.user.id).execute();

  expect((await move(tech, repair, 'diagnosing')).status).toBe(404);
  expect((await reread(staff, repair)).events.at(-1)).toMatchObject({ byName: 'Tess Marlowe' });
});
