import { deviceName, LIMITS } from '@mendlane/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { TFunction } from 'i18next';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { AddressedRepair, NoticedEvent } from './queries';

/**
 * The customer's entry for the drop-off, if this event set, moved or cancelled it. Its UID is the
 * repair and its sequence the event's position, so the latest wins in whatever order they arrive.
 */
export function calendarFiles(t: TFunction, repair: AddressedRepair, event: NoticedEvent) {
  const { id, shop, device, reference, side } = repair;
  const cancelled = event.to === 'cancelled';
  const start = cancelled ? repair.confirmedSlot : event.confirmedSlot;
  if (!start || side !== 'customer') return [];

  const calendar = new ICalCalendar({ prodId: { company: 'Mendlane', product: 'Repairs' } });
  calendar.createEvent({
    id,
    sequence: event.position,
    stamp: event.at,
    start,
    end: addMinutes(start, LIMITS.slotMinutes),
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: t('repairMail.calendar.summary', { device: deviceName(device), shop: shop.name }),
    location: shop.addressText,
    description: t('repairMail.calendar.description', { reference }),
  });
  return [
    {
      filename: 'drop-off.ics',
      contentType: 'text/calendar; charset=utf-8',
      content: `${calendar.toString()}\r\n`,
    },
  ];
}
