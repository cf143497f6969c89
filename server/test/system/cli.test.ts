import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:http2';
import { json, text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { CLI } from '../support/cli';
import { useServer } from '../support/server';

const ADDRESS = /https:\/\/127\.0\.0\.1:\d+/;

const server = useServer();

function serve(settings: Record<string, string> = {}) {
  const env = { ...process.env, ...server.environment(), ...settings };
  const child = spawn(CLI, ['serve'], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], errors]) => ({
    code,
    errors,
  }));
  return { child, ended, output: () => output };
}

test('every faulty setting is named at once, and no value is repeated', async () => {
  const faulty = {
    DATABASE_URL: '',
    SMTP_URL: 'imap://ada:hunter2@mail.example',
    PUBLIC_URL: 'http://mendlane.example',
    AUTH_SECRET: 'hunter2',
    PORT: 'https',
    TRUST_PROXY: 'true',
  };
  const { code, errors } = await serve(faulty).ended;
  expect(code).toBe(1);
  expect(errors.match(/(?<=^ {2})[A-Z_]+/gm)).toEqual(Object.keys(faulty));
  expect(errors).not.toContain('hunter2');
});

test('a missing certificate stops the start with the cause', async () => {
  const { code, errors } = await serve({ TLS_CERT_FILE: 'missing.pem' }).ended;
  expect(code).toBe(1);
  expect(errors).toMatch(/TLS_CERT_FILE.*missing\.pem/);
});

test('a busy port stops the start with the cause', async () => {
  const { code, errors } = await serve({ PORT: String(server.port) }).ended;
  expect(code).toBe(1);
  expect(errors).toMatch(new RegExp(`Port ${server.port} .*already in use`));
});

test('on SIGTERM a held call is answered, and the process ends by itself', async () => {
  // That process reads the real clock, by which this session is never idle.
  server.clock.set('2999-01-01');
  const ada = await server.signUp('customer');
  const { since } = (await ada.get('/repairs')).body;
  const { child, ended, output } = serve();
  await expect.poll(output).toMatch(ADDRESS);

  const session = connect(String(ADDRESS.exec(output())));
  const get = (path: string) =>
    json(session.request({ ':path': path, authorization: `Bearer ${ada.token}` }));
  const held = get(`/repairs?wait=25&since=${since}`);
  expect(await get('/health')).toEqual({ status: 'ok' });
  child.kill('SIGTERM');

  expect(await held).toMatchObject({ items: [], since });
  expect((await ended).code).toBe(0);
});
