import { DEVICE_KINDS, toWorld, type ShopFacts, type WorldPoint } from '@mendlane/domain';
import type { DirectoryRow } from './directory-queries';

export interface Entry extends Omit<DirectoryRow, 'approved'>, WorldPoint {
  /** The last answer of `isOpenAt`, and the minutes between which it holds. */
  open: boolean;
  since: number;
  until: number;
}

// Written out, since objects made by spreading are several times slower to scan.
export function toEntry(row: DirectoryRow): Entry {
  const { id, lat, lng, townId, nameKey, kindBits, openWeekends, openMinutes } = row;
  const { x, y } = toWorld(row);
  return {
    id,
    lat,
    lng,
    x,
    y,
    townId,
    nameKey,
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

export const entryFactsAt = (minute: number): ShopFacts<Entry> => ({
  nameKey: (entry) => entry.nameKey,
  repairs: (entry, kind) => (entry.kindBits & (1 << DEVICE_KINDS.indexOf(kind))) !== 0,
  opensAtWeekends: (entry) => entry.openWeekends,
  isOpen: (entry) => isOpenAt(entry, minute),
});
