import type { TFunction } from 'i18next';
import type { AddressedRepair, UnreadMessage } from './queries';
import { about, dropOffFacts, pickupParts, requestParts, type Wording } from './wording';

export const unansweredWording = (t: TFunction, repair: AddressedRepair): Wording => ({
  ...t(`reminderMail.unanswered.${repair.side}`, about(t, repair)),
  ...(repair.side === 'staff' && requestParts(t, repair)),
});

export const dropOffWording = (
  t: TFunction,
  repair: AddressedRepair,
  words: 'reminderMail.dropOff' | 'reminderMail.missed' | 'eventMail.drop_off_stranded',
): Wording => ({
  ...t(words, about(t, repair)),
  facts: dropOffFacts(t, repair),
});

export const uncollectedWording = (t: TFunction, repair: AddressedRepair): Wording => ({
  ...t('reminderMail.uncollected', about(t, repair)),
  ...pickupParts(t, repair),
});

export function unreadWording(t: TFunction, repair: AddressedRepair, latest: UnreadMessage[]) {
  const { other, device } = about(t, repair);
  const count = latest[0]?.total;
  if (!count) return null;
  const photo = t('reminderMail.unread.photo');
  return {
    heading: t('reminderMail.unread.heading', { count }),
    body: t(`reminderMail.unread.${count > latest.length ? 'latest' : 'all'}`, { other, device }),
    quotes: latest
      .map(({ senderName, body }) => ({ by: senderName || other, text: body || photo }))
      .reverse(),
    button: t('reminderMail.unread.button'),
  };
}
