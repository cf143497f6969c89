import { sql, type Expression } from 'kysely';
import type { Trx } from '../../db/database';
import { prepareAhead, type Placeholders } from '../../db/prepare';
import type { RepairKey } from './access';

/**
 * Puts sides of a changed repair at the head of their parties' feeds. The caller holds those parties'
 * locks, so sequences rise in commit order. They rise by a random step, so that a database
 * restored from a backup does not reissue the sequences that it lost, and knows their cursors.
 */
const moveToHead = (sides: Expression<boolean>, turn: Expression<unknown> = sql`0`) => sql<{
  partyId: string;
}>`
  with moved as (
    update repair_sides as side
    set active = repairs.closed_at is null,
        unread_addenda = (
          select count(*) from addenda
          where repair_id = repairs.id and position > side.seen_addenda and by_role <> side.role),
        version = side.version + 1,
        sequence = 1 + floor((${turn} + random()) * 1e6)::bigint + coalesce(
          (select max(sequence) from feed_sequences where party_id = side.party_id), 0)
    from repairs
    where repairs.id = side.repair_id and ${sides}
    returning side.party_id, side.sequence
  )
  -- Sorting ends the update first. Otherwise each max() steps over all the rows inserted before it.
  insert into feed_sequences (party_id, sequence)
  select party_id, sequence from moved order by party_id, sequence
  returning party_id`;

function publisher<Params extends object>(
  build: (params: Placeholders<Params>) => ReturnType<typeof moveToHead>,
) {
  const move = prepareAhead((_, params: Placeholders<Params>) => build(params));
  return async (trx: Trx, params: Params): Promise<void> => {
    const moved = await move(trx, params);
    trx.afterCommit(({ changes }) => {
      changes.announce([...new Set(moved().map(({ partyId }) => partyId))]);
    });
  };
}

export const publishRepair = publisher<{ id: string }>(({ id }) =>
  moveToHead(sql`side.repair_id = ${id}`),
);

/** Each takes its turn, so that no two of one party's land on the same sequence. */
const turnAmong = (ids: Expression<string[]>) =>
  sql`width_bucket(side.repair_id, array(select unnest(${ids}::uuid[]) order by 1))`;

export const publishRepairs = publisher<{ ids: string[] }>(({ ids }) =>
  moveToHead(sql`side.repair_id = any(${ids})`, turnAmong(ids)),
);

export const publishSides = publisher<{ ids: string[]; partyId: string }>(({ ids, partyId }) =>
  moveToHead(sql`side.repair_id = any(${ids}) and side.party_id = ${partyId}`, turnAmong(ids)),
);

export const publishSide = publisher<RepairKey>(({ id, partyId }) =>
  moveToHead(sql`side.repair_id = ${id} and side.party_id = ${partyId}`),
);
