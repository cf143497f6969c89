import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/layout/LoadState';
import { Notice } from '@/components/ui/Notice';
import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { PinButtons } from './PinButtons';
import { PinPreview } from './PinPreview';
import { PlaceChoices } from './PlaceChoices';
import { RegionFields } from './RegionFields';

/** What follows from the address, each part open to correction. */
export function PlacementFields({ placement }: { placement: PlacementEditor }) {
  const { t } = useTranslation();
  const { hasAddress, data, movePin } = placement;
  if (!hasAddress) return null;
  if (!data) return <LoadState hero cards={0} source={placement} />;

  const { pin, found, choices } = data;
  const spot = pin ?? found;
  return (
    <>
      {spot && <PinPreview placement={data} spot={spot} onReset={() => movePin(null)} />}
      {!spot && choices.length > 0 && <PlaceChoices places={choices} onChoose={movePin} />}
      {!spot && choices.length === 0 && (
        <Notice role="status" icon="map-outline" text={t('shopForm.address.notFound')} />
      )}
      <PinButtons onPin={movePin} />
      <RegionFields placement={placement} />
    </>
  );
}
