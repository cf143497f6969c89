import type { AddressedRepair, UnreadMessage } from './queries';
import {
  formatSlot,
  namesOf,
  pickupParts,
  requestParts,
  visitFacts,
  type Wording,
} from './wording';

export function unansweredWording(repair: AddressedRepair): Wording {
  const { shop, customer, device } = namesOf(repair);
  return repair.side === 'staff'
    ? {
        heading: 'A request is waiting',
        body: `${customer} is still waiting to hear about their ${device}, and may now try another shop.`,
        ...requestParts(repair),
      }
    : {
        heading: 'No answer yet',
        body: `${shop} hasn’t answered about your ${device}. You can keep waiting, or send the same request to another shop.`,
        button: 'Try another shop',
      };
}

export function dropOffWording(repair: AddressedRepair, slot: Date): Wording {
  const { shop, device } = namesOf(repair);
  return {
    heading: 'Your drop-off is coming up',
    body: `${shop} is expecting your ${device}. Back it up and sign out of your accounts first, and never send a passcode in a message.`,
    facts: { 'Drop-off': formatSlot(repair, slot), ...visitFacts(repair) },
    button: 'View or reschedule',
  };
}

export function uncollectedWording(repair: AddressedRepair): Wording {
  const { shop, device } = namesOf(repair);
  return {
    heading: 'Still waiting for pickup',
    body: `Your ${device} is waiting for you at ${shop}. Show this code at the counter.`,
    ...pickupParts(repair),
  };
}

export function unreadWording(
  repair: AddressedRepair,
  latest: UnreadMessage[],
  total: number,
): Wording {
  const { other, device } = namesOf(repair);
  return {
    heading: total === 1 ? 'An unread message' : `${total} unread messages`,
    body: `${other} has written about the ${device}.${total > latest.length ? ' These are the latest.' : ''}`,
    quotes: latest
      .map(({ senderName, body }) => ({ by: senderName || other, text: body || 'Sent a photo' }))
      .reverse(),
    button: 'Read and reply',
  };
}
