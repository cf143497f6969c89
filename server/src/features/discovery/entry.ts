import {
  DEVICE_KINDS,
  shopMatcher,
  toRadians,
  toWorld,
  wordsOfName,
  type Point,
  type ShopFacts,
  type ShopFilters,
  type WorldPoint,
} from '@mendlane/domain';
import type { DirectoryRow } from './directory-queries';

/** The radius of the globe that a `GlobePoint` is on. Its unit is about 600 m. */
export const GLOBE_RADIUS = 10_000;

type GlobePoint = Record<'globeX' | 'globeY' | 'globeZ', number>;

/**
 * V8 keeps small integers inside an object, and text and fractions elsewhere in memory. A scan
 * therefore rules out most entries by integers alone: the globe point, `nameBits` and `initial`.
 */
export interface Entry extends Omit<DirectoryRow, 'approved'>, WorldPoint, GlobePoint {
  nameBits: number;
  /** The first code unit of `nameKey`. */
  initial: number;
  /** The last answer of `isOpenAt`, and the minutes between which it holds. */
  open: boolean;
  since: number;
  until: number;
}

export function toGlobe({ lat, lng }: Point): GlobePoint {
  const fromAxis = GLOBE_RADIUS * Math.cos(toRadians(lat));
  return {
    globeX: (fromAxis * Math.cos(toRadians(lng))) | 0,
    globeY: (fromAxis * Math.sin(toRadians(lng))) | 0,
    globeZ: (GLOBE_RADIUS * Math.sin(toRadians(lat))) | 0,
  };
}

/** A bit for each pair of neighbouring letters, so a text has all the bits of any part of it. */
function pairBits(text: string): number {
  let bits = 0;
  for (let at = 1; at < text.length; at++) {
    bits |= 1 << ((text.charCodeAt(at - 1) * 7 + text.charCodeAt(at)) % 29);
  }
  return bits;
}

// Written out, since objects made by spreading are several times slower to scan.
export function toEntry(row: DirectoryRow): Entry {
  const { id, lat, lng, townId, nameKey, kindBits, openWeekends, openMinutes } = row;
  const { x, y } = toWorld(row);
  const { globeX, globeY, globeZ } = toGlobe(row);
  return {
    id,
    lat,
    lng,
    x,
    y,
    townId,
    nameKey,
    globeX,
    globeY,
    globeZ,
    nameBits: pairBits(nameKey),
    initial: nameKey.charCodeAt(0) | 0,
    kindBits,
    openWeekends,
    openMinutes,
    open: false,
    since: 0,
    until: 0,
  };
}

function isOpenAt(entry: Entry, minute: number): boolean {
  if (minute < entry.since || minute >= entry.until) {
    const next = entry.openMinutes.findIndex((edge) => edge > minute);
    entry.open = next % 2 === 1;
    entry.since = entry.openMinutes[next - 1] ?? 0;
    entry.until = entry.openMinutes[next] ?? 0;
  }
  return entry.open;
}

const entryFactsAt = (minute: number): ShopFacts<Entry> => ({
  nameKey: (entry) => entry.nameKey,
  repairs: (entry, kind) => (entry.kindBits & (1 << DEVICE_KINDS.indexOf(kind))) !== 0,
  opensAtWeekends: (entry) => entry.openWeekends,
  isOpen: (entry) => isOpenAt(entry, minute),
});

export function entryMatcher(filters: ShopFilters, minute: number): (entry: Entry) => boolean {
  const matches = shopMatcher(filters, entryFactsAt(minute));
  const bits = wordsOfName(filters.name ?? '').reduce((all, word) => all | pairBits(word), 0);
  return bits === 0 ? matches : (entry) => (entry.nameBits & bits) === bits && matches(entry);
}
