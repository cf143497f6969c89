import { prepareAhead, type Placeholders } from '../../db/prepare';
import type { RepairKey } from './access';

/** Staff answer a request from the Queue, without opening it. Its messages stay unread. */
export const markRequestRead = prepareAhead((db, { id, partyId }: Placeholders<RepairKey>) =>
  db
    .updateTable('repairSides')
    .set({ seenEvents: 1 })
    .where('repairId', '=', id)
    .where('partyId', '=', partyId)
    .where('seenEvents', '=', 0),
);
