import { moveMail } from '@mendlane/domain/locales/en/mail/repairs';
import { expect } from 'vitest';
import type { Stack } from '../../support/stack';
import type { BusyDay } from './busy-day';
import { PATIENTLY } from './deployment';
import { MOVES } from './write-load';

export async function expectEachWriteOnce(stack: Stack, { visits }: BusyDay) {
  for (const { customer, repairs } of visits) {
    for (const { id, photoPaths, messages } of repairs) {
      const events = ['submitted', ...MOVES].map((to) => ({ to }));
      expect(await customer.get(`/repairs/${id}`)).toMatchObject({ photoPaths, events });
      expect(await customer.get(`/repairs/${id}/messages?limit=100`)).toMatchObject({
        items: messages.map((message, index) => ({ ...message, position: index + 1 })),
      });
    }

    const photos = repairs.flatMap(({ photoPaths, messages }) => [
      ...photoPaths,
      ...messages.flatMap(({ photoPath }) => photoPath ?? []),
    ]);
    for (const path of photos) expect((await customer.send('GET', path)).status).toBe(200);

    const stored = await stack.sql(
      `select (select count(*)::int from repairs where customer_id = $1) as repairs,
        (select count(*)::int from photos join repairs on repairs.id = repair_id where customer_id = $1) as photos,
        (select count(*)::int from photos where repair_id is null) as loose`,
      [customer.user.id],
    );
    expect(stored).toEqual([{ repairs: repairs.length, photos: photos.length, loose: 0 }]);
  }
}

export async function expectCurrentApps({ apps, visits }: BusyDay) {
  for (const { person, cache } of apps) {
    const theirs = visits
      .filter(({ customer, shop }) => person === customer || person === shop.owner)
      .flatMap(({ repairs }) => repairs);
    const current = await Promise.all(
      theirs.map(async ({ id }) => [id, await person.get(`/repairs/${id}`)]),
    );
    await expect.poll(() => cache, PATIENTLY).toEqual(Object.fromEntries(current));
  }
}

/** Returns how many mails came a second time, under the Message-ID of the first. */
export async function expectEveryMail(stack: Stack, { visits }: BusyDay): Promise<number> {
  await expect
    .poll(() => stack.sql(`select tries from jobs where data->>'kind' = 'event'`), PATIENTLY)
    .toEqual([]);
  let repeats = 0;
  for (const { customer, shop, repairs } of visits) {
    for (const { reference } of repairs) {
      const mails = stack.mail.mails.filter(({ subject }) => subject.endsWith(reference));
      const distinct = new Map(mails.map((mail) => [mail.parsed.messageId, mail]));
      const told = ({ user }: typeof customer) =>
        [...distinct.values()].flatMap(({ to, subject }) =>
          to === user.email ? subject.split(':')[0] : [],
        );
      // A mail that was held up may have been outdated, but never the last.
      const steps = MOVES.map((to) => moveMail[to].heading);
      expect(told(customer)).toEqual(
        steps.filter((step) => step === steps.at(-1) || told(customer).includes(step)),
      );
      expect(told(shop.owner).length).toBeLessThanOrEqual(1);
      repeats += mails.length - distinct.size;
    }
  }
  return repeats;
}
