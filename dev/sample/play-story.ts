import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  dateInZone,
  listSlots,
  withTax,
  type Booking,
  type ReadMark,
  type Repair,
  type Role,
  type Shop,
} from '@mendlane/domain';
import { addHours } from 'date-fns/addHours';
import type { Person } from '../accounts';
import { uploadPhotos } from './photos/upload';
import type { SampleDevice, Step, Story } from './stories/story';
import { planStory } from './timetable';

/** Something that a person does, and when. */
export interface Scene {
  at: Date;
  play: () => Promise<unknown>;
}

type Cast = Record<Role, () => Promise<Person>>;

const ids = new Map<SampleDevice | Story, string>();

function idOf(subject: SampleDevice | Story) {
  const id = ids.get(subject) ?? randomUUID();
  ids.set(subject, id);
  return id;
}

export function storyScenes(story: Story, shop: Shop, cast: Cast, now: Date): Scene[] {
  const { bookedAt, dropOff, steps } = planStory(story, shop, now);
  const { device, follows } = story;
  const id = idOf(story);
  const path = `/repairs/${id}`;

  async function book(customer: Person) {
    await customer.post('/repairs', {
      id,
      shopId: shop.id,
      device: { ...device, id: idOf(device) },
      follows: follows && { repairId: idOf(follows.story), reason: follows.reason },
      issue: story.issue,
      photoPaths: await uploadPhotos(customer, story.photos),
      preferredSlot: story.anyTime ? null : dropOff.toISOString(),
    } satisfies Booking);
  }

  async function take(person: Person, { by, after, photo, paidBy = 'card', ...body }: Step) {
    const photoPaths = await uploadPhotos(person, photo && [photo]);
    const paymentOf = (amountMinor: number) => ({ id: randomUUID(), amountMinor, method: paidBy });
    if ('addendum' in body) {
      await person.post(`${path}/addenda`, { id: randomUUID(), body: body.addendum });
    } else if ('depositMinor' in body) {
      await person.post(`${path}/payments`, paymentOf(body.depositMinor));
    } else if ('review' in body) {
      await person.put(`${path}/review`, body.review);
    } else if ('reviewReply' in body) {
      await person.put(`${path}/review/reply`, { body: body.reviewReply });
    } else if ('readyInDays' in body) {
      const readyBy = addDaysToDate(dateInZone(now, shop.timezone), body.readyInDays);
      await person.post(`${path}/ready-by`, { readyBy });
    } else if ('postponeHours' in body) {
      const [confirmedSlot] = listSlots(shop, addHours(dropOff, body.postponeHours));
      await person.post(`${path}/reschedule`, { confirmedSlot, note: body.note });
    } else if ('decision' in body) {
      const amountMinor = withTax(body.amountMinor, shop.tax);
      await person.post(`${path}/estimate/answer`, { ...body, amountMinor });
    } else if ('body' in body) {
      await person.post(`${path}/messages`, {
        ...body,
        id: randomUUID(),
        photoPath: photoPaths[0],
      });
    } else if (body.to === 'collected') {
      const { pickupCode, dueMinor } = await (await cast.customer()).get<Repair>(path);
      const payment = dueMinor ? paymentOf(dueMinor) : undefined;
      await person.post(`${path}/status`, { ...body, pickupCode, payment });
    } else {
      const confirmedSlot = body.to === 'accepted' ? dropOff : undefined;
      const intake = body.intake && { ...body.intake, photoPaths };
      const estimateMinor = body.estimateMinor && withTax(body.estimateMinor, shop.tax);
      await person.post(`${path}/status`, { ...body, confirmedSlot, intake, estimateMinor });
    }
  }

  async function catchUp() {
    for (const side of Object.values(cast)) {
      const person = await side();
      const { unread, events, messageCount, addenda } = await person.get<Repair>(path);
      const mark: ReadMark = {
        events: events.length,
        messages: messageCount,
        addenda: addenda.length,
      };
      if (unread > 0) await person.post(`${path}/read`, mark);
    }
  }

  const scenes: Scene[] = [
    { at: bookedAt, play: async () => book(await cast.customer()) },
    ...steps.map(({ step, at }) => ({
      at,
      play: async () => take(await cast[step.by ?? 'staff'](), step),
    })),
  ];
  const lastSeen = scenes.at(story.unread ? -2 : -1);
  return lastSeen ? [...scenes, { at: lastSeen.at, play: catchUp }] : scenes;
}
