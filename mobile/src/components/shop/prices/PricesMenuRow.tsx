import type { Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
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

export function PriceReviewNotice({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePrices(shop).data?.toReview) return null;
  return (
    <Notice
      role="status"
      tone="amber"
      icon="cash-outline"
      title={t('priceEditor.review.title', { currency: shop.currency })}
      text={t('priceEditor.review.hidden')}
    >
      <Button
        look="secondary"
        label={t('priceEditor.review.open')}
        icon="arrow-forward"
        onPress={() => navigation.navigate('PriceList')}
      />
    </Notice>
  );
}
