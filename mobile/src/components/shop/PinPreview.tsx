import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { formatDistance } from '@/lib/discovery/distance';
import { precisionOf, type ShopPin } from '@/lib/discovery/pinArea';
import { isSameSpot, strayedFrom, type Placement } from '@/lib/shop/placement';

interface Props {
  placement: Placement;
  spot: ShopPin;
  onReset: () => void;
  /** The map. */
  children: ReactNode;
}

export function PinPreview({ placement, spot, onReset, children }: Props) {
  const { t } = useTranslation();
  const { pin, choices } = placement;
  const chosen = choices.find((choice) => isSameSpot(choice, pin));
  const address = strayedFrom(placement);
  const precision = precisionOf(spot);
  return (
    <FieldFrame label={t('shopForm.pin.onMap')} aside={chosen?.label}>
      {children}
      {precision === 'door' ? (
        <IconLine
          icon="location"
          color="link"
          text={t('shopForm.pin.exact', {
            latitude: spot.lat.toFixed(5),
            longitude: spot.lng.toFixed(5),
          })}
        />
      ) : (
        <IconLine icon="information-circle-outline" text={t(`shopForm.pin.roughly.${precision}`)} />
      )}
      {chosen && (
        <View className="-my-2.5 self-start">
          <TextLink
            icon="swap-horizontal"
            label={t('shopForm.address.another')}
            onPress={onReset}
          />
        </View>
      )}
      {address && (
        <Notice
          role="alert"
          tone="amber"
          icon="warning-outline"
          title={t('shopForm.pin.far', { distance: formatDistance(address, spot) })}
          text={t('shopForm.pin.farHelp')}
        >
          <Button look="secondary" label={t('shopForm.pin.reset')} onPress={onReset} />
        </Notice>
      )}
    </FieldFrame>
  );
}
