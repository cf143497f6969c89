import { deviceName, ERASURE, formatPhone } from '@mendlane/domain';
import { knownFacts, type MailContent } from '../../../mail/content';
import type { OpenRepair } from './consequences';

const collectionFacts = ({ device, reference, shop, pickupCode }: OpenRepair) =>
  knownFacts({
    Device: deviceName(device),
    'Pickup code': pickupCode,
    Reference: reference,
    Shop: shop.name,
    Address: shop.addressText,
    Phone: shop.phone && formatPhone(shop.phone),
  });

interface Confirmation {
  to: string;
  atShop: OpenRepair[];
  /** A shop has their device, or their closed shop has a customer's. */
  waits: boolean;
}

export const confirmationMail = (
  { to, atShop, waits }: Confirmation,
  support: string,
): MailContent => ({
  to,
  subject: 'Your Mendlane account is deleted',
  heading: 'Your account is deleted',
  body: [
    'You’ve been signed out everywhere, and the account can’t be opened again.',
    waits
      ? `Erasure of your personal data waits while a device is still at the shop, for ${ERASURE.latestDays} days at most.`
      : `Your personal data will be erased in ${ERASURE.days} days.`,
    ...(atShop.length > 0
      ? ['Keep this e-mail: it has what you need to collect from the shop.']
      : []),
  ].join(' '),
  facts: atShop.flatMap(collectionFacts),
  footnote: `After the erasure, this address can open a new, empty account. If you didn’t ask for this, write to ${support}.`,
});

export const strandedMail = (to: string, repair: OpenRepair, support: string): MailContent => ({
  to,
  // The dot is not ASCII, so the whole subject is encoded, and a typed "=?…?=" stays as typed.
  subject: `The shop has closed: ${deviceName(repair.device)} · ${repair.reference}`,
  eyebrow: repair.shop.name,
  heading: 'The shop has closed',
  body: `${repair.shop.name} has closed on Mendlane while it has your ${deviceName(repair.device)}. Nobody there reads messages in the app now, so call or visit them to get it back.`,
  facts: collectionFacts(repair),
  footnote: `If you can’t reach them, write to ${support}.`,
});
