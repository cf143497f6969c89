import { randomUUID } from 'node:crypto';
import { HOUR_MS, LIMITS } from '@mendlane/domain';
import { describe, expect, test } from 'vitest';
import { refusal, type Client } from './support/client';
import { useNotices } from './support/notices';
import { fetchPdf } from './support/pdf';
import { move, openShop, reread, say } from './support/repairs';
import type { Person } from './support/server';

const { server, mailsTo } = useNotices();

const SECRET = 'Haggles';
const ANY_TRACE = /haggles|staff.?notes/i;

const note = (who: Client, repair: { id: string }, body = SECRET, id = randomUUID()) =>
  who.post(`/repairs/${repair.id}/notes`, { id, body });

test('a note is stored once, and reaches a colleague’s held call', async () => {
  const { staff, repairIn, hire } = await openShop(server);
  const [repair, tech] = [await repairIn('diagnosing'), await hire('Tess Ito')];
  const { since } = (await tech.get('/repairs')).body;
  const held = tech.get(`/repairs?since=${since}&wait=25`);
  const id = randomUUID();
  const first = { id, body: 'Bin 4', byName: 'Sam Okafor', at: server.clock.now().toISOString() };
  expect(repair.staffNotes).toEqual([]);

  expect((await note(staff, repair, ' Bin 4 ', id)).status).toBe(201);
  expect((await held).body.items).toEqual([
    { ...repair, staffNotes: [first], version: repair.version + 1 },
  ]);
  expect((await note(staff, repair, 'Bin 9', id)).status).toBe(200);
  expect(await note(tech, repair, 'Bin 9', id)).toMatchObject(refusal(422, 'id_taken', 'id'));
  expect((await note(tech, repair)).body.staffNotes).toMatchObject([first, { byName: 'Tess Ito' }]);
});

test('a note needs words, and room', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  for (const body of [' \n', 'x'.repeat(LIMITS.messageChars + 1)]) {
    expect(await note(staff, repair, body)).toMatchObject(refusal(422, 'invalid', 'body'));
  }

  const answers = await Promise.all(
    Array.from({ length: LIMITS.staffNotes + 1 }, () => note(staff, repair)),
  );
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
    refusal(422, 'note_limit'),
  ]);
});

test('a record keeps its notes for staff and takes no more, though a repeat still succeeds', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('ready');
  const id = randomUUID();
  await note(staff, repair, SECRET, id);
  await move(staff, repair, 'collected');

  expect(await note(staff, repair)).toMatchObject(refusal(409, 'repair_closed'));
  expect(await note(staff, repair, SECRET, id)).toMatchObject({
    status: 200,
    body: { staffNotes: [{ id }] },
  });
});

describe('a note leaves no trace', () => {
  test.each(['submitted', 'repairing'] as const)(
    'in the customer’s copy of a %s repair, its version, its time or their feed',
    async (status) => {
      const { staff, customer, repairIn } = await openShop(server);
      const repair = await repairIn(status);
      const feed = async (query = '') => (await customer.get(`/repairs?threads=true${query}`)).body;
      const look = async () => ({
        repair: await reread(customer, repair),
        feed: await feed(),
        conflict: (await move(customer, repair, 'ready')).body.repair,
        mails: await mailsTo(customer),
      });
      const before = await look();
      const held = feed(`&since=${before.feed.since}&wait=1`);

      server.clock.advance(1000);
      expect((await note(staff, repair)).status).toBe(201);

      expect(await look()).toEqual({ ...before, conflict: before.repair });
      expect(await held).toMatchObject({ items: [], messages: [], since: before.feed.since });
    },
  );

  test('in how the customer is refused one of their own', async () => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('submitted');
    const id = randomUUID();
    await note(staff, repair, SECRET, id);

    expect(await note(customer, repair, 'Hi', id)).toMatchObject(refusal(403, 'not_allowed'));
    expect(await note(customer, repair, 'Hi')).toMatchObject(refusal(403, 'not_allowed'));
  });

  test('in any later answer to the customer, or in either side’s e-mails and exports', async () => {
    const { staff, customer, booking } = await openShop(server);
    const repair = booking();
    const path = `/repairs/${repair.id}`;
    await customer.post('/repairs', repair);
    await note(staff, repair);
    for (const to of ['accepted', 'checked_in', 'diagnosing'] as const)
      await move(staff, repair, to);
    await move(staff, repair, 'info_needed', { note: 'Shall we go on?', estimateMinor: 9000 });
    const whileOpen = [
      await customer.post('/repairs', repair),
      await customer.post(`${path}/estimate/answer`, { decision: 'approved', amountMinor: 1 }),
      await customer.post(`${path}/estimate/answer`, { decision: 'approved', amountMinor: 9000 }),
      await customer.post(`${path}/read`, { events: 99, messages: 99 }),
      await say(customer, repair, 'Thank you'),
    ];
    await say(staff, repair, 'Nearly done');
    server.clock.advance(HOUR_MS);
    for (const to of ['repairing', 'ready', 'collected'] as const) {
      await move(staff, repair, to);
      await server.dueMailSent();
    }
    const answers = [
      ...whileOpen,
      await say(customer, repair, 'Too late'),
      await customer.post(`${path}/addenda`, { id: randomUUID(), body: 'All good' }),
      ...(await Promise.all(
        [path, `${path}/messages`, '/repairs?threads=true', '/records', '/devices'].map(
          customer.get,
        ),
      )),
    ];
    expect(answers.map(({ status }) => status).filter((status) => status > 201)).toEqual([
      409, 409,
    ]);
    expect(JSON.stringify(answers)).not.toMatch(ANY_TRACE);
    expect((await customer.get(`/records?q=${SECRET}`)).body.items).toEqual([]);

    const csv = ({ token }: Person) =>
      server.app.inject({ url: '/records.csv', headers: { authorization: `Bearer ${token}` } });
    const pdf = async (who: Person, url: string) => (await fetchPdf(server, who, url)).text;
    const papers = [await pdf(customer, `/devices/${repair.device.id}/history.pdf`)];
    for (const who of [customer, staff]) {
      papers.push(await pdf(who, `${path}/record.pdf`), (await csv(who)).body);
      papers.push(JSON.stringify(await mailsTo(who)));
    }
    for (const paper of papers) {
      expect(paper).toContain('ThinkPad');
      expect(paper).not.toMatch(ANY_TRACE);
    }
    expect((await reread(staff, repair)).staffNotes).toMatchObject([{ body: SECRET }]);
  });
});
