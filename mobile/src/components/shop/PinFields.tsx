import { useTranslation } from 'react-i18next';
import { LocationMap } from '@/components/discovery/LocationMap';
import { LoadState } from '@/components/layout/LoadState';
import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { centreOf, spotOf } from '@/lib/shop/placement';
import { MoveQuestion } from './MoveQuestion';
import { PinButtons } from './PinButtons';
import { PinPicker } from './PinPicker';
import { PinPreview } from './PinPreview';
import { PlaceChoices } from './PlaceChoices';

interface Props {
  placement: PlacementEditor;
  /** The pin has a later step of its own, so here it is only shown. */
  comesLater?: boolean;
}

function Pin({ placement, comesLater }: Props) {
  const { t } = useTranslation();
  const { data, movePin, pinDoor } = placement;
  if (!data) return <LoadState hero cards={0} source={placement} />;
  if (data.formerDoor) return <MoveQuestion formerDoor={data.formerDoor} onAnswer={pinDoor} />;

  const spot = spotOf(data);
  return (
    <>
      {spot ? (
        <PinPreview placement={data} spot={spot} onReset={() => movePin(null)}>
          {comesLater ? (
            <LocationMap spot={spot} label={t('shopForm.pin.map')} />
          ) : (
            <PinPicker spot={spot} onPin={pinDoor} />
          )}
        </PinPreview>
      ) : (
        <PlaceChoices choices={data.choices} onChoose={(place) => movePin(centreOf(place))} />
      )}
      {!comesLater && <PinButtons onPin={pinDoor} />}
    </>
  );
}

/** Where the address puts the shop, and the ways to put the pin on its door. */
export function PinFields(props: Props) {
  const { hasAddress, question } = props.placement;
  return (
    <>
      {hasAddress && <Pin {...props} />}
      {question && <MoveQuestion {...question} />}
    </>
  );
}
