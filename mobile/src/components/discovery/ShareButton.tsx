import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { shareShop } from '@/lib/discovery/shareShop';

export function ShareButton({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const label = t('shop.share.action');
  return <IconButton icon="share-outline" label={label} onPress={() => shareShop(shop)} />;
}
