import type { Shop } from '@mendlane/domain';
import { t } from 'i18next';
import { offerLink } from '@/lib/offerLink';
import { apiOrigin } from '@/platform/apiOrigin';

export function shareShop({ id, name }: Pick<Shop, 'id' | 'name'>): void {
  offerLink(t('shop.share.title', { name }), `${apiOrigin}/app/shops/${id}`);
}
