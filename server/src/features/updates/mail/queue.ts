import {
  DAY_MS,
  HOUR_MS,
  isClosed,
  MINUTE_MS,
  ROLES,
  TOLD_WITH_MOVE,
  unansweredAt,
  VOID_CAUSE,
  type MessageKind,
  type Role,
  type Schedule,
  type Status,
  type StatusEvent,
} from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Trx } from '../../../db/database';
import { mailQueue } from '../../../jobs/mail-queue';
import { addJob, wakeWorker, type Queue } from '../../../jobs/queue';
import { composeUpdateMail } from './compose';
import {
  addCustomerMails,
  addUpdateMails,
  shareOutMail,
  type NewMail,
  type UpdateMail,
} from './jobs';
import { findRecentUnread } from './queries';

// Enough to keep up with a process at its capacity, if a mail server takes a tenth of a second over each.
const personalMail = mailQueue({ name: 'update-mail', jobsAtOnce: 30 }, composeUpdateMail);

export const updateMailQueue: Queue<UpdateMail> = {
  ...personalMail,
  async run(services, job) {
    if (job.data.userId !== job.data.shopId) return personalMail.run(services, job);
    await shareOutMail(services.db, job);
    return null;
  },
};

/** The write that a mail comes of. It exists only if that write commits. */
interface Cause {
  trx: Trx;
  /** As it stood before the write. */
  repair: { id: string; status: Status };
  actor: { role: Role };
  now: Date;
}

const UNREAD_MS = 15 * MINUTE_MS;
/** Leaves a busy counter time to check in a device that did come. */
const MISSED_MS = 2 * HOUR_MS;
const UNCOLLECTED_MS = 3 * DAY_MS;
/** The first that leaves an hour after the confirmation is used. */
const DROP_OFF_WARNINGS_MS = [DAY_MS, 2 * HOUR_MS];

const otherSide = ({ actor }: Cause): Role => (actor.role === 'staff' ? 'customer' : 'staff');

/** Without a time, it is due at once. */
type Owed = Omit<NewMail, 'dueAt'> & { dueAt?: Date };

async function queue(
  { trx, repair, now }: Pick<Cause, 'trx' | 'now'> & { repair: { id: string } },
  ...mails: Owed[]
) {
  await addUpdateMails(
    trx,
    repair.id,
    mails.map(({ dueAt = now, ...mail }) => ({ ...mail, dueAt })),
  );
  if (mails.some(({ dueAt }) => !dueAt)) wakeWorker(trx, updateMailQueue);
}

export async function queueRequestMail(
  trx: Trx,
  repairId: string,
  shop: Schedule,
  now: Date,
): Promise<void> {
  const cause = { trx, repair: { id: repairId }, now };
  await queue(
    cause,
    { kind: 'event', position: 1, sides: ['staff'] },
    { kind: 'unanswered', position: 1, sides: ROLES, dueAt: unansweredAt(shop, now) },
  );
}

type AddedEvent = Pick<StatusEvent, 'kind' | 'to'> & {
  position: number;
  confirmedSlot?: Date | null;
  cause?: StatusEvent['cause'];
};

export async function queueEventMail(
  cause: Cause,
  { kind, position, to, confirmedSlot, cause: ending }: AddedEvent,
): Promise<void> {
  // The customer was there when the money changed hands.
  if (kind === 'payment' || kind === 'refund') return;
  if (ending === VOID_CAUSE && !isClosed(to)) return;
  const { repair, now } = cause;
  // Their own doing or not, the customer needs the file that corrects their calendar.
  const movesCalendar =
    Boolean(confirmedSlot) || (repair.status === 'accepted' && to === 'cancelled');
  const sides: Role[] = movesCalendar ? [otherSide(cause), 'customer'] : [otherSide(cause)];
  const mails: Owed[] = [{ kind: 'event', position, sides }];

  const remind = (reminder: UpdateMail['kind'], dueAt: Date) =>
    mails.push({ kind: reminder, position, sides: ['customer'], dueAt });
  if (confirmedSlot) {
    const dueAt = DROP_OFF_WARNINGS_MS.map((warning) =>
      addMilliseconds(confirmedSlot, -warning),
    ).find((time) => time >= addMilliseconds(now, HOUR_MS));
    if (dueAt) remind('drop_off', dueAt);
    remind('missed', addMilliseconds(confirmedSlot, MISSED_MS));
  }
  if (to === 'ready' && repair.status !== 'ready') {
    remind('uncollected', addMilliseconds(now, UNCOLLECTED_MS));
  }
  await queue(cause, ...mails);
}

export async function queueShopEventMail(trx: Trx, repairIds: string[], now: Date): Promise<void> {
  await addCustomerMails(trx, repairIds, now);
  wakeWorker(trx, updateMailQueue);
}

/** Only the first of a run of unread messages counts. A day's silence begins a new run. */
export async function queueMessageMail(
  cause: Cause,
  kind: MessageKind,
  position: number,
): Promise<void> {
  if (kind === TOLD_WITH_MOVE) return;
  const { trx, repair, now } = cause;
  const side = otherSide(cause);
  const since = addMilliseconds(now, -DAY_MS);
  const earlier = await findRecentUnread(trx, { repairId: repair.id, side, position, since });
  if (earlier.length > 0) return;
  await queue(cause, {
    kind: 'unread',
    position: 0,
    sides: [side],
    dueAt: addMilliseconds(now, UNREAD_MS),
  });
}

/** Sends a walk-in's tracking link: to the typed address, or as an offer to their account. */
export async function queueLinkMail(cause: Cause, kind: 'link' | 'offer'): Promise<void> {
  await queue(cause, { kind, position: 0, sides: ['customer'] });
}

export async function queueAssignmentMail(
  { trx, repair, now }: Cause & { repair: { shopId: string } },
  userId: string,
): Promise<void> {
  const { id: repairId, shopId } = repair;
  await addJob(
    trx,
    updateMailQueue,
    { repairId, userId, shopId, kind: 'assigned', position: 0 },
    now,
  );
}

export async function queueAddendumMail(cause: Cause, position: number): Promise<void> {
  await queue(cause, { kind: 'addendum', position, sides: [otherSide(cause)] });
}
