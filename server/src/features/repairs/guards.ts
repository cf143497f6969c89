import { isClosed } from '@mendlane/domain';
import { Refusal } from '../../http/refusal';
import type { LockedRepair } from './locked-repair';
import { conflict } from './queries';

export function requireStaff({ actor }: LockedRepair): void {
  if (actor.role !== 'staff') throw new Refusal('not_allowed');
}

export async function requireOpen({ trx, repair }: LockedRepair): Promise<void> {
  if (isClosed(repair.status)) throw await conflict(trx, repair, 'repair_closed');
}
