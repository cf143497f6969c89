import { ratingOf, typicalTurnaroundDays, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, HeroPill, type Figure } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import type { Origin } from '@/hooks/discovery/useOrigin';
import { formatShopDistance } from '@/lib/discovery/distance';
import { formatAverage } from '@/lib/discovery/rating';
import { describeWarranty } from '@/lib/records/warrantyLength';
import { ShopLogo } from './ShopLogo';

interface Props {
  shop: Shop;
  badge: string;
  origin?: Origin | null;
}

export function ShopHero({ shop, badge, origin }: Props) {
  const { t } = useTranslation();
  const figures: Figure[] = [];
  const { average, count } = ratingOf(shop);
  if (average !== null) {
    figures.push({
      starred: true,
      value: formatAverage(average),
      label: t('rating.reviews', { count }),
    });
  }
  const days = typicalTurnaroundDays(shop);
  if (days !== null) {
    figures.push({
      value: t('shop.turnaround', { count: days }),
      label: t(
        shop.measuredTurnaroundHours === null ? 'shop.typicalRepair' : 'shop.measuredRepair',
      ),
    });
  }
  if (shop.warrantyDays > 0) {
    figures.push({ value: describeWarranty(shop), label: t('shop.warranty') });
  }
  return (
    <Hero figures={figures}>
      <View className="flex-row flex-wrap items-center gap-2.5">
        {shop.logoPath ? <ShopLogo shop={shop} /> : null}
        <View className="max-w-full">
          <HeroPill label={badge} />
        </View>
      </View>
      <View className="gap-1">
        <Text variant="title" color="white" headingLevel={2}>
          {shop.name}
        </Text>
        <Text selectable variant="meta" color="frost">
          {shop.addressText}
        </Text>
        {origin && (
          <Text variant="meta" weight="semibold" color="frost">
            {t(`shop.fromPlace.${origin.kind}`, {
              distance: formatShopDistance(origin, shop),
              place: origin.name,
            })}
          </Text>
        )}
      </View>
    </Hero>
  );
}
