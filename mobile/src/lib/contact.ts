import { t } from 'i18next';
import { isAtDoor, type ShopPin } from '@/lib/discovery/pinArea';
import { composeMail, dial, openDirections, openSite } from '@/platform/links';
import { quotedPhone } from './quotedPhone';
import { toastFailure } from './toast';

export function call(phone: string): void {
  dial(phone).catch(() => toastFailure(t('failure.noDialler', { phone: quotedPhone(phone) })));
}

/** A maps app places an address better than the centre of its postcode or town does. */
export function showDirections(shop: ShopPin & { addressText: string }): void {
  const door = `${shop.lat.toFixed(6)},${shop.lng.toFixed(6)}`;
  openDirections(isAtDoor(shop) ? door : shop.addressText).catch(() =>
    toastFailure(t('failure.noMaps')),
  );
}

export function openWebsite(url: string): void {
  openSite(url).catch(() => toastFailure(t('failure.noBrowser', { url })));
}

export function writeTo(address: string, subject: string): void {
  composeMail(address, subject).catch(() => toastFailure(t('failure.noMail', { address })));
}
