import { typicalTurnaroundDays, type Point, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, HeroPill, type Figure } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { formatShopDistance } from '@/lib/discovery/distance';
import { region } from '@/platform/region';

interface Props {
  shop: Shop;
  badge: string;
  origin?: (Point & { name: string }) | null;
}

export function ShopHero({ shop, badge, origin }: Props) {
  const { t } = useTranslation();
  const figures: Figure[] = [];
  if (origin) {
    figures.push({
      value: formatShopDistance(origin, shop),
      label: t('shop.fromPlace', { place: origin.name }),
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
  if (shop.collectedCount > 0) {
    figures.push({
      value: shop.collectedCount.toLocaleString(region.locale),
      label: t('shop.completed'),
    });
  }
  return (
    <Hero figures={figures}>
      <HeroPill label={badge} />
      <View className="gap-1">
        <Text variant="title" color="white" headingLevel={2}>
          {shop.name}
        </Text>
        <Text selectable variant="meta" color="frost">
          {shop.addressText}
        </Text>
      </View>
    </Hero>
  );
}
