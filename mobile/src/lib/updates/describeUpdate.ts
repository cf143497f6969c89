import {
  deviceName,
  type Role,
  type Status,
  type StatusEvent,
  type Update,
} from '@mendlane/domain';
import { t } from 'i18next';
import { describeEvent } from '@/lib/repairs/timeline';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

const ICONS = withNeutral<Status | Exclude<StatusEvent['kind'], 'move'>, IconName>(
  'information-circle-outline',
  {
    submitted: 'file-tray-outline',
    accepted: 'calendar-outline',
    checked_in: 'storefront-outline',
    diagnosing: 'search-outline',
    info_needed: 'help-circle-outline',
    repairing: 'construct-outline',
    ready: 'bag-check-outline',
    collected: 'checkmark-done-outline',
    cancelled: 'close-circle-outline',
    declined: 'close-circle-outline',
    reschedule: 'calendar-outline',
    ready_by: 'time-outline',
    address_changed: 'location-outline',
    drop_off_stranded: 'calendar-outline',
    drop_off_restored: 'calendar-outline',
    shop_closed: 'storefront-outline',
    estimate: 'pricetag-outline',
    estimate_approved: 'thumbs-up-outline',
    estimate_declined: 'thumbs-down-outline',
    decision_withdrawn: 'arrow-undo-outline',
    payment: 'cash-outline',
    refund: 'cash-outline',
    payment_removed: 'arrow-undo-outline',
    intake_corrected: 'create-outline',
    work_corrected: 'create-outline',
    parts_awaited: 'cube-outline',
    parts_wait_ended: 'cube-outline',
  },
);

interface Description {
  icon: IconName;
  tone: Tone;
  title: string;
  details: string;
}

export function describeUpdate({ list, item, repair, at }: Update): Description {
  if (list === 'messages') {
    const details = item.body || t('updates.photo');
    return { icon: 'chatbubble-outline', tone: 'blue', title: t('updates.message'), details };
  }
  if (list === 'addenda') {
    return {
      icon: 'document-text-outline',
      tone: 'grey',
      title: t('updates.addendum'),
      details: item.body,
    };
  }
  const described = describeEvent(item, repair, new Date(at));
  return item.kind === 'move'
    ? { ...described, icon: ICONS[item.to], title: t(`updates.moves.${item.to}`) }
    : { ...described, icon: ICONS[item.kind] };
}

/** The device, and who is on the other side. */
export const subjectOf = ({ repair }: Update, side: Role): string =>
  t('updates.about', {
    device: deviceName(repair.device),
    name: (side === 'staff' ? repair.customer : repair.shop).name,
  });
