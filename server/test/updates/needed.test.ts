import { HOUR_MS } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { move, openShop, say } from '../support/repairs';
import { useUpdateMail } from '../support/update-mail';

const { server, headingsTo } = useUpdateMail();

test('the middle setting mails each person only what needs them', async () => {
  const { staff, customer, hire, book } = await openShop(server);
  const [tech, muted] = [await hire('Tess Ito'), await hire('Mo Reyes')];
  for (const who of [staff, customer, tech, muted])
    await who.patch('/me', { notifyLevel: 'needed' });
  expect((await muted.patch('/me', { notifyEnabled: false })).body.notifyLevel).toBe('needed');

  const repair = (await book()).body;
  const url = `/repairs/${repair.id}`;
  await server.dueMailSent();
  for (const { user } of [staff, tech]) await staff.put(`${url}/assignee`, { assigneeId: user.id });
  await move(staff, repair, 'accepted');
  await move(staff, repair, 'checked_in');
  await move(tech, repair, 'diagnosing', { estimateMinor: 8900 });
  await customer.post(`${url}/estimate/answer`, { decision: 'approved', amountMinor: 8900 });
  await tech.post(`${url}/parts`, { partsDue: '2027-03-05' });
  await move(tech, repair, 'repairing');
  await move(tech, repair, 'ready');
  await say(customer, repair, 'Are you open at six?');
  await server.dueMailSent();
  server.clock.advance(HOUR_MS);
  await move(tech, repair, 'collected');

  expect(await headingsTo(customer)).toEqual([
    'Booking accepted',
    'Diagnosis under way',
    'Ready for pickup',
  ]);
  expect(await headingsTo(tech)).toEqual([
    'An unread message',
    'Assigned to you',
    'Estimate approved',
    'New request',
  ]);
  expect(await headingsTo(staff)).toEqual(['New request']);
  expect(await headingsTo(muted)).toEqual([]);
});
