import { dateInZone, deviceName } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import type { TFunction } from 'i18next';
import { formatDate, formatTime, moneyIn, type Facts } from '../../../format';
import type { MailContent } from '../../../mail/content';
import type { Mail } from '../../../mail/delivery';
import type { AddressedRepair } from './queries';

/** What is particular to one e-mail about a repair. */
export type Wording = Pick<
  MailContent,
  'heading' | 'body' | 'quotes' | 'code' | 'button' | 'invitation'
> &
  Pick<Mail, 'icalEvent'> & { facts?: Facts };

export function formatSlot(
  t: TFunction,
  { shop: { timezone } }: Pick<AddressedRepair, 'shop'>,
  slot: Date,
) {
  const date = formatDate(t, dateInZone(slot, timezone), timezone, 'day');
  return t('repairMail.slot', { date, time: formatTime(t, slot, timezone) });
}

export const formatAmount = (t: TFunction, { currency }: AddressedRepair, minor: number | null) =>
  minor === null ? null : moneyIn(t, currency)(minor);

/** Options for `t` that give a whole e-mail, with the names that any about a repair may use. */
export function about(t: TFunction, { shop, customer, device, side }: AddressedRepair) {
  const names = { shop: shop.name, customer: customer.name || t('repairMail.unnamedCustomer') };
  const other = side === 'staff' ? names.customer : names.shop;
  return { other, device: deviceName(device), returnObjects: true as const, ...names };
}

/** For the mails that send the customer to the shop's door. */
export const visitFacts = ({ shop, side }: AddressedRepair): Facts =>
  side === 'customer'
    ? { address: shop.addressText, phone: shop.phone && formatPhone(shop.phone) }
    : {};

export const dropOffFacts = (t: TFunction, repair: AddressedRepair): Facts => ({
  dropOff: repair.confirmedSlot && formatSlot(t, repair, repair.confirmedSlot),
  ...visitFacts(repair),
});

export function requestParts(t: TFunction, repair: AddressedRepair): Partial<Wording> {
  const slot = repair.preferredSlot;
  return {
    quotes: [{ by: about(t, repair).customer, text: repair.issue }],
    facts: { askedFor: slot ? formatSlot(t, repair, slot) : t('repairMail.anyTime') },
    button: t('repairMail.button.answer'),
  };
}

export function billFacts(t: TFunction, repair: AddressedRepair): Facts {
  const due = repair.dueMinor ?? 0;
  const ifAny = (minor: number) => formatAmount(t, repair, minor > 0 ? minor : null);
  return {
    total: formatAmount(t, repair, repair.totalMinor),
    paid: ifAny(repair.paidMinor),
    toPay: ifAny(due),
    toRefund: ifAny(-due),
  };
}

export const pickupParts = (t: TFunction, repair: AddressedRepair): Partial<Wording> => ({
  code: repair.pickupCode ?? undefined,
  facts: { ...billFacts(t, repair), ...visitFacts(repair) },
});
