import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { connect, TLSSocket, type ConnectionOptions } from 'node:tls';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { createAuthority, issueCertificate } from '../../dev/certificates';
import { startMailCatcher } from '../../dev/mail-catcher';
import { connectionOptions } from '../src/db/pool';
import { createSmtpMailer } from '../src/mail/smtp';
import { useServer } from './support/server';

const untrusted = await issueCertificate(await createAuthority('Another CA'));

async function listen(listener: Server) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

describe('the listener', () => {
  const server = useServer();

  async function handshake(options: ConnectionOptions) {
    const socket = connect({ host: '127.0.0.1', port: server.port, ...options });
    onTestFinished(() => void socket.destroy());
    await once(socket, 'secureConnect');
    return socket;
  }

  test.each(['h2', 'http/1.1'])('speaks %s', async (protocol) => {
    expect((await handshake({ ALPNProtocols: [protocol] })).alpnProtocol).toBe(protocol);
  });

  test('takes a TLS 1.2 client that has only P-256', async () => {
    const socket = await handshake({ maxVersion: 'TLSv1.2', ecdhCurve: 'P-256' });
    expect(socket.getCipher().name).toMatch(/^ECDHE-.*(GCM|CHACHA20)/);
  });

  test.each<ConnectionOptions>([
    { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' },
    { maxVersion: 'TLSv1.2', ciphers: 'ECDHE-ECDSA-AES128-SHA256' },
  ])('refuses %j', async (options) => {
    await expect(handshake(options)).rejects.toThrow(/alert/);
  });

  test('gives plain HTTP no answer', async () => {
    await expect(fetch(`http://127.0.0.1:${server.port}/health`)).rejects.toThrow('fetch failed');
  });
});

describe('whatever its URL asks, the database hop', () => {
  const open = (host: string, mode: string) =>
    new pg.Client(
      connectionOptions(`postgres://mendlane@${host}/mendlane?sslmode=${mode}`),
    ).connect();

  test('refuses a server with no TLS', async () => {
    const host = await listen(createServer((socket) => socket.once('data', () => socket.end('N'))));
    await expect(open(host, 'disable')).rejects.toThrow(/does not support SSL/);
  });

  test('refuses an untrusted certificate', async () => {
    const postgres = createServer((socket) =>
      socket.once('data', () => {
        socket.write('S');
        new TLSSocket(socket, { isServer: true, ...untrusted }).on('error', () => undefined);
      }),
    );
    await expect(open(await listen(postgres), 'no-verify')).rejects.toThrow(/certificate/);
  });
});

describe('whatever its URL asks, the mail hop', () => {
  const send = (SMTP_URL: string) =>
    createSmtpMailer({ SMTP_URL, MAIL_FROM: 'hello@mendlane.example' }).send({
      to: 'ada@example.com',
      subject: 'Hello',
      text: 'Hello',
      html: 'Hello',
    });

  test('refuses a server with no STARTTLS', async () => {
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
    });
    await expect(send(`smtp://${await listen(smtp.server)}?ignoreTLS=true`)).rejects.toThrow(
      /STARTTLS/,
    );
  });

  test('refuses an untrusted certificate', async () => {
    const catcher = await startMailCatcher({ credentials: untrusted });
    onTestFinished(catcher.stop);
    await expect(send(`${catcher.url}?tls.rejectUnauthorized=false`)).rejects.toThrow(
      /certificate/,
    );
  });

  test('logs in over smtps with an escaped password', async () => {
    const logins: unknown[] = [];
    const smtp = new SMTPServer({
      ...inject('credentials'),
      secure: true,
      disableReverseLookup: true,
      onAuth({ username, password }, _session, done) {
        logins.push([username, password]);
        done(null, { user: username });
      },
    });
    await send(`smtps://mail%40mendlane:p%2Fss@${await listen(smtp.server)}`);
    expect(logins).toEqual([['mail@mendlane', 'p/ss']]);
  });
});
