import type { Expression } from 'kysely';
import type { Db } from '../../db/database';
import type { Placeholders } from '../../db/prepare';
import type { Caller } from '../../http/session';

/** Staff have their shop's repairs, and anyone else their own. */
export const ownerOf = (caller: Caller): string => caller.shopId ?? caller.id;

/** The one way from a caller to repairs, and through them to their events and messages. */
export const visibleRepairs = (db: Db, ownerId: string | Expression<string>) =>
  db
    .selectFrom('repairSides as side')
    .innerJoin('repairs', 'repairs.id', 'side.repairId')
    .where('side.ownerId', '=', ownerId);

/** A repair as someone asks for it. It finds nothing unless the repair is theirs. */
export interface RepairKey {
  id: string;
  ownerId: string;
}

export const REPAIR_KEY_TYPES = { id: 'uuid', ownerId: 'uuid' } as const;

export const repairKey = (caller: Caller, id: string): RepairKey => ({
  id,
  ownerId: ownerOf(caller),
});

export const visibleRepair = (db: Db, { id, ownerId }: Placeholders<RepairKey>) =>
  visibleRepairs(db, ownerId).where('side.repairId', '=', id);
