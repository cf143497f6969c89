import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { describe, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp';
import { BAD_CERTIFICATES, listenOnLoopback, startMailServer } from '../support/hops';

const send = (SMTP_URL: string) =>
  createSmtpMailer({ SMTP_URL, MAIL_FROM: 'hello@mendlane.example' }).send({
    to: 'ada@example.com',
    subject: 'Hello',
    text: 'Hello',
    html: 'Hello',
  });

describe.each([
  ['STARTTLS', false],
  ['smtps', true],
])('over %s', (_name, secure) => {
  test('mail goes out after a login with escaped characters', async () => {
    const { url, heard } = await startMailServer({ secure });
    await send(url);
    expect(heard).toEqual(['mail@mendlane hunter/2', 'hello@mendlane.example', 'ada@example.com']);
  });

  test.each(BAD_CERTIFICATES)(
    'a server with $fault is told nothing',
    async ({ fault, credentials }) => {
      const { url, heard } = await startMailServer({ secure, ...credentials });
      await expect(send(url)).rejects.toThrow(`(SMTP_URL) has ${fault}`);
      expect(heard).toEqual([]);
    },
  );

  test('a server with only CBC is told nothing', async () => {
    const { url, heard } = await startMailServer({
      secure,
      maxVersion: 'TLSv1.2',
      ciphers: 'ECDHE-ECDSA-AES128-SHA256',
    });
    await expect(send(url)).rejects.toThrow('refused the TLS handshake');
    expect(heard).toEqual([]);
  });
});

test('smtps to a STARTTLS port names the right scheme', async () => {
  const { url } = await startMailServer();
  await expect(send(url.replace('smtp:', 'smtps:'))).rejects.toThrow('Use smtp://');
});

test.each([
  ['STARTTLS', '250-mail\r\n250 AUTH PLAIN', ['EHLO', 'STARTTLS']],
  ['EHLO', '502 Unknown', ['EHLO']],
])('a server with no %s hears neither login nor address', async (_name, greeting, expected) => {
  const verbs: unknown[] = [];
  const plain = createServer((socket) => {
    socket.write('220 mail\r\n');
    createInterface(socket)
      .on('error', () => undefined)
      .on('line', (line) => {
        verbs.push(line.split(' ')[0]);
        socket.write(`${line.startsWith('EHLO') ? greeting : '502 Unknown'}\r\n`);
      });
  });
  await expect(send(`smtp://ada:hunter2@${await listenOnLoopback(plain)}`)).rejects.toThrow(
    'offers no STARTTLS',
  );
  expect(verbs).toEqual(expected);
});
