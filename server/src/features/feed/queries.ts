import { sql, type Expression } from 'kysely';
import { prepareLookup } from '../../db/lookup';
import { prepare, type Placeholders } from '../../db/prepare';
import { latestMessages } from '../messages/queries';
import { visibleRepairs } from '../repairs/access';
import { repairJson } from '../repairs/projection';

/** Where a feed stands, and whether it ever stood at `position`. */
export const findHead = prepareLookup(
  { ownerId: 'uuid', position: 'bigint' },
  (_, { ownerId, position }: Placeholders<{ ownerId: string; position: string }>) =>
    sql<{ head: string; known: boolean }>`
      select
        coalesce((select max(position) from feed_positions where owner_id = ${ownerId}), 0) as head,
        ${position} = 0 or exists (
          select from feed_positions where owner_id = ${ownerId} and position = ${position}
        ) as known`,
);

interface Range {
  ownerId: string;
  activeAfter: string;
  allAfter: string;
  head: string;
  limit: number;
  threads: boolean;
}

const needsAttention = sql<boolean>`(side.active or side.unread_addenda > 0)`;

export const findChanges = prepare((db, range: Placeholders<Range>) => {
  const { ownerId, activeAfter, allAfter, head, limit, threads } = range;
  const changedBetween = (after: Expression<string>, through: Expression<string>) =>
    visibleRepairs(db, ownerId)
      .where('side.position', '>', after)
      .where('side.position', '<=', through)
      .select(['side.position', repairJson.as('json')])
      .select(sql<string | null>`case when ${threads} then ${latestMessages} end`.as('thread'))
      .orderBy('side.position')
      .limit(limit);

  // Two ranges, each on its own index, so that a shop's first sync never walks its closed repairs.
  return sql<{ position: string; json: string; thread: string | null }>`
    ${changedBetween(activeAfter, allAfter).where(needsAttention)}
    union all ${changedBetween(allAfter, head)}
    order by position limit ${limit}`;
});
