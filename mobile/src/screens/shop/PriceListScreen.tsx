import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { OwnerOnly } from '@/components/shop/OwnerOnly';
import { PriceEditor } from '@/components/shop/prices/PriceEditor';
import { usePrices } from '@/hooks/shop/usePrices';
import { useOwnShop } from '@/hooks/useShops';

function OwnPrices({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const prices = usePrices(shop);
  return prices.data ? (
    <PriceEditor shop={shop} list={prices.data} source={prices} />
  ) : (
    <LoadingScreen title={t('priceEditor.title')} hero={false} source={prices} />
  );
}

export function PriceListScreen() {
  const { t } = useTranslation();
  const shop = useOwnShop();
  if (useUser().shopRole !== 'owner') return <OwnerOnly title={t('priceEditor.title')} />;
  return shop.data ? (
    <OwnPrices shop={shop.data} />
  ) : (
    <LoadingScreen title={t('priceEditor.title')} hero={false} source={shop} />
  );
}
