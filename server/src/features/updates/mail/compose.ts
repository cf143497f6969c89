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
  renewNotice,
  type AddressedRepair,
  type Notice,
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
  notice: Notice;
  repair: AddressedRepair;
  now: Date;
}

/** Each looks at how things stand now, and gives null if there is nothing to say. */
const WORDINGS: Record<Notice['kind'], (due: Due) => Promise<Wording | null> | Wording | null> = {
  async event({ db, notice, repair }) {
    const [event] = await findEvent(db, notice);
    return event ? eventWording(repair, event) : null;
  },

  async addendum({ db, notice, repair }) {
    const addendum = await findAddendum(db, notice);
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

  async unanswered({ db, notice, repair, now }) {
    if (repair.status !== 'submitted') return null;
    const dueAt = unansweredAt(await readSchedule(db, repair.shopId), repair.createdAt);
    if (dueAt <= now) return unansweredWording(repair);
    // The shop has changed its hours or closures since.
    await renewNotice(db, { id: notice.id, dueAt });
    return null;
  },

  async drop_off({ db, notice, repair, now }) {
    const { status, confirmedSlot: slot } = repair;
    if (status !== 'accepted' || !slot || slot <= now) return null;
    return (await findLaterSlot(db, notice)) ? null : dropOffWording(repair, slot);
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

/** The mail that a due notice calls for, if it still calls for one. */
export async function composeNotice(
  { db, clock, settings }: Services,
  notice: Notice,
): Promise<Mail | null> {
  const [repair] = await findAddressedRepair(db, notice);
  if (!repair) return null;
  const wording = await WORDINGS[notice.kind]({ db, notice, repair, now: clock() });
  return wording && toMail(settings.PUBLIC_URL, repair, wording);
}
