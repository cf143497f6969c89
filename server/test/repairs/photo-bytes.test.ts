import { DAY_MS, ERASURE } from '@mendlane/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isEmbedded } from '../support/database';
import { canvas, fetchPhoto, uploaded } from '../support/photos';
import { move, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

/** Gives the way to count the copies stored from now on. */
async function watchCopies() {
  const count = async () =>
    (await server.db.selectFrom('photoBytes').select('digest').execute()).length;
  const before = await count();
  return async () => (await count()) - before;
}

test('a photo is stored once however often it is booked with or sent, until its owner is erased', async () => {
  const { customer, book, booking } = await openShop(server);
  const copies = await watchCopies();
  const path = await uploaded(customer);
  for (let round = 0; round < 3; round++) {
    const { body } = await book({ photoPaths: [path, await uploaded(customer)] });
    expect((await move(customer, body, 'cancelled')).status).toBe(200);
  }
  expect(await copies()).toBe(1);

  const other = await server.signUp('customer');
  const samePicture = await uploaded(other);
  await other.post('/repairs', booking({ photoPaths: [samePicture] }));
  expect(await copies()).toBe(2);

  await customer.post('/me/deletion');
  server.clock.advance(ERASURE.days * DAY_MS);
  await server.dueJobsDone('erasure');
  expect(await copies()).toBe(1);
  expect((await fetchPhoto(server, other, samePicture)).statusCode).toBe(200);
});

test('the sweep removes only the bytes that no repair uses', async () => {
  const { customer, book } = await openShop(server);
  const copies = await watchCopies();
  const attached = await uploaded(customer);
  await book({ photoPaths: [attached] });
  await uploaded(customer);
  await uploaded(customer, await canvas(8, 8, 'red').jpeg().toBuffer());
  expect(await copies()).toBe(2);

  server.clock.advance(DAY_MS);
  await server.runUpkeep();
  expect(await copies()).toBe(1);
  expect((await fetchPhoto(server, customer, attached)).statusCode).toBe(200);
});

test.skipIf(isEmbedded)(
  'bytes go when their last two uses are deleted at the same moment',
  async () => {
    const customer = await server.signUp('customer');
    const copies = await watchCopies();
    const [first, second] = [await uploaded(customer), await uploaded(customer)].map(
      (path) =>
        sql`set local lock_timeout = 0; delete from photos where '/photos/' || id = ${sql.lit(path)}`,
    );
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    const { later } = await server.db.transaction().execute(async (trx) => {
      await first.execute(trx);
      const later = second.execute(server.db);
      await expect.poll(async () => (await waiting.execute(server.db)).rows).toHaveLength(1);
      return { later };
    });
    await later;
    expect(await copies()).toBe(0);
  },
);
