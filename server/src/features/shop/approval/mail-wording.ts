import { formatPhone } from '@mendlane/domain';
import { knownFacts, type MailContent } from '../../../mail/content';
import { supportAddress } from '../../../mail/support';
import type { Settings } from '../../../settings';
import type { ApprovalMail, OwnedShop } from './queries';

const toOwner = (shop: OwnedShop, settings: Settings) => ({
  to: shop.ownerEmail,
  eyebrow: shop.name,
  button: { label: 'Open your shop', url: new URL('/app/shop', settings.PUBLIC_URL).href },
  footnote: `You get this because you own ${shop.name}. Questions? Write to ${supportAddress(settings)}.`,
});

export const APPROVAL_MAILS: Record<
  ApprovalMail['kind'],
  (shop: OwnedShop, settings: Settings) => MailContent
> = {
  review: (shop, settings) => ({
    to: supportAddress(settings),
    // The dot is not ASCII, so the whole subject is encoded, and a typed "=?…?=" stays as typed.
    subject: `New shop to review · ${shop.name}`,
    heading: 'A new shop is waiting',
    body: `Customers can’t see it until you approve it in the database console: update shops set approved = true where id = '${shop.id}';`,
    facts: knownFacts({
      Shop: shop.name,
      Address: shop.addressText,
      Country: shop.country,
      Phone: shop.phone && formatPhone(shop.phone),
      Owner: shop.ownerName,
      'E-mail': shop.ownerEmail,
    }),
    footnote:
      'The details are as the owner typed them; only the e-mail address is verified. They are told as soon as you approve.',
  }),

  approved: (shop, settings) => ({
    ...toOwner(shop, settings),
    subject: 'Your shop is approved',
    heading: 'You’re open for bookings',
    body: `Customers can now find ${shop.name} on Mendlane and book repairs. Their requests appear in your Queue.`,
  }),

  suspended: (shop, settings) => ({
    ...toOwner(shop, settings),
    subject: 'Your shop is no longer listed',
    heading: 'Approval withdrawn',
    body: `Customers can no longer find ${shop.name} or book new repairs. Open repairs carry on, and your records stay. To ask why, or to be listed again, write to ${supportAddress(settings)}.`,
  }),
};
