import { deviceName, ERASURE } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import type { TFunction } from 'i18next';
import { composeMail } from '../../../mail/compose';
import type { OpenRepair } from './consequences';

const collectionFacts = ({ device, reference, shop, pickupCode }: OpenRepair) => ({
  device: deviceName(device),
  pickupCode,
  reference,
  shop: shop.name,
  address: shop.addressText,
  phone: shop.phone && formatPhone(shop.phone),
});

interface Confirmation {
  to: string;
  atShop: OpenRepair[];
  /** A shop has their device, or their closed shop has a customer's. */
  waits: boolean;
}

export function confirmationMail(
  t: TFunction,
  { to, atShop, waits }: Confirmation,
  support: string,
) {
  const words = t('deletionMail.confirmation', { ...ERASURE, support, returnObjects: true });
  const body: string[] = [words.body, waits ? words.erasureWaits : words.erasure];
  if (atShop.length > 0) body.push(words.keep);
  return composeMail(t, { ...words, to, body: body.join(' '), facts: atShop.map(collectionFacts) });
}

export function strandedMail(t: TFunction, to: string, repair: OpenRepair, support: string) {
  const facts = collectionFacts(repair);
  const words = t('deletionMail.shopClosed', { ...facts, support, returnObjects: true });
  return composeMail(t, { ...words, to, eyebrow: facts.shop, facts: [facts] });
}
