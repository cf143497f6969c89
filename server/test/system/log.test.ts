import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { expect, inject, onTestFinished, test } from 'vitest';
import { rightfulToken, useEveryRoute } from '../support/every-route';
import { ROUTE_CASES, type RouteCase } from '../support/route-cases';
import { POSITION, setScene, type Scene } from '../support/scene';

const { server, routes, send } = useEveryRoute();
const run = (statement: string) => sql.raw(statement).execute(server.db);

const CASES = Object.entries(ROUTE_CASES);

function expectCleanLog({ customer, staff, founder }: Scene, ...more: string[]) {
  // A time or a process id can hold any six digits by chance.
  const log = server.logs
    .map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0, hostname: '', job: '' }))
    .join('\n');
  const secrets = [
    ...[customer, staff, founder].map(({ token }) => token.slice(-43)),
    ...Object.values(POSITION).map((degrees) => String(degrees).slice(0, 6)),
    '@example.com',
    '2001:db8',
    ...more,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  // So can any longer number or id.
  const codes = server.mail.mails.flatMap(({ code }) => code ?? []);
  expect(codes.filter((code) => new RegExp(`(?<![\\da-f.])${code}(?![\\da-f])`).test(log))).toEqual(
    [],
  );
}

/** The same call with personal details where they don't belong. */
const spoiled = (route: string, entry: RouteCase): RouteCase => ({
  ...entry,
  call(scene) {
    const [url, body] = entry.call?.(scene) ?? [route.replace(/\S+ /, '')];
    const { token, user } = scene.customer;
    const query = `${url.includes('?') ? '&' : '?'}limit=${user.email}&cursor=${token}`;
    return [
      url + query,
      body &&
        Object.fromEntries(Object.keys(body).map((key) => [key, [user.email, token, POSITION]])),
    ];
  },
});

test('no route logs anything personal, whether it answers, refuses or fails', async () => {
  const scene = await setScene(server);

  for (const table of ['sessions', 'sign_in_codes', 'shops', 'repairs', 'devices', 'towns']) {
    await run(`alter table ${table} rename to missing`);
    for (const [route, entry] of CASES.slice(0, table === 'sessions' ? undefined : -1)) {
      await send(
        route,
        entry,
        { ...scene, codes: scene.codes.slice(0, 1) },
        rightfulToken(entry, scene),
      );
    }
    await run(`alter table missing rename to ${table}`);
  }
  expect(server.logs.join()).toContain('request failed');
  expectCleanLog(scene);

  const fresh = await setScene(server);
  for (const [route, entry] of CASES) {
    const token = rightfulToken(entry, fresh);
    await send(route, entry, fresh, `${fresh.customer.token}x`);
    expect((await send(route, entry, fresh, token)).statusCode, route).toBeLessThan(400);
    await send(route, spoiled(route, entry), fresh, token);
  }
  const { email } = fresh.customer.user;
  await server.anonymous.get(`/nowhere/${email}`);
  await server.anonymous.get(`/repairs/%zz${email}`);
  await server.anonymous.send({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    body: `{"email": ${email}`,
  });

  const logged = server.logs
    .map((line) => JSON.parse(line).req)
    .map((req) => `${req?.method} ${req?.route}`);
  expect([...routes].filter((route) => !logged.includes(route))).toEqual([]);
  expectCleanLog(fresh);
});

test('a database error that quotes a row is logged without its details', async () => {
  const scene = await setScene(server);
  await run(`create function quote_row() returns trigger language plpgsql as
    $$ begin raise 'cannot store %', to_jsonb(new) using detail = new::text; end $$`);
  onTestFinished(async () => {
    await run('drop function quote_row cascade');
  });
  for (const table of ['users', 'shops']) {
    await run(
      `create trigger quote before update on ${table} for each row execute function quote_row()`,
    );
  }

  expect((await scene.customer.patch('/me', { name: scene.staff.token })).status).toBe(500);
  expect((await scene.staff.patch(`/shops/${scene.shopId}`, POSITION)).status).toBe(500);
  expect(server.logs.join()).toContain('cannot store');
  expectCleanLog(scene);
});

test('a mail server’s refusal is logged without the address or code that it quotes', async () => {
  const scene = await setScene(server);
  const codes: string[] = [];
  await server.dueMailSent();
  await server.mail.stop();
  const refusing = new SMTPServer({
    ...inject('credentials'),
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { envelope }, done) {
      void text(stream).then((message) => {
        codes.push(String(/Subject: (\d+)/.exec(message)?.[1]));
        done(new Error(`Spam "${codes.join()}" for <${String(envelope.rcptTo[0]?.address)}>`));
      });
    },
  });
  await once(refusing.listen(server.mail.port, '127.0.0.1'), 'listening');
  onTestFinished(
    () =>
      new Promise<void>((resolve) => {
        refusing.close(resolve);
      }),
  );

  await server.visitor().post('/auth/code', { email: "o'neill@example.com" });
  await expect.poll(() => server.logs.join()).toContain('Spam');
  expectCleanLog(scene, 'neill', ...codes);
});
