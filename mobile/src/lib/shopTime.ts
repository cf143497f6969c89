import {
  isOfferedSlot,
  timeInZone,
  zoneOffset,
  type Repair,
  type Schedule,
} from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';
import { formatClock, formatInstant } from './dates';

/** By offset, since two names can keep the same time. */
export const differsFromOwnTime = (instant: Date, zone: string): boolean =>
  zoneOffset(instant.getTime(), zone) !== zoneOffset(instant.getTime(), region.timezone);

export const formatShopClock = (instant: Date, zone: string): string =>
  formatClock(timeInZone(instant, zone));

/** Says so when a time is told by a clock that differs from the reader's. */
export const withZone = (time: string, instant: Date, zone: string): string =>
  differsFromOwnTime(instant, zone) ? t('slots.inShopTime', { time }) : time;

export function formatSlot(slot: string | null, zone: string): string {
  if (slot === null) return t('slots.anyTime');
  return withZone(formatInstant(slot, 'appointment', zone), new Date(slot), zone);
}

export const formatDropOff = ({ confirmedSlot, shop }: Repair): string =>
  formatSlot(confirmedSlot, shop.timezone);

/** The slot, unless it has passed or the shop's hours no longer hold it. */
export const stillOffered = (
  slot: string | null | undefined,
  shop: Schedule,
  now: Date,
): string | null => (slot && isOfferedSlot(shop, new Date(slot), now) ? slot : null);

export const zoneName = (zone: string): string =>
  zone.replaceAll('_', ' ').split('/').slice(1).reverse().join(', ') || zone;
