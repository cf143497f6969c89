import type { Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePrices } from '@/hooks/shop/usePrices';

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
