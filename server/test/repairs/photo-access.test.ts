import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { readPdf } from '../support/pdf';
import { canvas, fetchPhoto, uploaded } from '../support/photos';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer, type Person } from '../support/server';

const server = useServer();

const statuses = (path: string, ...people: Person[]) =>
  Promise.all(people.map(async (who) => (await fetchPhoto(server, who, path)).statusCode));

test('a photo is its uploader’s until it is attached, and then its repair’s two sides’', async () => {
  const [{ customer, staff, book }, other] = await Promise.all([
    openShop(server),
    openShop(server),
  ]);
  const everyone = [customer, staff, other.customer, other.staff];
  const [first, second] = [await uploaded(customer), await uploaded(customer)];
  expect(await statuses(first, ...everyone)).toEqual([200, 404, 404, 404]);

  expect((await book({ photoPaths: [second, first] })).body.photoPaths).toEqual([second, first]);
  expect(await statuses(first, ...everyone)).toEqual([200, 200, 404, 404]);
  expect(await statuses(`${first}?size=thumbnail`, ...everyone)).toEqual([200, 200, 404, 404]);
});

test('messages and intakes take photos, which stay with the shop when their uploader leaves', async () => {
  const { customer, staff, repairIn, hire } = await openShop(server);
  const [repair, tech] = [await repairIn('accepted'), await hire('Lee Park')];
  const [sent, taken] = [await uploaded(customer), await uploaded(tech)];
  expect(await statuses(taken, staff)).toEqual([404]);

  expect((await say(customer, repair, '', { photoPath: sent })).body.photoPath).toBe(sent);
  const { body } = await move(tech, repair, 'checked_in', { intake: { photoPaths: [taken] } });
  expect(body.intake.photoPaths).toEqual([taken]);
  expect(await statuses(sent, staff, tech)).toEqual([200, 200]);

  await server.db.deleteFrom('shopStaff').where('userId', '=', tech.user.id).execute();
  expect(await statuses(taken, customer, staff, tech)).toEqual([200, 200, 404]);
});

test('an unknown path and someone else’s are refused alike, and nothing is stored', async () => {
  const { customer, staff, book, repairIn } = await openShop(server);
  const repair = await repairIn('accepted');
  const own = await uploaded(customer);
  for (const path of [`/photos/${randomUUID()}`, await uploaded(staff)]) {
    expect(await book({ photoPaths: [own, path] })).toMatchObject(
      refusal(422, 'photo_missing', 'photoPaths'),
    );
    expect(await say(customer, repair, 'Look', { photoPath: path })).toMatchObject(
      refusal(422, 'photo_missing', 'photoPath'),
    );
  }
  expect(await move(staff, repair, 'checked_in', { intake: { photoPaths: [own] } })).toMatchObject(
    refusal(422, 'photo_missing', 'intake.photoPaths'),
  );
  expect(await reread(customer, repair)).toMatchObject({ status: 'accepted', messageCount: 0 });
  expect(await statuses(own, customer, staff)).toEqual([200, 404]);
});

test('a photo reused at another shop is copied, so neither shop sees the other’s', async () => {
  const [{ customer, staff, book }, next] = await Promise.all([openShop(server), openShop(server)]);
  const path = await uploaded(customer);
  await move(staff, (await book({ photoPaths: [path] })).body, 'declined');

  const booking = next.booking({ photoPaths: [path] });
  const [copy] = (await customer.post('/repairs', booking)).body.photoPaths;
  expect(await statuses(path, customer, staff, next.staff)).toEqual([200, 200, 404]);
  expect(await statuses(copy, customer, staff, next.staff)).toEqual([200, 404, 200]);
  expect((await fetchPhoto(server, customer, copy)).rawPayload).toEqual(
    (await fetchPhoto(server, customer, path)).rawPayload,
  );
  expect((await customer.post('/repairs', booking)).body.photoPaths).toEqual([copy]);
});

test('a record’s photos are frozen, except to its customer’s erasure', async () => {
  const { customer, staff, book } = await openShop(server);
  const path = await uploaded(customer);
  const { body: repair } = await book({ photoPaths: [path] });
  await move(staff, repair, 'declined');
  await uploaded(customer);
  const userId = customer.user.id;

  const remove = sql`delete from photos where repair_id = ${repair.id}`;
  for (const write of [
    remove,
    sql`update photos set digest = 'x' where repair_id = ${repair.id}`,
    sql`update photo_bytes set image = 'x'`,
    sql`truncate photo_bytes cascade`,
    sql`update photos set repair_id = null where repair_id = ${repair.id}`,
    sql`update photos set repair_id = ${repair.id} where repair_id is null and uploader_id = ${userId}`,
    sql`truncate photos`,
  ]) {
    await expect(write.execute(server.db)).rejects.toThrow('cannot change');
  }

  await server.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('deletionRequests')
      .values({ userId, requestedAt: server.clock.now(), state: 'pending' })
      .execute();
    await sql`select declare_erasure(${userId})`.execute(trx);
    await remove.execute(trx);
  });
  expect(await statuses(path, staff)).toEqual([404]);
});

test('the record’s PDF holds the photos of its booking, intake and thread', async () => {
  const { customer, staff, book } = await openShop(server);
  // A PDF holds identical pictures only once.
  let width = 40;
  const photoBy = async (who: Person) => uploaded(who, await canvas(width++, 30).jpeg().toBuffer());
  const { body: repair } = await book({
    photoPaths: [await photoBy(customer), await photoBy(customer)],
  });
  await move(staff, repair, 'accepted');
  await move(staff, repair, 'checked_in', { intake: { photoPaths: [await photoBy(staff)] } });
  await staff.post(`/repairs/${repair.id}/ready-by`, { readyBy: '2027-03-05' });
  for (let count = 0; count < 12; count++)
    await say(staff, repair, '', { photoPath: await photoBy(staff) });
  for (const to of ['diagnosing', 'ready', 'collected'] as const) await move(staff, repair, to);

  const { rawPayload } = await fetchPhoto(server, customer, `/repairs/${repair.id}/record.pdf`);
  expect(rawPayload.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(15);
  const { text } = await readPdf(rawPayload);
  expect(text).toContain('Ready-by date Mar 5, 2027');
  expect(text).not.toContain('recorded by staff');
});

test('a loose photo is cleared after a day, and an attached one stays', async () => {
  const { customer, book } = await openShop(server);
  const [stale, attached] = [await uploaded(customer), await uploaded(customer)];
  await book({ photoPaths: [attached] });
  server.clock.advance(23 * HOUR_MS);
  const fresh = await uploaded(customer);
  server.clock.advance(HOUR_MS);

  await server.runUpkeep();
  expect(await book({ photoPaths: [stale] })).toMatchObject(refusal(422, 'photo_missing'));
  for (const path of [attached, fresh]) expect(await statuses(path, customer)).toEqual([200]);
});
