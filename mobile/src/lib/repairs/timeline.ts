import { isClosed, noteOf, type Repair, type StatusEvent } from '@mendlane/domain';
import { t } from 'i18next';
import { formatDate, formatInstant } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatMoment } from '@/lib/relativeTime';
import { formatSlot } from '@/lib/shopTime';
import { withNeutral } from '@/lib/tolerant';
import type { Tone } from '@/theme/palette';
import { describeDetail } from './bill';
import { ESTIMATE_LOOKS } from './estimates';
import { STATUS_LOOKS } from './repairStages';

const KIND_TONES = withNeutral<Exclude<StatusEvent['kind'], 'move'>, Tone>('grey', {
  reschedule: 'blue',
  estimate: 'amber',
  ready_by: 'blue',
  address_changed: 'blue',
  drop_off_stranded: 'amber',
  drop_off_restored: 'blue',
  shop_closed: 'amber',
  estimate_approved: ESTIMATE_LOOKS.approved.tone,
  estimate_declined: ESTIMATE_LOOKS.declined.tone,
  decision_withdrawn: 'amber',
  payment: 'emerald',
  refund: 'blue',
  payment_removed: 'amber',
  intake_corrected: 'amber',
  work_corrected: 'amber',
  parts_awaited: 'amber',
  parts_wait_ended: 'blue',
});

const describeDate = (readyBy: string | null): string =>
  readyBy
    ? t('plans.readyBy.brief', { day: formatDate(readyBy, 'date') })
    : t('repair.readyByRemoved');

/** One entry of a timeline. A record is read years later, so it has whole dates in shop time. */
export function describeEvent(event: StatusEvent, repair: Repair, now: Date) {
  const { kind, to, at, confirmedSlot, estimateMinor } = event;
  const zone = repair.shop.timezone;
  const recorded = (instant: string) =>
    isClosed(repair.status) ? formatInstant(instant, 'dateTime', zone) : null;
  const when = recorded(at) ?? formatMoment(at, now);
  const amount = estimateMinor === null ? '' : formatMoney(estimateMinor, repair.currency);
  const slot = confirmedSlot && (recorded(confirmedSlot) ?? formatSlot(confirmedSlot, zone));
  const answersEstimate = kind === 'estimate_approved' || kind === 'estimate_declined';
  const partsDue = event.detail?.partsDue;
  const details = [
    slot && t('repair.eventSlot', { slot }),
    amount && kind === 'move' ? t('repair.eventEstimate', { amount }) : amount,
    kind === 'ready_by' && describeDate(event.readyBy),
    partsDue && t('parts.expected', { day: formatDate(partsDue, 'date') }),
    (kind === 'reschedule' || kind === 'parts_awaited') &&
      event.readyBy &&
      t('visit.readyByPassed', { day: formatDate(event.readyBy, 'date') }),
    answersEstimate && event.byRole === 'staff' && t('estimate.recorded'),
    kind === 'decision_withdrawn' && t('estimate.withdrawn'),
    event.detail?.noShow && t('eventDetails.noShow'),
    ...describeDetail(event.detail ?? {}, repair.currency),
    noteOf(event, t),
  ]
    .filter(Boolean)
    .join('\n');
  return kind !== 'move'
    ? { title: t(`eventKinds.${kind}`), tone: KIND_TONES[kind], when, details }
    : { title: t(`status.${to}`), tone: STATUS_LOOKS[to].tone, when, details };
}
