import type { Point } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { LocationMap } from '@/components/discovery/LocationMap';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { formatDistance } from '@/lib/discovery/distance';
import { isSameSpot, strayedFrom, type Placement } from '@/lib/shop/placement';

interface Props {
  placement: Placement;
  spot: Point;
  onReset: () => void;
}

export function PinPreview({ placement, spot, onReset }: Props) {
  const { t } = useTranslation();
  const { pin, choices } = placement;
  const chosen = choices.find((choice) => isSameSpot(choice, pin));
  const address = strayedFrom(placement);
  return (
    <FieldFrame label={t('shopForm.pin.title')} aside={chosen?.label}>
      <LocationMap spot={spot} label={t('shopForm.pin.map')} />
      {pin && !chosen ? (
        <IconLine
          icon="location"
          color="link"
          text={t('shopForm.pin.exact', {
            latitude: pin.lat.toFixed(5),
            longitude: pin.lng.toFixed(5),
          })}
        />
      ) : (
        <IconLine icon="information-circle-outline" text={t('shopForm.pin.approximate')} />
      )}
      {chosen && <Button look="plain" label={t('shopForm.address.another')} onPress={onReset} />}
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
