import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database';
import type { Placeholders } from '../../db/prepare';
import { partyOf, type Caller } from '../../http/session';

/** The one way from a caller to repairs, and through them to their events and messages. */
export const visibleRepairs = (db: Db, partyId: string | Expression<string>) =>
  db
    .selectFrom('repairSides as side')
    .innerJoin('repairs', 'repairs.id', 'side.repairId')
    .where('side.partyId', '=', partyId);

/** Of such a row: the party on its customer's side. A claim changes that, and not the record. */
export const holderId = sql<string>`coalesce(side.claimed_by, repairs.customer_id)`;

/** A repair as someone asks for it. It finds nothing unless the repair is theirs. */
export interface RepairKey {
  id: string;
  partyId: string;
}

export const REPAIR_KEY_TYPES = { id: 'uuid', partyId: 'uuid' } as const;

export const repairKey = (caller: Caller, id: string): RepairKey => ({
  id,
  partyId: partyOf(caller),
});

export const visibleRepair = (db: Db, { id, partyId }: Placeholders<RepairKey>) =>
  visibleRepairs(db, partyId).where('side.repairId', '=', id);
