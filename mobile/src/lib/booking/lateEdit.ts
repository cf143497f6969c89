import { deviceName, type Booking, type NewMessage, type Repair } from '@mendlane/domain';
import { t } from 'i18next';
import { quotedPhone } from '@/lib/quotedPhone';
import { withMorePhotos } from '@/lib/repairs/messageDraft';
import { formatInstant } from '@/lib/dates';
import { newId } from '@/platform/ids';

type Request = Pick<Booking, 'device' | 'issue' | 'preferredSlot' | 'reachPhone'>;

const linesOf = ({ device, issue, preferredSlot, reachPhone }: Request, timezone: string) => [
  t('queued.late.device', {
    device: [t(`deviceKinds.${device.kind}`), deviceName(device), device.serial]
      .filter(Boolean)
      .join(' · '),
  }),
  t('queued.late.slot', {
    slot: preferredSlot ? formatInstant(preferredSlot, 'dateTime', timezone) : t('slots.anyTime'),
  }),
  reachPhone
    ? t('reachPhone.given', { phone: quotedPhone(reachPhone) })
    : t('reachPhone.takenBack'),
  issue,
];

/** Messages that tell the shop what an edit changed, when it already had the first version. */
export function lateEditMessages(booking: Booking, repair: Repair): NewMessage[] {
  const known = linesOf(repair, repair.shop.timezone);
  const lines = linesOf(booking, repair.shop.timezone).filter((line) => !known.includes(line));
  const [photoPath, ...morePhotos] = (booking.photoPaths ?? []).filter(
    (path) => !repair.photoPaths.includes(path),
  );
  if (lines.length === 0 && !photoPath) return [];
  const body = [t('queued.late.opening'), ...lines].join('\n');
  return withMorePhotos({ id: newId(), body, photoPath, writtenAfter: 0 }, morePhotos);
}
