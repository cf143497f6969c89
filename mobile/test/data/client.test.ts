import { requestCode } from '@/api/account';
import { callAs, TIMEOUT_MS } from '@/api/client';
import { sendMessage } from '@/api/messages';
import { fetchRepair, moveRepair } from '@/api/repairs';
import { aMessage, aRepair } from '../support/fixtures';
import { DROPPED, refuse, Reply, server, TIMED_OUT } from '../support/server';

const { id } = aRepair();
const message = aMessage({ repairId: id });
const SEND = 'POST /repairs/:id/messages';

beforeEach(() => callAs({ token: 'a', onRefusal: jest.fn() }));

test('a write that carries its id is repeated after a dropped connection; a move is not', async () => {
  server.on(SEND, () => (server.calls(SEND).length === 1 ? DROPPED : message));
  await expect(sendMessage(id, { id: message.id, body: 'Hello' })).resolves.toEqual(message);
  expect(server.calls(SEND).map(({ body }) => body.id)).toEqual([message.id, message.id]);

  server.on('POST /repairs/:id/status', DROPPED);
  await expect(moveRepair(id, { to: 'ready' })).rejects.toMatchObject({ kind: 'unreachable' });
  expect(server.calls('POST /repairs/:id/status')).toHaveLength(1);
});

test('a network error at the end of the wait, as Android reports it, is a timeout and not repeated', async () => {
  const clock = jest.spyOn(Date, 'now');
  server.on(SEND, () => {
    clock.mockReturnValue(Date.now() + TIMEOUT_MS);
    return DROPPED;
  });
  const sending = sendMessage(id, { id: message.id, body: 'Hello' }).finally(() =>
    clock.mockRestore(),
  );
  await expect(sending).rejects.toMatchObject({ kind: 'timeout' });
  expect(server.calls(SEND)).toHaveLength(1);
});

test('a read waits out a busy server twice, longer each time; a write is told at once', async () => {
  const READ = 'GET /repairs/:id';
  const busy = refuse('unavailable', { retryAfter: 2 });
  const told = { kind: 'refused', status: 503, retryAfterSeconds: 2 };
  server.on(SEND, busy);
  await expect(sendMessage(id, { id: message.id, body: 'Hello' })).rejects.toMatchObject(told);
  expect(server.calls(SEND)).toHaveLength(1);

  jest.useFakeTimers();
  server.on(READ, busy);
  const reading = fetchRepair(id).catch((error: unknown) => error);
  const asked = [];
  for (const ms of [1900, 600, 3400, 1400]) {
    await jest.advanceTimersByTimeAsync(ms);
    asked.push(server.calls(READ).length);
  }
  expect(asked).toEqual([1, 2, 2, 3]);
  expect(await reading).toMatchObject(told);

  server.on(READ, () => (server.calls(READ).length === 4 ? busy : aRepair({ id })));
  const again = fetchRepair(id);
  await jest.advanceTimersByTimeAsync(2500);
  expect(await again).toMatchObject({ id });
  jest.useRealTimers();

  server.on(READ, refuse('unavailable', { retryAfter: 30 }));
  await expect(fetchRepair(id)).rejects.toMatchObject({ retryAfterSeconds: 30 });
  expect(server.calls(READ)).toHaveLength(6);
});

test('a retry never goes out as the next account', async () => {
  server.on(SEND, () => {
    callAs({ token: 'b', onRefusal: jest.fn() });
    return DROPPED;
  });
  await expect(sendMessage(id, { id: message.id, body: 'Hello' })).rejects.toThrow();
  expect(server.calls(SEND).map(({ token }) => token)).toEqual(['a', 'a', 'a']);
});

test.each([
  [refuse('invalid', { fields: { email: 'No.' } }), { code: 'invalid', fields: { email: 'No.' } }],
  [refuse('rate_limited', { retryAfter: 27 }), { kind: 'refused', retryAfterSeconds: 27 }],
  [new Reply(502, '<h1>Bad gateway</h1>'), { code: 'unavailable', fields: {} }],
  [TIMED_OUT, { kind: 'timeout' }],
])('failure %# says what went wrong', async (reply, error) => {
  server.on('POST /auth/code', reply);
  await expect(requestCode({ email: 'a@example.com' })).rejects.toMatchObject(error);
});

test('an answer of the wrong shape is an error, not data', async () => {
  server.on('GET /repairs/:id', { id });
  await expect(fetchRepair(id)).rejects.toMatchObject({ code: 'server_error' });
});
