import { LIMITS } from '../limits';
import type { Hours } from '../shop/hours';
import type { Shop } from '../shop/shop';
import type { ShopQuery } from './search';

/** Measured if known, else the shop's own figure. 0 is the same day. */
export const typicalTurnaroundDays = ({
  measuredTurnaroundHours: hours,
  turnaroundDays,
}: Pick<Shop, 'measuredTurnaroundHours' | 'turnaroundDays'>): number | null =>
  hours === null ? turnaroundDays : Math.round(hours / 24);

/** A Friday night that runs past midnight does not count. */
export const opensAtWeekends = ({ sat, sun }: Hours): boolean => sat.length + sun.length > 0;

/** How far from its position a list looks. Undefined is everywhere. */
export function reachKm({
  lat,
  withinKm,
  openNow,
  sort = 'nearest',
}: Pick<ShopQuery, 'lat' | 'withinKm' | 'openNow' | 'sort'>): number | undefined {
  if (lat === undefined) return undefined;
  return withinKm ?? (openNow || sort !== 'nearest' ? LIMITS.nearbyKm : undefined);
}
