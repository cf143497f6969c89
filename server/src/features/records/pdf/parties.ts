import { deviceName, type Repair } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import type { TFunction } from 'i18next';
import type { Cell, Text } from '../../../pdf/content';

const party = (role: string, name: string, ...details: Text[1][]): Cell => ({
  texts: [['caption', role], ['strong', name], ...details.map((words): Text => ['body', words])],
});

export const shopCell = (t: TFunction, { shop, taxNumber }: Repair): Cell =>
  party(
    t('facts.shop'),
    shop.name,
    shop.addressText,
    shop.phone && formatPhone(shop.phone),
    taxNumber && t('receiptPdf.taxNumber', { number: taxNumber }),
  );

export const customerCell = (role: string, { customer }: Pick<Repair, 'customer'>): Cell =>
  party(role, customer.name, customer.phone && formatPhone(customer.phone));

/** The customer on a paper that is handed to them, named as their language's manners ask. */
export function addresseeCell(t: TFunction, { customer }: Repair): Cell {
  const name = customer.name && t('receiptPdf.addressee', { name: customer.name });
  return customerCell(t('receiptPdf.customer'), { customer: { ...customer, name } });
}

export const deviceCell = (t: TFunction, { device }: Repair): Cell =>
  party(
    t('facts.device'),
    deviceName(device),
    t(`deviceKinds.${device.kind}`),
    device.serial && t('recordPdf.serial', { serial: device.serial }),
  );
