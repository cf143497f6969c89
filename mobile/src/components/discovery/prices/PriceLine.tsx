import type { Price } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { describeModelAndTime } from '@/lib/shop/priceWords';
import { useTextRoom } from '@/theme/useTextRoom';
import { FromPrice } from './FromPrice';

interface Props {
  price: Price;
  currency: string;
  /** Left out for staff, who cannot book. */
  onBook?: (price: Price) => void;
}

export function PriceLine({ price, currency, onBook }: Props) {
  const { t } = useTranslation();
  const room = useTextRoom(120);
  const content = (
    <View accessible={!onBook} className="flex-row items-center gap-2 px-3.5 py-2.5">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View style={room}>
          <Text variant="rowTitle">{t(`services.${price.service}`)}</Text>
          <Text variant="meta">{describeModelAndTime(price)}</Text>
        </View>
        <FromPrice minor={price.fromMinor} currency={currency} />
      </View>
      {onBook && <Icon name="chevron-forward" size={16} color="muted" />}
    </View>
  );
  return onBook ? (
    <Tappable
      accessibilityHint={t('shop.book')}
      onPress={() => onBook(price)}
      className="web:!-outline-offset-2"
    >
      {content}
    </Tappable>
  ) : (
    content
  );
}
