import type { Repair } from '@mendlane/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { refusal, type Client } from '../support/client';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
let shop: Awaited<ReturnType<typeof openShop>>;
const newShop = async () => {
  shop = await openShop(server);
};

const about =
  (path: string) =>
  (who: Client, { id }: Repair, decision = 'approved', amountMinor = 9000) =>
    who.post(`/repairs/${id}/${path}`, { decision, amountMinor });
const answer = about('estimate/answer');
const withdraw = about('estimate/answer/withdraw');
const quote = ({ id }: Repair, estimateMinor = 9000) =>
  shop.staff.post(`/repairs/${id}/estimate`, { estimateMinor });
const isOpen = async (repair: Repair) => (await reread(shop.staff, repair)).awaitingReply;

async function askedWithEstimate(): Promise<Repair> {
  const question = { note: 'Shall we go ahead?', estimateMinor: 9000 };
  return (await move(shop.staff, await shop.repairIn('diagnosing'), 'info_needed', question)).body;
}

describe('a question', () => {
  beforeAll(newShop);

  test('outlasts an answer to an estimate from before or after it', async () => {
    const repair = await shop.repairIn('diagnosing');
    await quote(repair);
    await move(shop.staff, repair, 'info_needed');
    expect((await answer(shop.customer, repair)).body).toMatchObject({
      estimateDecision: 'approved',
      awaitingReply: true,
    });
    await quote(repair, 9500);
    await answer(shop.customer, repair, 'declined', 9500);
    expect(await move(shop.staff, repair, 'repairing')).toMatchObject(refusal(409, 'reply_needed'));
  });

  test('outlasts a message that was written before it', async () => {
    const repair = await shop.repairIn('info_needed');
    await say(shop.staff, repair, 'Even a splash matters.');
    expect((await say(shop.customer, repair, 'Any news?', { writtenAfter: 0 })).status).toBe(201);
    expect(await isOpen(repair)).toBe(true);
    await say(shop.customer, repair, 'No, never.', { writtenAfter: 1 });
    expect(await isOpen(repair)).toBe(false);
  });

  test('takes no answer that staff recorded for the one before', async () => {
    const repair = await shop.repairIn('info_needed');
    await say(shop.customer, repair, 'No, never.');
    await move(shop.staff, repair, 'repairing');
    await move(shop.staff, repair, 'info_needed');
    const late = { kind: 'recorded_answer', writtenAfter: 1 };
    expect(await say(shop.staff, repair, 'They said no.', late)).toMatchObject(
      refusal(409, 'no_open_question'),
    );
  });
});

describe('at Ready', () => {
  beforeAll(newShop);

  test('an unanswered estimate lapses for both sides, and a new one can be answered', async () => {
    const repair = await shop.repairIn('repairing');
    await quote(repair);
    await move(shop.staff, repair, 'ready');
    for (const who of [shop.customer, shop.staff]) {
      const refused = await answer(who, repair);
      expect(refused).toMatchObject(refusal(409, 'estimate_lapsed'));
      expect(refused.body.repair).toMatchObject({ estimateDecision: null, approvedMinor: null });
    }
    await quote(repair, 4000);
    expect((await answer(shop.customer, repair, 'approved', 4000)).body.approvedMinor).toBe(4000);
  });

  test('repeating an answer that was in time is still harmless', async () => {
    const repair = await shop.repairIn('repairing');
    await quote(repair);
    await answer(shop.customer, repair);
    await move(shop.staff, repair, 'ready');
    expect((await answer(shop.customer, repair)).status).toBe(200);
  });
});

describe('taking back a recorded decision', () => {
  beforeAll(newShop);

  test('is one event, and opens the question that it had closed', async () => {
    const repair = await askedWithEstimate();
    expect((await answer(shop.staff, repair)).body.awaitingReply).toBe(false);
    const { body } = await withdraw(shop.staff, repair);

    expect(body).toMatchObject({
      estimateDecision: null,
      approvedMinor: null,
      awaitingReply: true,
    });
    expect(body.events.at(-1)).toMatchObject({ kind: 'decision_withdrawn', estimateMinor: 9000 });
    expect(await withdraw(shop.staff, repair)).toMatchObject({ status: 200, body });
    expect((await answer(shop.customer, repair, 'declined')).body).toMatchObject({
      estimateDecision: 'declined',
      awaitingReply: false,
    });
  });

  test.each([
    [0, true],
    [1, false],
  ])(
    'with a message written after %i, leaves the question open: %s',
    async (writtenAfter, open) => {
      const repair = await askedWithEstimate();
      await answer(shop.staff, repair);
      await say(shop.customer, repair, 'Let me think.', { writtenAfter });
      expect((await withdraw(shop.staff, repair)).body.awaitingReply).toBe(open);
    },
  );

  test('brings back the customer’s own answers, which nobody can take back', async () => {
    const repair = await askedWithEstimate();
    await answer(shop.customer, repair);
    expect(await withdraw(shop.staff, repair)).toMatchObject(refusal(409, 'no_recorded_decision'));
    await quote(repair, 14_000);
    await answer(shop.customer, repair, 'declined', 14_000);
    await answer(shop.staff, repair, 'approved', 14_000);

    expect(await withdraw(shop.staff, repair)).toMatchObject(refusal(409, 'estimate_changed'));
    expect((await withdraw(shop.customer, repair, 'approved', 14_000)).status).toBe(403);
    expect((await withdraw(shop.staff, repair, 'approved', 14_000)).body).toMatchObject({
      estimateDecision: 'declined',
      approvedMinor: 9000,
    });
    expect(await withdraw(shop.staff, repair, 'declined', 14_000)).toMatchObject(
      refusal(409, 'no_recorded_decision'),
    );
  });
});
