import { sql } from 'kysely';
import type { Db, Trx } from '../../../db/database';
import { announce } from '../../../db/transact';

/**
 * Forgets every sequence that these feeds have stood at, so that each device drops its copies and
 * syncs afresh. The caller holds the parties' locks.
 */
async function restartFeeds(trx: Trx, partyIds: string[], sidesToMove: number | null) {
  announce(trx, partyIds);
  await sql`
    with forgotten as (
      delete from feed_sequences where party_id = any(${partyIds}) returning party_id, sequence
    ), heads as (
      select party_id, max(sequence) + floor(random() * 1e6)::bigint as head
      from forgotten group by party_id
    ), placed as (
      select repair_id, party_id,
        head + row_number() over (partition by party_id order by sequence) as sequence
      from heads, lateral (
        select repair_id, sequence from repair_sides where party_id = heads.party_id
        order by sequence desc limit ${sidesToMove}) as latest
    ), moved as (
      update repair_sides as side set sequence = placed.sequence from placed
      where side.repair_id = any(array(select repair_id from placed))
        and (side.repair_id, side.party_id) = (placed.repair_id, placed.party_id)
    )
    insert into feed_sequences select party_id, sequence from placed`.execute(trx);
}

/** A customer's first sync pages through all their repairs, so all need a sequence that counts. */
export const restartCustomerFeeds = (trx: Trx, ids: string[]) => restartFeeds(trx, ids, null);

/** A shop's starts from the head, so one is enough. */
export const restartShopFeeds = (trx: Trx, ids: string[]) => restartFeeds(trx, ids, 1);

/** The long part of a busy shop's restart, which needs no lock. */
export const forgetPastSequences = (db: Db, shopId: string) =>
  sql`
    delete from feed_sequences where party_id = ${shopId} and sequence in (
      select sequence from feed_sequences where party_id = ${shopId}
        and sequence < (select max(sequence) from feed_sequences where party_id = ${shopId})
      for update skip locked)`.execute(db);
