import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Mark } from '@/lib/discovery/mapMarks';
import { SHADOWS } from '@/theme/palette';

/** What lies over what. */
export const LAYERS = { label: 0, origin: 1, pin: 2, selected: 3 };

function PriceFace({ price, selected }: Pick<Required<Mark>, 'price' | 'selected'>) {
  const { t } = useTranslation();
  const color = selected ? 'card' : 'ink';
  return (
    <View collapsable={false} className="h-[44px] min-w-[44px] items-center justify-center px-0.5">
      <View
        style={SHADOWS.pin}
        className={`min-h-[28px] items-center justify-center rounded-[14px] border px-[7px] ${selected ? 'border-ink bg-ink' : 'border-outline bg-card'}`}
      >
        <Text variant="meta" weight="extrabold" color={color} growth="none" numberOfLines={1}>
          {price.amount}
        </Text>
        {price.plusTax && (
          <Text
            variant="caption"
            color={color}
            growth="none"
            numberOfLines={1}
            className="-mt-[4px] mb-[2px]"
          >
            {t('need.pinPlusTax')}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PinFace({ mark: { pin, selected, price } }: { mark: Mark }) {
  const { t } = useTranslation();
  if (price) return <PriceFace price={price} selected={selected} />;
  const isCluster = pin.count > 1;
  const size = selected || isCluster ? 'h-[35px] min-w-[35px]' : 'h-[30px] w-[30px]';
  const surface = selected ? 'border-card bg-ink' : 'border-white bg-brand';
  const color = selected ? 'card' : 'white';
  return (
    <View collapsable={false} className="h-[44px] w-[44px] items-center justify-center">
      {isCluster && <View className="absolute inset-0 rounded-full bg-brand opacity-20" />}
      <View
        style={SHADOWS.pin}
        className={`items-center justify-center rounded-full border-2 px-1 ${size} ${surface}`}
      >
        {isCluster ? (
          <Text variant="meta" weight="bold" color={color} growth="none">
            {pin.count < 1000
              ? pin.count
              : t('mapView.thousands', { value: Math.floor(pin.count / 1000) })}
          </Text>
        ) : (
          <Icon name="build" size={selected ? 18 : 15} color={color} growth="none" />
        )}
      </View>
    </View>
  );
}

export function OriginFace() {
  return (
    <View collapsable={false} className="h-[28px] w-[28px] items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-blue-dot opacity-25" />
      <View className="h-[14px] w-[14px] rounded-full border-2 border-white bg-brand" />
    </View>
  );
}

export function RingFace({ label }: { label: string }) {
  return (
    <View collapsable={false} className="rounded-full bg-map-land px-0.5">
      <Text variant="caption" weight="bold" color="link" growth="none" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
