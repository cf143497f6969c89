import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { PLACE_TABLES } from '../support/database';
import { rightfulToken, useEveryRoute } from '../support/every-route';
import { openShop } from '../support/repairs';
import { ROUTE_CASES } from '../support/route-cases';
import { setScene, type Scene } from '../support/scene';

const { server, routes, send } = useEveryRoute();
const CASES = Object.entries(ROUTE_CASES);
let scene: Scene;
let elsewhere: Awaited<ReturnType<typeof openShop>>;

beforeAll(async () => {
  [scene, elsewhere] = await Promise.all([setScene(server), openShop(server)]);
});

/** Every row that people make, as text. Left out: the bundled places, and jobs, which run by themselves. */
async function readRows() {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> all(${[...PLACE_TABLES, 'jobs']})`.execute(
    server.db,
  );
  const selects = tables.map(
    ({ name }) => sql`select to_jsonb(t)::text as text from ${sql.table(name)} t`,
  );
  const { rows } = await sql<{ text: string }>`${sql.join(selects, sql` union all `)}`.execute(
    server.db,
  );
  return rows.map(({ text }) => text).sort();
}

test('every route has an entry in support/route-cases/', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual([...routes].sort());
});

test.each(CASES)('%s shows others nothing, and lets them change nothing', async (route, entry) => {
  const [asCustomer, asStaff = asCustomer] = [entry.others].flat();
  const strangers = [
    ['another customer', elsewhere.customer.token, asCustomer],
    ['another shop', elsewhere.staff.token, asStaff],
  ] as [who: string, token: string | undefined, status: number][];
  if (entry.by !== 'anyone') {
    strangers.push(
      ['nobody', undefined, 401],
      ['a made-up token', `${scene[entry.by].user.id}.made-up`, 401],
    );
  }
  const secretsIn = (text: string) => scene.secrets.filter((secret) => text.includes(secret));

  for (const [who, token, status] of strangers) {
    // A refusal changes no row at all, and a success none of the scene's.
    const guarded = async () =>
      (await readRows()).filter((row) => status >= 400 || secretsIn(row).length > 0);
    const before = await guarded();
    const { statusCode, headers, body } = await send(route, entry, scene, token);
    expect.soft(statusCode, who).toBe(status);
    expect(secretsIn(JSON.stringify(headers) + body), who).toEqual([]);
    // A code is stored by its job, which must not fall into the next stranger's turn.
    if (statusCode === 202) await server.dueJobsDone('sign-in-code');
    expect(await guarded(), who).toEqual(before);
  }
  if (route === 'POST /auth/sign-out') {
    for (const side of ['customer', 'staff'] as const) {
      elsewhere[side] = await server.signIn(elsewhere[side].user.email);
    }
  }
});

// This shows that the calls above were refused for who made them, and not for their input.
test.each(CASES)('%s serves the right person', async (route, entry) => {
  const rightful = await send(route, entry, scene, rightfulToken(entry, scene));
  expect(rightful.statusCode, rightful.body.slice(0, 200)).toBeLessThan(400);
});
