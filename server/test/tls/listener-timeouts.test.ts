import { once } from 'node:events';
import { connect, constants } from 'node:http2';
import { createConnection } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createListener } from '../../src/http/listener';
import { answerUnreadable } from '../../src/http/unrouted';
import { exchange, listenOnLoopback } from '../support/handshakes';

const NEVER = 3_600_000;
const SOON = 1000;
const GET = 'GET / HTTP/1.1\r\nHost: mendlane.example\r\n';

/** Only the timeouts that a test names can fire. */
const listen = (timeouts: object, holdMs = 0) =>
  listenOnLoopback(
    createListener(
      inject('credentials'),
      (request, response) => {
        request.resume().once('end', () => setTimeout(() => response.end('answered'), holdMs));
      },
      { handshake: NEVER, headers: NEVER, request: NEVER, idle: NEVER, ...timeouts },
    ).on('clientError', answerUnreadable),
  );

function openSession(port: number) {
  const session = connect(`https://127.0.0.1:${port}`);
  onTestFinished(() => {
    session.destroy();
  });
  return session;
}

test('a connection that starts no handshake is dropped', async () => {
  expect(await text(createConnection(await listen({ handshake: SOON }), '127.0.0.1'))).toBe('');
});

test('headers that never finish end the connection', async () => {
  const port = await listen({ headers: SOON });
  const [answer] = await Promise.all([exchange(port, GET), once(openSession(port), 'close')]);
  expect(answer).toMatch(/^HTTP\/1.1 408 .*strict-transport-security/s);
});

test('a body that never finishes ends the request', async () => {
  const port = await listen({ headers: SOON, request: SOON });
  const stream = openSession(port).request({ ':method': 'POST' });
  stream.resume().write('{');
  const [answer] = await Promise.all([
    exchange(port, 'POST / HTTP/1.1\r\nHost: mendlane.example\r\nContent-Length: 9\r\n\r\n{'),
    once(stream, 'close'),
  ]);
  expect(answer).toMatch(/^HTTP\/1.1 408 /);
  expect(stream.rstCode).toBe(constants.NGHTTP2_CANCEL);
});

test('an idle connection is closed', async () => {
  const port = await listen({ idle: SOON });
  const session = openSession(port);
  const [first, second] = await Promise.all([
    exchange(port, `${GET}\r\n`),
    text(session.request()),
    once(session, 'close'),
  ]);
  expect([first, second]).toEqual([expect.stringContaining('answered'), 'answered']);
});

test('a held call outlasts every deadline for receiving it', async () => {
  const port = await listen({ handshake: SOON, headers: SOON, request: SOON }, 2.5 * SOON);
  const session = openSession(port);
  const answers = await Promise.all([
    exchange(port, `${GET}Connection: close\r\n\r\n`),
    text(session.request()),
    text(session.request({ ':method': 'POST' }).end('{}')),
  ]);
  expect(answers).toEqual([expect.stringContaining('answered'), 'answered', 'answered']);
});

test('by default a connection may stay silent for longer than a held call or a balancer', () => {
  const listener = createListener(inject('credentials'), () => undefined);
  expect(Reflect.get(listener, 'timeout')).toBeGreaterThan(60_000);
});
