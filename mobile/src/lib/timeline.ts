import { isClosed, type Repair, type StatusEvent } from '@mendlane/domain';
import { t } from 'i18next';
import { formatInstant } from './dates';
import { ESTIMATE_LOOKS } from './estimates';
import { formatMoney } from './money';
import { formatMoment } from './relativeTime';
import { STATUS_LOOKS } from './repairStages';
import { formatSlot } from './shopTime';

const ANSWER_LOOKS = {
  estimate_approved: ESTIMATE_LOOKS.approved,
  estimate_declined: ESTIMATE_LOOKS.declined,
};

/** One entry of a timeline. A record is read years later, so it has whole dates in shop time. */
export function describeEvent(event: StatusEvent, repair: Repair, now: Date) {
  const { kind, to, at, note, confirmedSlot, estimateMinor } = event;
  const zone = repair.shop.timezone;
  const recorded = (instant: string) =>
    isClosed(repair.status) ? formatInstant(instant, 'dateTime', zone) : null;
  const when = recorded(at) ?? formatMoment(at, now);
  const amount = estimateMinor === null ? '' : formatMoney(estimateMinor, repair.currency);
  if (kind !== 'move') {
    return { title: t(`eventKinds.${kind}`), tone: ANSWER_LOOKS[kind].tone, when, details: amount };
  }

  const slot = confirmedSlot && (recorded(confirmedSlot) ?? formatSlot(confirmedSlot, zone));
  const details = [
    slot && t('repair.eventSlot', { slot }),
    amount && t('repair.eventEstimate', { amount }),
    note,
  ]
    .filter(Boolean)
    .join('\n');
  return { title: t(`status.${to}`), tone: STATUS_LOOKS[to].tone, when, details };
}
