import { t } from 'i18next';
import { shareLink } from '@/platform/shareLink';
import { toastFailure, toastSuccess } from './toast';

/** Opens the share sheet, or copies the link and says so. */
export function offerLink(title: string, url: string): void {
  shareLink(title, url).then(
    (outcome) => {
      if (outcome === 'copied') toastSuccess(t('shop.share.copied'));
    },
    () => toastFailure(t('shop.share.failed')),
  );
}
