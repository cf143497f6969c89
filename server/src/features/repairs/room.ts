import { LIMITS, type StatusEvent } from '@mendlane/domain';
import { sql } from 'kysely';
import { Refusal } from '../../http/refusal';
import type { LockedRepair } from './locked-repair';

// Each side has its own share, so that neither can silence the other.
const ENTRIES = {
  messages: { by: 'senderRole', total: 'messageCount', most: LIMITS.messagesPerSide },
  statusEvents: { by: 'byRole', total: 'eventCount', most: LIMITS.eventsPerSide },
} as const;

async function isFull({ trx, repair, actor }: LockedRepair, table: keyof typeof ENTRIES) {
  const { by, total, most } = ENTRIES[table];
  if (repair[total] < most) return false;
  const { rows } = await sql`
    select from ${sql.table(table)} where repair_id = ${repair.id} and ${sql.ref(by)} = ${actor.role}
    offset ${most - 1} limit 1`.execute(trx);
  return rows.length > 0;
}

export async function requireRoomForMessage(locked: LockedRepair): Promise<void> {
  if (await isFull(locked, 'messages')) throw new Refusal('message_limit');
}

/** What takes a repair towards its close is always allowed. None of it can be repeated at will. */
const leadsOn = ({ kind, to }: Pick<StatusEvent, 'kind' | 'to'>) =>
  kind === 'move'
    ? to !== 'info_needed'
    : ['estimate_approved', 'estimate_declined', 'payment', 'refund'].includes(kind);

export async function requireRoomForEvent(
  locked: LockedRepair,
  event: Pick<StatusEvent, 'kind' | 'to'>,
): Promise<void> {
  if (!leadsOn(event) && (await isFull(locked, 'statusEvents'))) throw new Refusal('event_limit');
}
