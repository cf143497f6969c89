import { deviceName, LIMITS } from '@mendlane/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { TFunction } from 'i18next';
import {
  ICalAttendeeStatus,
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import type { Mail } from '../../../mail/delivery';
import type { AddressedRepair, NoticedEvent } from './queries';

/**
 * The customer's entry for the drop-off, if this event set its time or place, or cancelled it. Its UID
 * is the repair and its sequence the event's position, so the latest wins in whatever order they arrive.
 */
export function calendarFile(
  t: TFunction,
  repair: AddressedRepair,
  event: NoticedEvent,
  sender: string,
): Mail['icalEvent'] {
  const { id, shop, device, reference, side } = repair;
  const cancelled = event.from === 'accepted' && event.to === 'cancelled';
  const relocated = event.kind === 'address_changed' && event.to === 'accepted';
  const start = cancelled || relocated ? repair.confirmedSlot : event.confirmedSlot;
  if (!start || side !== 'customer') return undefined;

  const method = cancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = new ICalCalendar({
    method,
    prodId: { company: 'Mendlane', product: 'Repairs' },
  });
  calendar.createEvent({
    id,
    sequence: event.position,
    stamp: event.at,
    // RFC 5546 asks for both, and calendars take changes only from an entry's organizer.
    organizer: { name: 'Mendlane', email: sender },
    attendees: [{ email: repair.email, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
    start,
    end: addMinutes(start, LIMITS.slotMinutes),
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: t('repairMail.calendar.summary', { device: deviceName(device), shop: shop.name }),
    location: shop.addressText,
    description: t('repairMail.calendar.description', { reference }),
  });
  return { filename: 'drop-off.ics', method, content: `${calendar.toString()}\r\n` };
}
