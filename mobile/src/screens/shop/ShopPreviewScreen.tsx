import { useTranslation } from 'react-i18next';
import { NextDropOff } from '@/components/discovery/NextDropOff';
import { ShareButton } from '@/components/discovery/ShareButton';
import { ShopProfile } from '@/components/discovery/ShopProfile';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { useOwnShop } from '@/hooks/useShops';

export function ShopPreviewScreen() {
  const { t } = useTranslation();
  const source = useOwnShop();
  const shop = source.data;
  if (!shop) return <LoadingScreen title={t('ownShop.preview.title')} source={source} />;

  return (
    <Screen
      title={t('ownShop.preview.title')}
      titleAction={shop.approved && <ShareButton shop={shop} />}
      footer={<NextDropOff shop={shop} />}
    >
      <Notice
        icon="eye-outline"
        tone={shop.approved ? 'blue' : 'amber'}
        text={t(shop.approved ? 'ownShop.preview.live' : 'ownShop.preview.hidden')}
      />
      <ShopProfile shop={shop} />
    </Screen>
  );
}
