import { TourRow } from '@/components/account/TourRow';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { LocationNotice } from './LocationNotice';
import { TownChips } from './TownChips';

/** Stands in for the map until there is an origin. */
export function LocationPrompt() {
  const { locationState: state, chooseMyPosition, choosePlace } = useOrigin();
  if (state === 'checking' || state === 'found') return null;
  return (
    <>
      <LocationNotice state={state} onLocate={() => chooseMyPosition()} />
      <TownChips near={null} onChoose={choosePlace} />
      <TourRow />
    </>
  );
}
