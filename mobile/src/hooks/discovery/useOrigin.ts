import { placeSchema, roundPosition, type Place, type Point } from '@mendlane/domain';
import * as z from 'zod';
import { useSessionValue } from '@/hooks/useSessionValue';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { splitLabel } from '@/lib/discovery/placeName';
import { usePosition } from './usePosition';

const RECENT_PLACES = 5;

const placesSchema = z.object({ chosen: placeSchema.nullable(), recent: z.array(placeSchema) });
const NO_PLACES = { chosen: null, recent: [] };

export interface Origin extends Point {
  kind: 'position' | 'place' | 'area';
  /** Only a place has one. */
  name?: string;
}

/** Where distances are measured from. A map area may give a home away, so only places are stored. */
export function useOrigin() {
  const { state, position, request } = usePosition();
  const [area, setArea] = useSessionValue<Point>('area');
  const [{ chosen, recent }, store, loaded] = useStoredSetting('places', placesSchema, NO_PLACES);

  function findOrigin(): Origin | null {
    if (area) return { ...area, kind: 'area' };
    if (chosen) {
      const { lat, lng } = chosen;
      return { lat, lng, kind: 'place', name: splitLabel(chosen).name };
    }
    return position && { ...position, kind: 'position' };
  }
  const origin = findOrigin();

  return {
    origin,
    /** False for the moment that it takes to read the stored place and the permission. */
    settled: loaded && (origin !== null || state !== 'checking'),
    locationState: state,
    recentPlaces: recent,
    chooseArea: (centre: Point) => setArea(roundPosition(centre)),
    /** Back to the place or position from before the map area. */
    leaveArea: () => setArea(null),
    choosePlace: (choice: Place) => {
      const place = placeSchema.parse(choice);
      const others = recent.filter(({ label }) => label !== place.label);
      setArea(null);
      store({ chosen: place, recent: [place, ...others].slice(0, RECENT_PLACES) });
    },
    /** The place that was chosen stays until there is a new position to replace it. */
    chooseMyPosition: (onChosen?: () => void) =>
      request(() => {
        setArea(null);
        store({ chosen: null, recent });
        onChosen?.();
      }),
  };
}
