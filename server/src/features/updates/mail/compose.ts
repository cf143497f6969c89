import { isClosed, isStranded, unansweredAt, VOID_CAUSE } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { translator } from '../../../i18n';
import { composeMail } from '../../../mail/compose';
import type { Mail } from '../../../mail/delivery';
import { senderAddress } from '../../../mail/support';
import type { Services } from '../../../services';
import type { Settings } from '../../../settings';
import { unsubscribeUrl } from '../unsubscribe/link';
import { calendarFile } from './calendar';
import { addressToContact, hasRoomForUpdate } from './contacts';
import { eventWording } from './event-wording';
import type { UpdateMail } from './jobs';
import { isWanted, subjectOf } from './needed';
import { stillNews } from './outdated';
import {
  findAddendum,
  findAddressedRepair,
  findEventsFrom,
  findLatestUnread,
  readSchedule,
  type AddressedRepair,
} from './queries';
import {
  dropOffWording,
  unansweredWording,
  uncollectedWording,
  unreadWording,
} from './reminder-wording';
import { reviewInvitation } from './review-invitation';
import { about, dropOffFacts, visitFacts, type Wording } from './wording';

interface Due {
  t: TFunction;
  db: Services['db'];
  settings: Settings;
  update: UpdateMail;
  repair: AddressedRepair;
  now: Date;
}

/** A later time if it is too early to say, and null if there is nothing to say. */
type Outcome = Wording | Date | null;

/** Steps taken moments apart are each told. Only a mail that has been held up can be outdated. */
const HELD_UP_MS = 5000;

/** The drop-off that a reminder was set for, while the device is still due then. */
async function standingDropOff({ db, update, repair: { status, confirmedSlot: slot } }: Due) {
  if (status !== 'accepted' || !slot) return null;
  const [, ...events] = await findEventsFrom(db, update);
  if (events.some(({ confirmedSlot }) => confirmedSlot)) return null;
  return { slot, stranded: isStranded({ status, events }) };
}

const WORDINGS: Record<UpdateMail['kind'], (due: Due) => Promise<Outcome> | Outcome> = {
  async event({ t, db, settings, update, repair, now }) {
    const [stored, ...later] = await findEventsFrom(db, update);
    if (!stored) return null;
    // To its reader a voided entry is cancelled, whichever move closed it.
    const event = stored.cause === VOID_CAUSE ? { ...stored, to: 'cancelled' as const } : stored;
    const heldUp = now.getTime() - event.at.getTime() >= HELD_UP_MS;
    const news = heldUp ? stillNews(event, later, repair) : event;
    if (!news || !isWanted(repair, subjectOf(news))) return null;
    const icalEvent = calendarFile(t, repair, news, senderAddress(settings));
    const invitation =
      news.to === 'collected' ? await reviewInvitation({ db, settings }, t, repair) : undefined;
    return { icalEvent, invitation, ...eventWording(t, repair, news) };
  },

  async link({ t, db, settings, update, repair, now }) {
    if (!repair.trackingUrl) return null;
    const words = t('walkInMail.link', about(t, repair));
    if (repair.status !== 'accepted') return { ...words, facts: visitFacts(repair) };
    const booked = (await findEventsFrom(db, update)).findLast(
      ({ confirmedSlot }) => confirmedSlot,
    );
    const icalEvent =
      booked && calendarFile(t, repair, { ...booked, at: now }, senderAddress(settings));
    return { ...words, facts: dropOffFacts(t, repair), icalEvent };
  },

  offer: ({ t, repair }) => (repair.trackingUrl ? t('walkInMail.offer', about(t, repair)) : null),

  assigned: ({ t, repair }) =>
    repair.assigneeId === repair.userId && !isClosed(repair.status)
      ? t('eventMail.assigned', about(t, repair))
      : null,

  async addendum({ t, db, update, repair }) {
    const addendum = await findAddendum(db, update);
    return addendum ? { ...t('eventMail.addendum', about(t, repair)), quotes: [addendum] } : null;
  },

  async unread({ t, db, repair }) {
    const latest = await findLatestUnread(db, { repairId: repair.id, side: repair.side });
    return unreadWording(t, repair, latest);
  },

  async unanswered({ t, db, repair, now }) {
    if (repair.status !== 'submitted') return null;
    const dueAt = unansweredAt(await readSchedule(db, repair.shopId), repair.createdAt);
    // The shop may have changed its hours or closures since.
    return dueAt <= now ? unansweredWording(t, repair) : dueAt;
  },

  async drop_off(due) {
    const { t, repair, now } = due;
    const dropOff = await standingDropOff(due);
    if (!dropOff || dropOff.slot <= now) return null;
    const words = dropOff.stranded ? 'eventMail.drop_off_stranded' : 'reminderMail.dropOff';
    return dropOffWording(t, repair, words);
  },

  async missed(due) {
    const dropOff = await standingDropOff(due);
    if (!dropOff || dropOff.stranded) return null;
    return dropOffWording(due.t, due.repair, 'reminderMail.missed');
  },

  uncollected: ({ t, repair }) =>
    repair.status === 'ready' ? uncollectedWording(t, repair) : null,
};

export function toMail(
  t: TFunction,
  settings: Settings,
  repair: AddressedRepair,
  wording: Wording,
): Mail {
  const { facts, button = t('repairMail.button.view'), icalEvent, ...words } = wording;
  const { shop, device, other } = about(t, repair);
  const { id, reference, side, trackingUrl } = repair;
  const mail = composeMail(t, {
    to: repair.email,
    ...words,
    subject: t('repairMail.subject', { heading: words.heading, device, reference }),
    eyebrow: other,
    facts: [{ ...facts, device, reference }],
    button,
    url: trackingUrl ?? new URL(`/app/repairs/${id}`, settings.PUBLIC_URL).href,
    footnote: t(trackingUrl ? 'walkInMail.footnote' : `repairMail.footnote.${side}`, { shop }),
    unsubscribeUrl: unsubscribeUrl(settings, repair.userId, repair.email),
  });
  return { icalEvent, ...mail };
}

export async function composeUpdateMail(
  services: Services,
  update: UpdateMail,
  tries: number,
): Promise<Mail | Date | null> {
  const { db, clock, settings } = services;
  const [found] = await findAddressedRepair(db, update);
  const toContact = found?.awaitingClaim && found.side === 'customer';
  const repair = toContact ? await addressToContact(services, update, found) : found;
  if (!repair || (update.kind !== 'event' && !isWanted(repair, update.kind))) return null;
  const t = translator(repair.locale);
  const wording = await WORDINGS[update.kind]({ t, db, settings, update, repair, now: clock() });
  if (!wording || wording instanceof Date) return wording;
  // A link was counted as it was queued, and a pickup code is mailed at most twice a repair.
  const counts =
    toContact && tries === 1 && !['link', 'offer'].includes(update.kind) && !wording.code;
  if (counts && !(await hasRoomForUpdate(services, repair))) return null;
  return toMail(t, settings, repair, wording);
}
