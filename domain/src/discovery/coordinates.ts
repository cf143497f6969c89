import * as z from 'zod';
import { latField, lngField } from '../api/fields';
import { unparsed, type Parsed, type Problem } from '../problem';
import { tidyNumber } from '../text';
import type { Point } from './distance';

const LONGEST_PAIR = 120;

const pointSchema = z.object({ lat: latField, lng: lngField });

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20| )*${DEGREES}`;
// A link can name a marked place as well as the middle of the view, so places come first.
const IN_LINKS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `(?:@|[?&](?:ll|center)=|geo:(?!0,0))${PAIR}`,
  `[?&]cp=${DEGREES}(?:~|%7E)${DEGREES}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'gi'));

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = new RegExp(`^([NSEW+-])? ?${NUMBER}(?: ${NUMBER})?(?: ${NUMBER})? ?([NSEW])?$`);

function checked(point: Point): Parsed<Point> {
  const problem = pointSchema.safeParse(point).error?.issues[0]?.message;
  return problem ? unparsed(problem as Problem) : { ok: true, value: point };
}

function readLink(link: string): Parsed<Point> {
  // Google lists places that were looked at earlier before the one that is open.
  const [match] = IN_LINKS.flatMap((pattern) => [...link.matchAll(pattern)].slice(-1));
  return match
    ? checked({ lat: Number(match[1]), lng: Number(match[2]) })
    : unparsed('link_without_coordinates');
}

function readAngle(text: string) {
  const match = ANGLE.exec(text.replace(/[°'" ]+/g, ' ').trim());
  if (!match) return undefined;
  const [, before, degrees, minutes, seconds, after] = match;
  const side = before ?? after ?? '+';
  const parts = [degrees, minutes, seconds].flatMap((part) =>
    part ? Number(part.replace(',', '.')) : [],
  );
  const wellFormed =
    !(before && after) &&
    // A bare whole number is likelier half of "52,52" than a position.
    (parts.length > 1 ? /[°NSEW]/ : /[°NSEW.,]/).test(text) &&
    !/\d[°'" ]+\d.*°/.test(text) &&
    parts.slice(0, -1).every(Number.isInteger) &&
    parts.slice(1).every((part) => part < 60);
  if (!wellFormed) return undefined;

  const size = parts.reduce((sum, part, at) => sum + part / 60 ** at, 0);
  return { value: 'SW-'.includes(side) ? -size : size, side };
}

function readPair(left: string, right: string): Point | undefined {
  const [first, second] = [readAngle(left), readAngle(right)];
  if (!first || !second) return undefined;
  const reversed = 'EW'.includes(first.side) || 'NS'.includes(second.side);
  const [lat, lng] = reversed ? [second, first] : [first, second];
  if ('EW'.includes(lat.side) || 'NS'.includes(lng.side)) return undefined;
  return { lat: lat.value, lng: lng.value };
}

const tidy = (text: string): string =>
  tidyNumber(text.replace(/[º˚]/g, '°').replace(/[′’‘´″”“]/g, "'"))
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/^[\s([]*LAT(?:ITUDE)?[:=]?(.*?)(?:LONGITUDE|LONG|LON|LNG)[:=]?/s, '$1 ')
    .replace(/[()[\]\s]+/g, ' ')
    .replace(/ ?([NSEW]) ?/g, ' $1 ')
    .trim();

/** Reads a position as people paste it: decimal degrees, minutes and seconds, or a maps link. */
export function parseCoordinates(pasted: string): Parsed<Point> {
  if (/https?:|geo:|[a-z]\.[a-z]{2,3}\//i.test(pasted)) return readLink(pasted);
  if (pasted.trim().length > LONGEST_PAIR) return unparsed('coordinates_format');

  // A comma may part the two angles or mark a decimal, so every parting is tried.
  const text = tidy(pasted);
  const [point, ...others] = [...text.matchAll(/[,;/ ]+/g)].flatMap(
    ({ 0: gap, index }) => readPair(text.slice(0, index), text.slice(index + gap.length)) ?? [],
  );
  return point && others.length === 0 ? checked(point) : unparsed('coordinates_format');
}
