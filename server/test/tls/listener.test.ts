import { once } from 'node:events';
import { connect } from 'node:http2';
import { createConnection } from 'node:net';
import { text } from 'node:stream/consumers';
import { createServer } from 'node:tls';
import { describe, expect, onTestFinished, test } from 'vitest';
import { describeTls } from '../../src/check/describe-tls';
import {
  exchange,
  handshake,
  issueRsa,
  listenOnLoopback,
  runtimeHasPostQuantum,
  saveCertificate,
  serves,
  WEAK_CLIENTS,
  weakClientsAdmitted,
} from '../support/handshakes';
import { useServer } from '../support/server';

const HSTS = 'max-age=63072000; includeSubDomains';

const server = useServer();

describe('handshakes', () => {
  test.each(['h2', 'http/1.1'])('%s is spoken over TLS 1.2 and 1.3', async (protocol) => {
    for (const maxVersion of ['TLSv1.2', 'TLSv1.3'] as const) {
      const socket = await handshake(server.port, { ALPNProtocols: [protocol], maxVersion });
      expect([socket.alpnProtocol, socket.getProtocol()]).toEqual([protocol, maxVersion]);
    }
  });

  test('a TLS 1.2 client that has only P-256 connects', async () => {
    const socket = await handshake(server.port, { maxVersion: 'TLSv1.2', ecdhCurve: 'P-256' });
    expect(socket.getCipher().name).toMatch(/^ECDHE-.*(GCM|CHACHA20)/);
  });

  test.each(['X25519', 'prime256v1'])(
    'a TLS 1.3 client that has only %s connects',
    async (name) => {
      const socket = await handshake(server.port, { minVersion: 'TLSv1.3', ecdhCurve: name });
      expect(socket.getEphemeralKeyInfo()).toMatchObject({ name });
    },
  );

  test.runIf(runtimeHasPostQuantum)(
    'the post-quantum exchange wins whenever a client has it, also after a reload',
    async () => {
      const { port, close, reloadCertificate } = await server.startAnother();
      onTestFinished(close);
      for (const ecdhCurve of ['X25519MLKEM768', 'X25519:P-256:X25519MLKEM768']) {
        expect(describeTls(await handshake(port, { ecdhCurve }))).toContain('post-quantum on');
        await reloadCertificate();
      }
    },
  );

  test('every weak client gets into a server that allows it', async () => {
    const lax = { minVersion: 'TLSv1', ciphers: 'ALL:eNULL:!aNULL:@SECLEVEL=0' } as const;
    const port = await listenOnLoopback(createServer({ ...(await issueRsa()), ...lax }));
    expect(await weakClientsAdmitted(port)).toEqual(Object.keys(WEAK_CLIENTS));
  });

  test('none gets into this one, before or after a reload', async () => {
    const { files, replace } = await saveCertificate(await issueRsa());
    const { port, close, reloadCertificate } = await server.startAnother(files);
    onTestFinished(close);
    expect(await weakClientsAdmitted(port)).toEqual([]);

    const renewed = await issueRsa();
    await replace(renewed);
    await reloadCertificate();
    expect(await serves(port, renewed)).toBe(true);
    expect(await weakClientsAdmitted(port)).toEqual([]);
  });

  test('renegotiation is refused', async () => {
    const socket = await handshake(server.port, { maxVersion: 'TLSv1.2' });
    const outcome = new Promise((resolve) => {
      socket.on('error', resolve).resume().renegotiate({}, resolve);
    });
    expect(await outcome).toMatchObject({ code: 'ERR_SSL_NO_RENEGOTIATION' });
  });

  test('plain HTTP gets no answer', async () => {
    const socket = createConnection(server.port, '127.0.0.1');
    socket.write('GET /health HTTP/1.1\r\nHost: mendlane.example\r\n\r\n');
    expect(await text(socket)).toBe('');
  });
});

describe('HSTS and no-store', () => {
  const get = (path: string, ...headers: string[]) =>
    [`GET ${path} HTTP/1.1`, 'Host: {host}', 'Connection: close', ...headers, '\r\n'].join('\r\n');

  test.each([
    ['an answer', 200, get('/health')],
    ['a missing session', 401, get('/me')],
    ['an unknown path', 404, get('/nowhere')],
    ['a bad URL', 400, get('/shops/%zz')],
    ['a malformed request', 400, 'not a request\r\n\r\n'],
    ['two lengths', 400, get('/health', 'Content-Length: 1', 'Content-Length: 2')],
    ['an unknown expectation', 417, get('/health', 'Expect: miracles')],
    ['overlong headers', 431, get('/health', `Cookie: ${'x'.repeat(17_000)}`)],
  ])('%s has both, and no HSTS on localhost', async (_name, status, request) => {
    const ask = (servername: string) =>
      exchange(server.port, request.replace('{host}', servername), { servername });

    const answer = await ask('mendlane.example');
    expect(answer).toMatch(new RegExp(`^HTTP/1.1 ${status} `));
    expect(answer).toContain(`strict-transport-security: ${HSTS}\r\n`);
    expect(answer).toContain('cache-control: no-store\r\n');
    expect(answer.includes('{"error":{"code":')).toBe(status >= 400);

    const local = await ask('localhost');
    expect(local).toContain('cache-control: no-store\r\n');
    expect(local).not.toContain('strict-transport-security');
  });

  test.each([
    [404, { ':path': '/nowhere' }],
    [400, { ':path': '/shops/%zz' }],
    [417, { ':path': '/health', expect: 'miracles' }],
    [405, { ':method': 'CONNECT', ':authority': '127.0.0.1' }],
  ])('a %i over HTTP/2 has both', async (status, headers) => {
    const session = connect(`https://127.0.0.1:${server.port}`);
    const [answer] = await once(session.request(headers), 'response');
    session.destroy();
    expect(answer).toMatchObject({
      ':status': status,
      'strict-transport-security': HSTS,
      'cache-control': 'no-store',
    });
  });
});
