import type { Role } from '@mendlane/domain';
import type { UpdateMail } from './jobs';
import type { AddressedRepair, NoticedEvent } from './queries';

/** A move counts by its status. */
type Subject = NoticedEvent['kind'] | NoticedEvent['to'] | UpdateMail['kind'];

/** What asks its reader to answer, decide or come, or changes when and where they must. */
const NEEDS: Record<Role, Subject[]> = {
  customer: [
    'info_needed',
    'estimate',
    'decision_withdrawn',
    'unread',
    'addendum',
    'accepted',
    'declined',
    'cancelled',
    'unanswered',
    'ready',
    'uncollected',
    'reschedule',
    'drop_off',
    'missed',
    'drop_off_stranded',
    'drop_off_restored',
    'address_changed',
  ],
  staff: [
    'submitted',
    'assigned',
    'unanswered',
    'estimate_approved',
    'estimate_declined',
    'unread',
    'addendum',
  ],
};

export const asksApproval = ({ kind, to, estimateMinor }: NoticedEvent): boolean =>
  estimateMinor !== null && (kind === 'move' ? to !== 'ready' : kind === 'estimate');

export function subjectOf(event: NoticedEvent): Subject {
  if (asksApproval(event)) return 'estimate';
  return event.kind === 'move' ? event.to : event.kind;
}

/** Whether its reader's choice of e-mails includes this one. */
export function isWanted(repair: AddressedRepair, subject: Subject): boolean {
  const { notifyLevel, side, userId, assigneeId } = repair;
  const isColleagues = side === 'staff' && (assigneeId ?? userId) !== userId;
  return notifyLevel === 'all' || (!isColleagues && NEEDS[side].includes(subject));
}
