import { addsTax, typicalTurnaroundDays, type NeedPrice, type Shop } from '@mendlane/domain';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNeed } from '@/hooks/discovery/useShopFilters';
import { describePriced, describeUsualTime } from '@/lib/discovery/need';
import { formatPrice } from '@/lib/money';

/** A shop's price for the need that is searched for, over how long it usually takes. */
export function PriceTag({ shop, price }: { shop: Shop; price: NeedPrice | null }) {
  const { t } = useTranslation();
  const { need } = useNeed();
  if (!price) {
    return <Text variant="meta">{t('prices.ask')}</Text>;
  }
  const days = typicalTurnaroundDays(shop);
  const time =
    describeUsualTime(price) ?? (days !== null && t('shop.aboutTurnaround', { count: days }));
  const priced = describePriced(price, need);
  return (
    <View className="ml-auto max-w-full items-end">
      <Text variant="meta" className="text-right">
        <Trans
          i18nKey={addsTax(shop) ? 'need.tagPlusTax' : 'prices.from'}
          values={{ price: formatPrice(price.fromMinor, shop.currency) }}
          components={{ amount: <Text variant="lead" weight="extrabold" /> }}
        />
      </Text>
      {priced ? (
        <Text variant="meta" numberOfLines={2} className="max-w-36 text-right">
          {priced}
        </Text>
      ) : null}
      {time ? <Text variant="meta">{time}</Text> : null}
    </View>
  );
}
