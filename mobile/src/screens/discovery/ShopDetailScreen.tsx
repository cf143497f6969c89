import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NextDropOff } from '@/components/discovery/NextDropOff';
import { ShareButton } from '@/components/discovery/ShareButton';
import { ShopProfile } from '@/components/discovery/ShopProfile';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useBookFor } from '@/hooks/booking/useBookFor';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useNeed } from '@/hooks/discovery/useShopFilters';
import { useShop } from '@/hooks/useShops';
import type { ScreenProps } from '@/navigation/routes';

export function ShopDetailScreen({ navigation, route }: ScreenProps<'ShopDetail'>) {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const { need } = useNeed();
  const book = useBookFor(route.params.shopId);
  const source = useShop(route.params.shopId);
  const shop = source.data;
  // For a browser's tab, and for search engines, which read the title after the app has run.
  useEffect(() => navigation.setOptions({ title: shop?.name }), [navigation, shop?.name]);
  if (!shop) return <LoadingScreen title={t('shop.title')} source={source} />;

  return (
    <Screen
      title={t('shop.title')}
      titleAction={<ShareButton shop={shop} />}
      footer={
        <NextDropOff shop={shop}>
          <Button label={t('shop.book')} icon="arrow-forward" onPress={() => book()} />
        </NextDropOff>
      }
    >
      <ShopProfile shop={shop} origin={origin} sought={need} onBook={book} />
    </Screen>
  );
}
