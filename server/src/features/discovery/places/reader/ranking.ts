import { haversineKm, type Point } from '@mendlane/domain';
import { belongsTo } from '../countries';
import { countOpen } from './edges';
import type { Mention } from './mentions';
import type { Reading } from './readings';

/** What is known beside the text. */
export interface Setting {
  /** An address is whole and lies in `home`. A search may be half typed, and mean anywhere. */
  purpose: 'address' | 'search';
  home: string | null;
  near?: Point;
}

export type Ranked = Reading & { score: number };

// Scores are powers of ten: one point is a place ten times as likely, or ten times as large.
const POINTS = {
  /** More than any difference in size, so that what is written outweighs what is usual. */
  name: 8,
  /** A little more than the name gains, so that "Epping Plaza, Epping" is read by its second. */
  openEdge: -8.2,
  contradicted: -1.5,
  atHome: Math.log10(50),
  nearby: 1,
  alias: -0.6,
  region: -0.5,
  county: -2,
  /** As for a town of 30,000. */
  postcode: 4.5,
};
const MATCH_POINTS = { exact: 0, begun: -1, mistyped: -3 };
/** For the places whose population the table lacks. */
const UNCOUNTED_PEOPLE = 2000;
const NEARBY_KM = 100;
/** Readings that explain this many names fewer than the best, or score this much less, are dropped. */
const BEHIND = { names: 0.6, points: 7.5 };

export const isAbroad = ({ place }: Reading, { home }: Setting): boolean =>
  home !== null && !belongsTo(place, home);

export const isNearby = ({ place }: Reading, { near }: Setting): boolean =>
  near !== undefined && haversineKm(place, near) <= NEARBY_KM;

export function sizePoints({ place, alias, match }: Mention): number {
  if (place.kind === 'postcode') return POINTS.postcode;
  const people =
    (place.kind === 'town' ? place : place.largestTown)?.population || UNCOUNTED_PEOPLE;
  // Cities have so many other names that the start of one says little.
  const forAlias = alias ? POINTS.alias * (match === 'begun' ? 2.5 : 1) : 0;
  const forArea = place.kind === 'area' ? POINTS[place.county ? 'county' : 'region'] : 0;
  return Math.log10(people + 100) + forAlias + forArea;
}

function scoreOf(reading: Reading, setting: Setting): number {
  const { subject, qualifiers, explained, contradicted } = reading;
  return (
    POINTS.name * explained +
    POINTS.openEdge * countOpen(reading) +
    sizePoints(subject) +
    MATCH_POINTS[subject.match] +
    // "ME" is Maine before it is the start of "Mexico".
    qualifiers.reduce(
      (sum, { match }) => sum + (match === 'exact' ? 0 : MATCH_POINTS.mistyped),
      0,
    ) +
    (contradicted ? POINTS.contradicted : 0) +
    (isAbroad(reading, setting) ? 0 : POINTS.atHome) +
    (isNearby(reading, setting) ? POINTS.nearby : 0)
  );
}

/** The readings worth offering, best first. */
export function rank(readings: Reading[], setting: Setting): Ranked[] {
  const hasExact = readings.some(
    (one) => one.subject.match === 'exact' && one.subject.place.kind !== 'area' && !countOpen(one),
  );
  const isWildGuess = (one: Reading) =>
    one.subject.match === 'mistyped' && one.qualifiers.length === 0 && isAbroad(one, setting);
  const [best, ...others] = readings
    .filter((reading) => !(hasExact && isWildGuess(reading) && reading.leftOver.length > 0))
    .map((reading) => ({ ...reading, score: scoreOf(reading, setting) }))
    .sort((a, b) => b.score - a.score);
  if (!best) return [];

  const keepsUp = ({ explained, score }: Ranked) =>
    explained >= best.explained - BEHIND.names && score >= best.score - BEHIND.points;
  return [best, ...others.filter(keepsUp)];
}
