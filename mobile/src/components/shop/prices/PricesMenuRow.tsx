import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';
import { usePrices } from '@/hooks/shop/usePrices';
import { useOpensScreen } from '@/hooks/usePane';
import { ownPrices } from '@/lib/shop/priceDraft';

/** A technician gets the list as customers do. */
export function PricesMenuRow({ shop, editable }: { shop: Shop; editable: boolean }) {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const list = usePrices(shop).data;
  return (
    <MenuRow
      icon="pricetags-outline"
      tone="amber"
      title={t('priceEditor.title')}
      subtitle={list && t('priceEditor.count', { count: ownPrices(list).length })}
      {...(editable ? opens('PriceList') : opens('ShopPrices', { shopId: shop.id }))}
    />
  );
}
