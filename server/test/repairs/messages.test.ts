import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('messages from one millisecond are paged in order, once each, as they were written', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  const texts = ['It’s the 14" one \\ <b>not</b> the 13', 'Line one\nline two', '🔧'.repeat(2000)];
  for (const text of texts) expect((await say(customer, repair, text)).status).toBe(201);

  const pages = [];
  let cursor = '';
  do {
    const { body } = await staff.get(`/repairs/${repair.id}/messages?limit=1&cursor=${cursor}`);
    pages.push(body.items);
    cursor = body.next;
  } while (cursor);
  expect(pages).toMatchObject(texts.map((body, index) => [{ body, position: index + 1 }]));
});

test('a closed repair takes no new message, but still answers a repeat', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('ready');
  const id = randomUUID();
  const { body } = await say(customer, repair, 'On my way.', { id });
  expect(await say(staff, repair, 'See you.', { id })).toMatchObject(refusal(422, 'id_taken'));
  await move(staff, repair, 'collected');

  expect(await say(customer, repair, 'On my way.', { id })).toMatchObject({ status: 200, body });
  const late = await say(customer, repair, 'Thanks!');
  expect(late).toMatchObject(refusal(409, 'repair_closed'));
  expect(late.body.repair.messageCount).toBe(1);
});

describe('a question', () => {
  test('is a message, and holds the repair until a newer reply comes', async () => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('diagnosing');
    await say(customer, repair, 'Any news?');
    await move(staff, repair, 'info_needed', { note: 'Which charger do you use?' });
    await say(staff, repair, 'A photo would do.');

    const { items } = (await customer.get(`/repairs/${repair.id}/messages`)).body;
    expect(items[1]).toMatchObject({ kind: 'question', body: 'Which charger do you use?' });
    expect(await move(staff, repair, 'repairing')).toMatchObject(refusal(409, 'reply_needed'));

    await say(customer, repair, 'The original one.');
    expect(await reread(staff, repair)).toMatchObject({
      status: 'info_needed',
      awaitingReply: false,
    });
    expect((await move(staff, repair, 'repairing')).status).toBe(200);
    await move(staff, repair, 'info_needed');
    expect(await move(staff, repair, 'diagnosing')).toMatchObject(refusal(409, 'reply_needed'));
  });

  test.each(['recorded_answer', 'unreachable'])(
    'is settled by staff alone with %s',
    async (kind) => {
      const { staff, customer, repairIn } = await openShop(server);
      const repair = await repairIn('info_needed');

      expect(await say(customer, repair, 'Rang.', { kind })).toMatchObject(
        refusal(403, 'not_allowed'),
      );
      expect((await say(staff, repair, 'Rang.', { kind })).body).toMatchObject({
        kind,
        senderRole: 'staff',
      });
      expect(await say(staff, repair, 'Rang.', { kind })).toMatchObject(
        refusal(409, 'no_open_question'),
      );
      expect((await move(staff, repair, 'diagnosing')).status).toBe(200);
    },
  );
});

describe('a read mark', () => {
  test('covers only what was on screen, and never moves back or ahead', async () => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('info_needed');
    const mark = async (events: number, messages: number) =>
      (await customer.post(`/repairs/${repair.id}/read`, { events, messages })).body.unread;
    expect((await reread(customer, repair)).unread).toBe(4);
    await say(staff, repair, 'No hurry.');

    expect(await mark(5, 1)).toBe(1);
    const { items } = (await staff.get(`/repairs/${repair.id}/messages`)).body;
    expect(items).toMatchObject([{ readAt: server.clock.now().toISOString() }, { readAt: null }]);

    expect(await mark(0, 0)).toBe(1);
    expect(await mark(99, 99)).toBe(0);
    await say(staff, repair, 'We close at five.');
    expect((await reread(customer, repair)).unread).toBe(1);
  });

  test('works on a closed repair, and leaves its record as it was', async () => {
    const { customer, repairIn } = await openShop(server);
    const before = await reread(customer, await repairIn('declined'));
    const { body } = await customer.post(`/repairs/${before.id}/read`, { events: 2, messages: 0 });
    expect(before.unread).toBe(1);
    const seen = { events: 2, messages: 0, addenda: 0 };
    expect(body).toEqual({ ...before, seen, unread: 0, version: before.version + 1 });
  });
});
