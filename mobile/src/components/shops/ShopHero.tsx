import type { Point, Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, HeroPill, type Figure } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/distance';

interface Props {
  shop: Shop;
  badge: string;
  origin?: Point | null;
}

export function ShopHero({ shop, badge, origin }: Props) {
  const { t } = useTranslation();
  const figures: Figure[] = [];
  if (origin) figures.push({ value: formatDistance(origin, shop), label: t('shop.fromYou') });
  if (shop.turnaroundDays !== null) {
    figures.push({
      value: t('shop.turnaround', { count: shop.turnaroundDays }),
      label: t('shop.typicalRepair'),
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
