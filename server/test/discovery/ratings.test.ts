import { ratingScore, STARS } from '@mendlane/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { reviewedShop, setInConsole } from '../support/reviews';
import { useServer } from '../support/server';

const server = useServer();

test('after any writing, removing and hiding, the rating and pages match a plain reference', async () => {
  const { customer, shopId, collect, listed } = await reviewedShop(server);
  const people = [customer, await server.signUp('customer'), await server.signUp('customer')];
  const repairs = [];
  for (const who of [...people, ...people])
    repairs.push({ ...(await collect(who)), who, hidden: false, stars: 0 });
  let newestFirst = [];

  const change = fc.tuple(
    fc.constantFrom(...repairs.keys()),
    fc.constantFrom(...STARS, 'remove', 'hide'),
  );
  await fc.assert(
    fc.asyncProperty(change, async ([index, action]) => {
      const repair = repairs[index];
      const exists = newestFirst.includes(repair);
      if (action === 'remove') {
        await repair.who.delete(repair.url);
        newestFirst = newestFirst.filter((other) => other !== repair);
      } else if (action === 'hide') {
        if (exists)
          await setInConsole(server, repair.id, { hidden: (repair.hidden = !repair.hidden) });
      } else {
        await repair.who.put(repair.url, { stars: (repair.stars = action) });
        if (!exists) newestFirst.unshift(repair);
      }

      const shown = newestFirst.filter(({ hidden }) => !hidden);
      const counted = people.flatMap(
        (person) => shown.find(({ who }) => who === person)?.stars ?? [],
      );
      const sum = counted.reduce((total, stars) => total + stars, 0);
      const count = counted.length;
      const rating = { average: count ? Math.round((100 * sum) / count) / 100 : null, count };
      const pages = [await listed('limit=2')];
      while (pages.at(-1).next) pages.push(await listed(`limit=2&cursor=${pages.at(-1).next}`));

      expect(pages.flatMap(({ items }) => items.map(({ stars }) => stars))).toEqual(
        shown.map(({ stars }) => stars),
      );
      expect(pages[0]).toMatchObject({
        rating,
        spread: STARS.map((each) => counted.filter((stars) => stars === each).length),
      });
      expect((await listed('stars=5')).items).toHaveLength(
        shown.filter(({ stars }) => stars === 5).length,
      );
      const stored = server.db.selectFrom('shops').select('ratingScore').where('id', '=', shopId);
      expect(await stored.execute()).toEqual([{ ratingScore: ratingScore(rating) }]);
    }),
    { seed: 17, numRuns: 50, endOnFailure: true },
  );
});

test('Postgres scores a rating as the app does, and many good reviews outrank one perfect one', async () => {
  const average = fc.integer({ min: 100, max: 500 }).map((hundredths) => hundredths / 100);
  const count = fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 1e6 }));
  const ratings = fc.sample(fc.record({ average, count }), { seed: 17, numRuns: 2000 });
  const { rows } = await sql`select rating_score(average, count) as score
    from json_to_recordset(${JSON.stringify(ratings)}) as given (average numeric, count bigint)`.execute(
    server.db,
  );
  expect(rows.map(({ score }) => score)).toEqual(ratings.map(ratingScore));
  expect(ratingScore({ average: 4.8, count: 40 })).toBeGreaterThan(
    ratingScore({ average: 5, count: 1 }),
  );
});
