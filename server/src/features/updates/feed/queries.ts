import type { Message, Repair } from '@mendlane/domain';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../../db/database';
import type { JsonText } from '../../../db/json';
import { prepareLookup } from '../../../db/lookup';
import { prepare, type Placeholders } from '../../../db/prepare';
import { visibleRepairs } from '../../repairs/access';
import { latestMessages } from '../../repairs/messages/queries';
import { repairJson } from '../../repairs/projection';

/** Where a feed and its team stand, and whether the feed ever stood at `sequence`. */
export const findHead = prepareLookup(
  { partyId: 'uuid', sequence: 'bigint' },
  (_, { partyId, sequence }: Placeholders<{ partyId: string; sequence: string }>) =>
    sql<{ head: string; known: boolean; isBehind: boolean; teamVersion: number }>`
      select
        coalesce((select max(sequence) from feed_sequences where party_id = ${partyId}), 0) as head,
        ${sequence} = 0 or exists (
          select from feed_sequences where party_id = ${partyId} and sequence = ${sequence}
        ) as known,
        exists (select from unpublished_sides where party_id = ${partyId} offset 0) as is_behind,
        coalesce((select version from team_versions where shop_id = ${partyId}), 0) as team_version`,
);

interface Range {
  partyId: string;
  activeAfter: string;
  allAfter: string;
  head: string;
  limit: number;
  threads: boolean;
}

const needsAttention = sql<boolean>`(side.active or side.unread_addenda > 0)`;

interface Change {
  sequence: string;
  json: JsonText<Repair>;
  thread: JsonText<Message> | null;
}

const changedBetween = (
  db: Db,
  { partyId, limit, threads }: Placeholders<Range>,
  after: Expression<string>,
  through: Expression<string>,
) =>
  visibleRepairs(db, partyId)
    .where('side.sequence', '>', after)
    .where('side.sequence', '<=', through)
    .select(['side.sequence', repairJson.as('json')])
    .select(sql<Change['thread']>`case when ${threads} then ${latestMessages} end`.as('thread'))
    .orderBy('side.sequence')
    .limit(limit);

const findInOneRange = prepare((db, range: Placeholders<Range>) =>
  changedBetween(db, range, range.allAfter, range.head),
);

// Each has its own index, so that a shop's first sync never walks its closed repairs.
const findInTwoRanges = prepare(
  (db, range: Placeholders<Range>) => sql<Change>`
    ${changedBetween(db, range, range.activeAfter, range.allAfter).where(needsAttention)}
    union all ${changedBetween(db, range, range.allAfter, range.head)}
    order by sequence limit ${range.limit}`,
);

/** Postgres takes about as long to set up an empty range as to read a repair from it. */
export const findChanges = (db: Db, range: Range): Promise<Change[]> =>
  (range.activeAfter === range.allAfter ? findInOneRange : findInTwoRanges)(db, range);
