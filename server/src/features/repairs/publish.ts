import { sql, type Expression } from 'kysely';
import type { Trx } from '../../db/database';
import { prepareAhead, type Placeholders } from '../../db/prepare';
import type { RepairKey } from './access';

/** Parts of an update of `repair_sides as side`. */
interface Change {
  sets?: Expression<unknown>;
  from?: Expression<unknown>;
  where: Expression<unknown>;
  /** Where the side's feed stands. */
  head?: Expression<unknown>;
  /** Differs among one party's sides, so that no two land on the same sequence. */
  turn?: Expression<unknown>;
  returning?: Expression<unknown>;
}

export const headOf = (partyId: Expression<unknown>) =>
  sql`coalesce((select max(sequence) from feed_sequences where party_id = ${partyId}), 0)`;

const headOfSide = headOf(sql`side.party_id`);

/**
 * Puts sides of a changed repair at the head of their parties' feeds. The caller holds those parties'
 * locks, so sequences rise in commit order. They rise by a random step, so that a database
 * restored from a backup does not reissue the sequences that it lost, and knows their cursors.
 */
export function withMoved(change: Change) {
  const { sets, from, where, head = headOfSide, turn = sql`0`, returning } = change;
  return sql`
    with moved as (
      update repair_sides as side
      set ${sets ? sql`${sets},` : sql``} version = side.version + 1,
        sequence = ${head} + 1 + floor((${turn} + random()) * 1e6)::bigint
      ${from ? sql`from ${from}` : sql``} where ${where}
      returning side.party_id, side.sequence ${returning ? sql`, ${returning}` : sql``}
    ), noted as (
      -- Sorting ends the update first. Otherwise each max() steps over all the rows inserted before it.
      insert into feed_sequences (party_id, sequence)
      select party_id, sequence from moved order by party_id, sequence
    )`;
}

function publisher<Params extends object>(build: (params: Placeholders<Params>) => Change) {
  const move = prepareAhead(
    (_, params: Placeholders<Params>) => sql<{ partyIds: string[] | null }>`
      ${withMoved(build(params))} select json_agg(party_id) as party_ids from moved`,
  );
  return async (trx: Trx, params: Params): Promise<void> => {
    const moved = await move(trx, params);
    trx.afterCommit(({ changes }) => {
      changes.announce([...new Set(moved()[0]?.partyIds)]);
    });
  };
}

export const addendaAfter = (seen: Expression<unknown>) => sql`(
  select count(*) from addenda
  where repair_id = side.repair_id and position > ${seen} and by_role <> side.role)`;

const withStanding = (sides: Expression<unknown>): Change => ({
  sets: sql`active = repairs.closed_at is null, unread_addenda = ${addendaAfter(sql`side.seen_addenda`)}`,
  from: sql`repairs`,
  where: sql`repairs.id = side.repair_id and ${sides}`,
});

export const publishRepair = publisher<{ id: string }>(({ id }) =>
  withStanding(sql`side.repair_id = ${id}`),
);

export const publishSide = publisher<RepairKey>(({ id, partyId }) =>
  withStanding(sql`side.repair_id = ${id} and side.party_id = ${partyId}`),
);

/** Repairs of one party, none of which has just closed or gained an addendum. */
interface Many {
  ids: string[];
  partyId: string;
}

const manyPublisher = (sides: (partyId: Expression<string>) => Expression<unknown>) =>
  publisher<Many>(({ ids, partyId }) => ({
    where: sql`side.repair_id = any(${ids}) and ${sides(partyId)}`,
    // The party's own is looked up once, and not for each of its sides.
    head: sql`case side.party_id when ${partyId} then ${headOf(partyId)} else ${headOfSide} end`,
    turn: sql`width_bucket(side.repair_id, array(select unnest(${ids}::uuid[]) order by 1))`,
  }));

export const publishRepairs = manyPublisher(() => sql`true`);
export const publishSides = manyPublisher((partyId) => sql`side.party_id = ${partyId}`);
export const publishOtherSides = manyPublisher((partyId) => sql`side.party_id <> ${partyId}`);
