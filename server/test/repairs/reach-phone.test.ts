import { ERASURE } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal, type Client } from '../support/client';
import { add, useErasure } from '../support/erasure';
import { move, openShop, reread } from '../support/repairs';

const { server, leave, erasedAfter, foundInDump } = useErasure();

const give = (who: Client, { id }: { id: string }, reachPhone: string | null) =>
  who.post(`/repairs/${id}/reach-phone`, { reachPhone });

test('it is booked, outlasts a profile change, and either side corrects it until the close', async () => {
  const { staff, customer, book } = await openShop(server);
  expect(await book({ reachPhone: '555' })).toMatchObject(refusal(422, 'invalid', 'reachPhone'));
  const repair = (await book({ reachPhone: '(646) 555-0177' })).body;
  await customer.patch('/me', { phone: '+1 212 555 0100' });
  expect(await reread(staff, repair)).toMatchObject({
    reachPhone: '+16465550177',
    customer: { phone: '+12125550100' },
  });

  expect((await give(customer, repair, '')).body.reachPhone).toBeNull();
  await give(staff, repair, '646 555 0178');
  expect((await reread(customer, repair)).reachPhone).toBe('+16465550178');
  await move(customer, repair, 'cancelled');
  expect(await give(customer, repair, null)).toMatchObject(refusal(409, 'repair_closed'));
});

test('after erasure no number or addendum of theirs is stored or found', async () => {
  const { staff, customer, book, repairIn } = await openShop(server);
  await customer.patch('/me', { phone: '+44 20 7946 0958' });
  const record = (await book({ reachPhone: '718 555 0199' })).body;
  await move(customer, record, 'cancelled');
  await add(customer, record, 'addenda', 'I have moved to Zanzibar.');
  const open = await repairIn('repairing');
  await give(customer, open, '718 555 0198');
  const hits = () =>
    Promise.all(
      ['02079460958', '7185550199', 'zanzibar'].map(
        async (q) => (await staff.get(`/records?q=${q}`)).body.items.length,
      ),
    );
  expect(await hits()).toEqual([1, 1, 1]);

  await leave(customer);
  await erasedAfter(ERASURE.latestDays, customer);
  await add(staff, record, 'addenda', 'Checked again.');
  expect(await give(staff, open, '718 555 0198')).toMatchObject({ status: 422 });
  expect(await hits()).toEqual([0, 0, 0]);
  expect(await foundInDump(['79460958', '5550199', '5550198', 'zanzibar'])).toEqual([]);
});
