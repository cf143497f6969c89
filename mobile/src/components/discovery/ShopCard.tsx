import { ratingOf, typicalTurnaroundDays, type FoundShop, type Point } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatShopDistance } from '@/lib/discovery/distance';
import { describeNextSlot, describeOpening, shownKinds } from '@/lib/discovery/shopFacts';
import { KIND_ICONS } from '@/theme/icons';
import { useTextRoom } from '@/theme/useTextRoom';
import { PriceTag } from './PriceTag';
import { RatingLine } from './reviews/RatingLine';
import { ShopLogo } from './ShopLogo';

interface Props {
  shop: FoundShop;
  origin: Point | null;
  now: Date;
  highlighted?: boolean;
  onPress: () => void;
}

function Overview({ shop, distance }: { shop: FoundShop; distance: string | null }) {
  const { t } = useTranslation();
  const days = typicalTurnaroundDays(shop);
  const room = useTextRoom(124);
  const kinds = shownKinds(shop.deviceKinds);
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="rowTitle" numberOfLines={3} style={room}>
          {shop.name}
        </Text>
        {distance !== null && (
          <Text variant="strong" className="max-w-full">
            {distance}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <RatingLine rating={ratingOf(shop)} />
        <Text variant="meta" numberOfLines={1} className="shrink grow basis-24">
          {shop.addressText}
        </Text>
      </View>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
        <View
          role="img"
          aria-label={kinds.map((kind) => t(`kinds.many.${kind}`)).join(t('common.listSeparator'))}
          className="flex-row gap-[5px]"
        >
          {kinds.map((kind) => (
            <Icon key={kind} name={KIND_ICONS[kind]} size={15} color="muted" />
          ))}
        </View>
        {days !== null && <Text variant="meta">{t('shop.aboutTurnaround', { count: days })}</Text>}
      </View>
    </View>
  );
}

/** Once a service is chosen, its price takes the place of the address and the kinds. */
export function ShopCard({ shop, origin, now, highlighted, onPress }: Props) {
  const distance = origin && formatShopDistance(origin, shop);
  return (
    <Card onPress={onPress} highlighted={highlighted} className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <ShopLogo shop={shop} />
        {shop.price === undefined ? (
          <Overview shop={shop} distance={distance} />
        ) : (
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <View className="shrink grow basis-28">
              <Text variant="rowTitle" numberOfLines={3}>
                {shop.name}
              </Text>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <RatingLine rating={ratingOf(shop)} />
                {distance !== null && (
                  <Text variant="meta" weight="semibold" color="ink">
                    {distance}
                  </Text>
                )}
              </View>
            </View>
            <PriceTag shop={shop} price={shop.price} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill {...describeOpening(shop, now)} />
        <Text variant="meta">{describeNextSlot(shop, now)}</Text>
      </View>
    </Card>
  );
}
