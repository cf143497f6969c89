import { unansweredAt } from '@mendlane/domain';
import { composeMail } from '../../../mail/compose';
import { knownFacts } from '../../../mail/content';
import type { Mail } from '../../../mail/delivery';
import type { Services } from '../../../services';
import { eventWording } from './event-wording';
import {
  findAddendum,
  findAddressedRepair,
  findEvent,
  findLaterSlot,
  findLatestUnread,
  readSchedule,
  type AddressedRepair,
  type UpdateMail,
} from './queries';
import {
  dropOffWording,
  unansweredWording,
  uncollectedWording,
  unreadWording,
} from './reminder-wording';
import { namesOf, type Wording } from './wording';

interface Due {
  db: Services['db'];
  update: UpdateMail;
  repair: AddressedRepair;
  now: Date;
}

/** A later time if it is too early to say, and null if there is nothing to say. */
type Outcome = Wording | Date | null;

const WORDINGS: Record<UpdateMail['kind'], (due: Due) => Promise<Outcome> | Outcome> = {
  async event({ db, update, repair }) {
    const [event] = await findEvent(db, update);
    return event ? eventWording(repair, event) : null;
  },

  async addendum({ db, update, repair }) {
    const addendum = await findAddendum(db, update);
    if (!addendum) return null;
    const { other, device } = namesOf(repair);
    return {
      heading: 'A note was added',
      body: `${other} has added a note beside the service record of the ${device}. The record itself is unchanged.`,
      quotes: [addendum],
      button: 'View the record',
    };
  },

  async unread({ db, repair }) {
    const latest = await findLatestUnread(db, { repairId: repair.id, side: repair.side });
    return latest[0] ? unreadWording(repair, latest, latest[0].total) : null;
  },

  async unanswered({ db, update, repair, now }) {
    if (repair.status !== 'submitted') return null;
    const dueAt = unansweredAt(await readSchedule(db, repair.shopId), repair.createdAt);
    // The shop may have changed its hours or closures since.
    return dueAt <= now ? unansweredWording(repair) : dueAt;
  },

  async drop_off({ db, update, repair, now }) {
    const { status, confirmedSlot: slot } = repair;
    if (status !== 'accepted' || !slot || slot <= now) return null;
    return (await findLaterSlot(db, update)) ? null : dropOffWording(repair, slot);
  },

  uncollected: ({ repair }) => (repair.status === 'ready' ? uncollectedWording(repair) : null),
};

function toMail(publicUrl: string, repair: AddressedRepair, wording: Wording): Mail {
  const { facts, button = 'View the repair', attachments, ...words } = wording;
  const { shop, device, other } = namesOf(repair);
  const link = new URL(`/app/repairs/${repair.id}`, publicUrl);
  const reason = repair.side === 'staff' ? `you work at ${shop}` : `you booked a repair at ${shop}`;
  const mail = composeMail({
    ...words,
    to: repair.email,
    // The dot is not ASCII, so the whole subject is encoded, and a typed "=?…?=" stays as typed.
    subject: `${words.heading}: ${device} · ${repair.reference}`,
    eyebrow: other,
    facts: knownFacts({ ...facts, Device: device, Reference: repair.reference }),
    button: { label: button, url: link.href },
    footnote: `You get this because ${reason}. To answer, use Mendlane: a reply to this e-mail isn’t passed on. You can turn e-mail updates off in Profile.`,
  });
  return { ...mail, attachments };
}

export async function composeUpdateMail(
  { db, clock, settings }: Services,
  update: UpdateMail,
): Promise<Mail | Date | null> {
  const [repair] = await findAddressedRepair(db, update);
  if (!repair) return null;
  const wording = await WORDINGS[update.kind]({ db, update, repair, now: clock() });
  if (wording instanceof Date) return wording;
  return wording && toMail(settings.PUBLIC_URL, repair, wording);
}
