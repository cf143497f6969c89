import type { Db } from '../../../db/database';

export async function timezonesOf(db: Db, country: string): Promise<string[]> {
  const zones = await db
    .selectFrom('towns')
    .select('timezone')
    .where('country', '=', country)
    .groupBy('timezone')
    .orderBy(({ fn }) => fn.sum('population'), 'desc')
    .execute();
  return zones.map(({ timezone }) => timezone);
}
