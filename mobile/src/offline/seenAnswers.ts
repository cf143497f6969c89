import type { Cache } from './cache';

const MOST_KEPT = 100;

const TRIM = `
  delete from seen_answers
  where name in (select name from seen_answers order by seen_at desc limit -1 offset ?)`;

/** The parts of shops' pages that come by calls of their own, as they were last seen. */
export const seenAnswers = (cache: Cache) => ({
  async find<Answer>(name: string): Promise<Answer | null> {
    const [seen] = await cache.bodies<Answer>('select body from seen_answers where name = ?', name);
    return seen ?? null;
  },

  save: (name: string, answer: unknown) =>
    cache.write(async (sqlite) => {
      const row = [name, Date.now(), JSON.stringify(answer)];
      await sqlite.runAsync('replace into seen_answers values (?, ?, ?)', row);
      await sqlite.runAsync(TRIM, [MOST_KEPT]);
    }),
});
