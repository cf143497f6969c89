import type { Shop } from '@mendlane/domain';
import { t } from 'i18next';
import { toastFailure, toastSuccess } from '@/lib/toast';
import { apiOrigin } from '@/platform/apiOrigin';
import { shareLink } from '@/platform/shareLink';

export function shareShop({ id, name }: Pick<Shop, 'id' | 'name'>): void {
  shareLink(t('shop.share.title', { name }), `${apiOrigin}/app/shops/${id}`).then(
    (outcome) => {
      if (outcome === 'copied') toastSuccess(t('shop.share.copied'));
    },
    () => toastFailure(t('shop.share.failed')),
  );
}
