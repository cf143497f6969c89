import { dateInZone, deviceName, formatPhone, timeInZone } from '@mendlane/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { MailContent } from '../../../mail/content';
import type { Mail } from '../../../mail/delivery';
import { moneyIn } from '../../../format';
import { translator } from '../../../i18n';
import type { AddressedRepair } from './queries';

/** Values by label. Those with no value are left out. */
type Facts = Record<string, string | null>;

/** What is particular to one e-mail about a repair. */
export type Wording = Pick<MailContent, 'heading' | 'body' | 'quotes' | 'code'> &
  Pick<Mail, 'attachments'> & { facts?: Facts; button?: string };

export const formatDay = (date: string): string => format(parseISO(date), 'EEE d MMM yyyy');

export const formatSlot = ({ shop: { timezone } }: AddressedRepair, slot: Date): string =>
  `${formatDay(dateInZone(slot, timezone))}, ${timeInZone(slot, timezone)} shop time`;

export const formatAmount = ({ currency }: AddressedRepair, minor: number | null): string | null =>
  minor === null ? null : moneyIn(translator(), currency)(minor);

export function namesOf({ shop, customer, device, side }: AddressedRepair) {
  const names = { shop: shop.name, customer: customer.name || 'The customer' };
  return {
    ...names,
    device: deviceName(device),
    other: side === 'staff' ? names.customer : names.shop,
  };
}

/** For the mails that send the customer to the shop's door. */
export const visitFacts = ({ shop, side }: AddressedRepair): Facts =>
  side === 'customer'
    ? { Address: shop.addressText, Phone: shop.phone && formatPhone(shop.phone) }
    : {};

export const requestParts = (repair: AddressedRepair): Partial<Wording> => ({
  quotes: [{ by: namesOf(repair).customer, text: repair.issue }],
  facts: {
    'Asked for': repair.preferredSlot ? formatSlot(repair, repair.preferredSlot) : 'Any time',
  },
  button: 'Answer the request',
});

export const pickupParts = (repair: AddressedRepair): Partial<Wording> => ({
  code: repair.pickupCode ?? undefined,
  facts: { Total: formatAmount(repair, repair.totalMinor), ...visitFacts(repair) },
});
