import { haversineKm, type Bounds, type Point } from '@mendlane/domain';
import { belongsTo } from '../countries';
import type { Area, Known, Postcode, Town } from '../known';

const OUTSKIRTS_KM = 8;
const PEOPLE_PER_SQUARE_KM = 2000;
/** A city spreads less far into the next region. */
const REACH_OVER_BORDER = 0.5;
/** How far beyond a town the centre of a code that serves it may lie. */
const POSTCODE_KM = { exact: 40, rough: 100 };
// The box around an area's towns falls short of its borders.
const MARGIN_DEGREES = { county: 0.05, region: 0.5 };

const reachKm = ({ population }: Pick<Town, 'population'>) =>
  OUTSKIRTS_KM + Math.sqrt(population / Math.PI / PEOPLE_PER_SQUARE_KM);

export const liesInTown = (place: Point, town: Point & Pick<Town, 'population'>): boolean =>
  haversineKm(place, town) <= reachKm(town);

const couldServe = (postcode: Postcode, town: Town) =>
  haversineKm(postcode, town) <= reachKm(town) + POSTCODE_KM[postcode.rough ? 'rough' : 'exact'];

const liesInBox = ({ lat, lng }: Point, { south, west, north, east }: Bounds, margin: number) =>
  lat >= south - margin && lat <= north + margin && lng >= west - margin && lng <= east + margin;

/** Counties go by their box, which also takes in the cities that govern themselves within them. */
function liesInArea(place: Town | Postcode, area: Area): boolean {
  if (!belongsTo(place, area.country)) return false;
  if (area.regionCode === '') return true;
  if (place.kind === 'postcode') {
    return area.bounds !== undefined && liesInBox(place, area.bounds, MARGIN_DEGREES.region);
  }
  if (place.regionCode !== area.regionCode) return false;
  return !area.county || !area.bounds || liesInBox(place, area.bounds, MARGIN_DEGREES.county);
}

/** Whether someone who means `place` could also name `other` to say where it is. */
export function agrees(place: Known, other: Known): boolean {
  if (place.kind === 'area') {
    return other.kind === 'area' && !!place.largestTown && liesInArea(place.largestTown, other);
  }
  if (other.kind === 'area') return liesInArea(place, other);
  if (place.kind === 'postcode') return other === place;
  if (place.country !== other.country) return false;
  if (other.kind === 'postcode') return couldServe(other, place);
  const reach = reachKm(other) * (other.regionCode === place.regionCode ? 1 : REACH_OVER_BORDER);
  return other.population >= place.population && haversineKm(place, other) <= reach;
}
