import { formatPhone } from '@mendlane/domain';
import { t } from 'i18next';
import { composeMail, dial, openDirections, openSite } from '@/platform/links';
import { toastFailure } from './toast';

export function call(phone: string): void {
  dial(phone).catch(() => toastFailure(t('failure.noDialler', { phone: formatPhone(phone) })));
}

export function showDirections({ addressText }: { addressText: string }): void {
  openDirections(addressText).catch(() => toastFailure(t('failure.noMaps')));
}

export function visit(url: string): void {
  openSite(url).catch(() => toastFailure(t('failure.noBrowser', { url })));
}

export function writeTo(address: string, subject: string): void {
  composeMail(address, subject).catch(() => toastFailure(t('failure.noMail', { address })));
}
