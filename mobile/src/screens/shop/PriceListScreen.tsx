import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { LoadState } from '@/components/layout/LoadState';
import { Screen } from '@/components/layout/Screen';
import { OwnerOnly } from '@/components/shop/OwnerOnly';
import { PriceEditor } from '@/components/shop/prices/PriceEditor';
import type { Loadable } from '@/hooks/loadable';
import { usePrices } from '@/hooks/shop/usePrices';
import { useOwnShop } from '@/hooks/useShops';

function Loading({ source }: { source: Loadable<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('priceEditor.title')}>
      <LoadState source={source} />
    </Screen>
  );
}

function OwnPrices({ shop }: { shop: Shop }) {
  const prices = usePrices(shop);
  return prices.data ? (
    <PriceEditor shop={shop} list={prices.data} source={prices} />
  ) : (
    <Loading source={prices} />
  );
}

export function PriceListScreen() {
  const { t } = useTranslation();
  const shop = useOwnShop();
  if (useUser().shopRole !== 'owner') return <OwnerOnly title={t('priceEditor.title')} />;
  return shop.data ? <OwnPrices shop={shop.data} /> : <Loading source={shop} />;
}
