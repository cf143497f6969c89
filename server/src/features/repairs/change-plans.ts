import {
  canReschedule,
  canSetEstimate,
  canSetReadyBy,
  canWaitForParts,
  LIMITS,
  readyByRange,
  problem,
  type NewEstimate,
  type PartsWait,
  type ReadyBy,
  type Reschedule,
} from '@mendlane/domain';
import { isEqual } from 'date-fns/isEqual';
import { found, invalidField, Refusal } from '../../http/refusal';
import { addEvent } from './add-event';
import { requireOpen, requireStaff } from './guards';
import type { LockedRepair } from './locked-repair';
import { estimateEffects } from './move-effects';
import { conflict } from './queries';
import { repairChange } from './repair-action';
import { findShopTerms, offeredSlot } from './shop-terms';

/** A repeat has the value that stands and no new words. It changes nothing, so it is harmless. */
async function saysNothingNew({ trx, repair }: LockedRepair, note: string | null | undefined) {
  if (!note) return true;
  const earlier = await trx
    .selectFrom('statusEvents')
    .select('id')
    .where('repairId', '=', repair.id)
    .where('note', '=', note)
    .limit(1)
    .execute();
  return earlier.length > 0;
}

const onOpenRepair = <Change>(apply: (locked: LockedRepair, change: Change) => Promise<void>) =>
  repairChange(async (locked, change: Change) => {
    await requireOpen(locked);
    await apply(locked, change);
  });

export const reschedule = onOpenRepair<Reschedule>(
  async (locked, { confirmedSlot: time, note }) => {
    const { trx, repair, now } = locked;
    if (!canReschedule(repair.status)) throw await conflict(trx, repair, 'move_not_allowed');
    if (
      repair.confirmedSlot &&
      isEqual(repair.confirmedSlot, time) &&
      (await saysNothingNew(locked, note))
    )
      return;

    const shop = found(await findShopTerms(trx, repair));
    const confirmedSlot = offeredSlot(shop, 'confirmedSlot', time, now);
    // Nothing can be ready before it has come, so a date that the drop-off passes is withdrawn.
    const { first } = readyByRange({ ...repair, confirmedSlot }, now);
    const passed = repair.readyBy && repair.readyBy < first ? repair.readyBy : null;
    await addEvent(
      locked,
      { kind: 'reschedule', confirmedSlot, note, readyBy: passed },
      { confirmedSlot, readyBy: passed ? null : repair.readyBy },
    );
  },
);

export const setEstimate = onOpenRepair<NewEstimate>(async (locked, { estimateMinor, note }) => {
  const { repair, actor } = locked;
  if (!canSetEstimate(repair.status, actor.role)) throw new Refusal('not_allowed');
  if (estimateMinor === repair.estimateMinor && (await saysNothingNew(locked, note))) return;

  const effects = estimateEffects(locked, estimateMinor);
  await addEvent(locked, { kind: 'estimate', estimateMinor, note }, effects);
});

function requireComingDay({ repair, now }: LockedRepair, field: string, day: string | null) {
  const { today, last } = readyByRange(repair, now);
  if (day && (day < today || day > last)) {
    throw invalidField(field, problem('ready_by_range', { count: LIMITS.readyByDays }));
  }
}

export const setReadyBy = onOpenRepair<ReadyBy>(async (locked, { readyBy, note }) => {
  const { trx, repair, now } = locked;
  requireStaff(locked);
  if (!canSetReadyBy(repair.status, locked.actor.role)) {
    throw await conflict(trx, repair, 'move_not_allowed');
  }
  if (readyBy === repair.readyBy && (await saysNothingNew(locked, note))) return;

  requireComingDay(locked, 'readyBy', readyBy);
  const { first } = readyByRange(repair, now);
  if (readyBy && readyBy < first) {
    const cause = first === repair.partsDue ? 'ready_before_parts' : 'ready_before_drop_off';
    throw invalidField('readyBy', cause);
  }
  await addEvent(locked, { kind: 'ready_by', readyBy, note }, { readyBy });
});

export const waitForParts = onOpenRepair<PartsWait>(async (locked, { partsDue, note }) => {
  const { trx, repair } = locked;
  requireStaff(locked);
  if (!canWaitForParts(repair.status)) throw await conflict(trx, repair, 'move_not_allowed');
  if (partsDue === repair.partsDue && (await saysNothingNew(locked, note))) return;
  if (partsDue === null) {
    await addEvent(locked, { kind: 'parts_wait_ended', note }, { partsDue });
    return;
  }

  requireComingDay(locked, 'partsDue', partsDue);
  const passed = repair.readyBy && repair.readyBy < partsDue ? repair.readyBy : null;
  await addEvent(
    locked,
    { kind: 'parts_awaited', detail: { partsDue }, note, readyBy: passed },
    { partsDue, readyBy: passed ? null : repair.readyBy },
  );
});
