import { LIMITS } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { prepare, prepareAhead, type Placeholders } from '../../db/prepare';
import { announce } from '../../db/transact';
import { rowsAround, type Between } from './parties';
import { publishOtherSides, publishRepairs, publishSides } from './publish';

const MOST_AT_ONCE = LIMITS.activeRepairs;

const addUnpublished = prepareAhead(
  (_, { byParty }: Placeholders<{ byParty: Record<string, string> }>) => sql`
    insert into unpublished_sides (party_id, repair_ids)
    select key::uuid, string_to_array(value, ' ')::uuid[] from json_each_text(${byParty})`,
);

const takeUnpublished = prepare((db, { partyId }: Placeholders<{ partyId: string }>) =>
  db.deleteFrom('unpublishedSides').where('partyId', '=', partyId).returning('repairIds'),
);

/**
 * Publishes one party's repairs, to the other sides or to both. The caller holds that party's lock.
 * Many would take as many people's locks and feeds, so they are only listed for `publishListed`.
 */
export async function republish(
  trx: Trx,
  { partyId, repairs }: { partyId: string; repairs: Between[] },
  to: 'others' | 'both',
): Promise<void> {
  const ids = repairs.map(({ id }) => id);
  if (ids.length === 0) return;
  if (ids.length <= MOST_AT_ONCE) {
    const { users, shops } = rowsAround(repairs);
    await lockRows(trx, { users, shops });
    return (to === 'both' ? publishRepairs : publishOtherSides)(trx, { ids, partyId });
  }
  const byParty: Record<string, string> = to === 'both' ? { [partyId]: ids.join(' ') } : {};
  for (const { id, customerId, shopId } of repairs) {
    const other = partyId === shopId ? customerId : shopId;
    byParty[other] = byParty[other] ? `${byParty[other]} ${id}` : id;
  }
  await addUnpublished(trx, { byParty });
  announce(trx, Object.keys(byParty));
}

/** Call before reading a feed that has any listed, so that no reader misses them. */
export async function publishListed(trx: Trx, partyId: string): Promise<void> {
  await lockRows(trx, { users: [partyId], shops: [partyId] });
  const listed = await takeUnpublished(trx, { partyId });
  await publishSides(trx, {
    ids: [...new Set(listed.flatMap(({ repairIds }) => repairIds))],
    partyId,
  });
}
