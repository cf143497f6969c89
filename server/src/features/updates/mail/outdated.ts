import { isClosed } from '@mendlane/domain';
import type { AddressedRepair, NoticedEvent } from './queries';

/** What is still news of an event, now that others have followed it. */
export function stillNews(
  event: NoticedEvent,
  later: NoticedEvent[],
  { status, awaitingReply }: AddressedRepair,
): NoticedEvent | null {
  const followedBy = (...kinds: NoticedEvent['kind'][]) =>
    later.some(({ kind }) => kinds.includes(kind));
  const unless = (outdated: boolean) => (outdated ? null : event);
  const finished = followedBy('move') && (status === 'ready' || isClosed(status));
  const estimateMovedOn = later.some(({ estimateMinor }) => estimateMinor !== null);

  switch (event.kind) {
    case 'move': {
      const answered = event.to === 'info_needed' && !awaitingReply;
      if (!answered && !followedBy('move', 'reschedule')) {
        return estimateMovedOn ? { ...event, estimateMinor: null } : event;
      }
      const estimateStands = event.estimateMinor !== null && !estimateMovedOn && !finished;
      return estimateStands ? { ...event, kind: 'estimate', confirmedSlot: null } : null;
    }
    case 'reschedule':
      return unless(followedBy('move', 'reschedule'));
    case 'drop_off_stranded':
    case 'drop_off_restored':
      return unless(followedBy('move', 'reschedule', 'drop_off_stranded', 'drop_off_restored'));
    case 'address_changed':
      return unless(isClosed(status) || followedBy('address_changed'));
    case 'estimate':
      return unless(finished || estimateMovedOn);
    case 'ready_by':
      return unless(finished || followedBy('ready_by') || later.some(({ readyBy }) => readyBy));
    case 'parts_awaited':
    case 'parts_wait_ended':
      return unless(finished || followedBy('parts_awaited', 'parts_wait_ended'));
    default:
      return unless(event.estimateMinor !== null && estimateMovedOn);
  }
}
