import { typicalTurnaroundDays, type Point, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatShopDistance } from '@/lib/discovery/distance';
import { describeNextSlot, describeOpening, shownKinds } from '@/lib/discovery/shopFacts';
import { KIND_ICONS } from '@/theme/icons';
import { ShopLogo } from './ShopLogo';

interface Props {
  shop: Shop;
  origin: Point | null;
  now: Date;
  highlighted?: boolean;
  onPress: () => void;
}

export function ShopCard({ shop, origin, now, highlighted, onPress }: Props) {
  const { t } = useTranslation();
  const days = typicalTurnaroundDays(shop);
  return (
    <Card onPress={onPress} highlighted={highlighted} className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <ShopLogo shop={shop} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="rowTitle" numberOfLines={3} className="flex-1">
              {shop.name}
            </Text>
            {origin && (
              <Text variant="strong" className="max-w-[45%] text-right">
                {formatShopDistance(origin, shop)}
              </Text>
            )}
          </View>
          <Text variant="meta" numberOfLines={1}>
            {shop.addressText}
          </Text>
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
            <View
              role="img"
              aria-label={shownKinds(shop.deviceKinds)
                .map((kind) => t(`kinds.many.${kind}`))
                .join(', ')}
              className="flex-row gap-[5px]"
            >
              {shownKinds(shop.deviceKinds).map((kind) => (
                <Icon key={kind} name={KIND_ICONS[kind]} size={15} color="muted" />
              ))}
            </View>
            {days !== null && (
              <Text variant="meta">{t('shop.aboutTurnaround', { count: days })}</Text>
            )}
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill {...describeOpening(shop, now)} />
        <Text variant="meta">{describeNextSlot(shop, now)}</Text>
      </View>
    </Card>
  );
}
