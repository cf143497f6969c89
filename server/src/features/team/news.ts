import { LIMITS, type TeamNews } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { announce } from '../../db/transact';

/** After this long, a join or a leave is no longer news. */
const NEWS_DAYS = 30;

/** Tells the team's open apps to read it again. The caller holds the shop's lock. */
export async function publishTeam(trx: Trx, shopId: string): Promise<void> {
  await trx
    .insertInto('teamVersions')
    .values({ shopId, version: 1 })
    .onConflict((conflict) =>
      conflict.column('shopId').doUpdateSet({ version: sql`team_versions.version + 1` }),
    )
    .execute();
  announce(trx, [shopId]);
}

export async function readTeamVersion(db: Db, shopId: string): Promise<number> {
  const versions = db.selectFrom('teamVersions').select('version').where('shopId', '=', shopId);
  return (await versions.executeTakeFirst())?.version ?? 0;
}

/** Names are read from the accounts, so an erasure has nothing to remove here. */
export async function readNews(db: Db, shopId: string, now: Date): Promise<TeamNews[]> {
  const rows = await db
    .selectFrom('teamNews')
    .leftJoin('users', 'users.id', 'teamNews.memberId')
    .select(['teamNews.id', 'kind', 'at', sql<string | null>`nullif(name, '')`.as('name')])
    .where('shopId', '=', shopId)
    .where((eb) => eb('memberId', 'is', null).or('at', '>', subDays(now, NEWS_DAYS)))
    .orderBy((eb) => eb('memberId', 'is not', null))
    .orderBy('at', 'desc')
    .orderBy('kind', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
