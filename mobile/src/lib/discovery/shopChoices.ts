import {
  deviceKindField,
  LIMITS,
  serviceField,
  SHOP_SORTS,
  type Point,
  type ShopFilters,
} from '@mendlane/domain';
import { t } from 'i18next';
import * as z from 'zod';
import { tolerant } from '@/lib/tolerant';
import { formatRadius } from './distance';
import { formatAverage } from './rating';

export const MIN_RATINGS = [4.5, 4, 3];

export const shopChoicesSchema = z.object({
  kind: tolerant(deviceKindField).optional(),
  service: tolerant(serviceField).optional(),
  model: z.string().optional(),
  minRating: z.number().optional(),
  openNow: z.literal(true).optional(),
  openWeekends: z.literal(true).optional(),
  withinKm: z.number().positive().max(LIMITS.searchKm).optional(),
  sort: z.enum(SHOP_SORTS).optional(),
});

/** A name is a passing search, so it is not stored with the rest. */
export type ShopChoices = z.infer<typeof shopChoicesSchema> & Pick<ShopFilters, 'name'>;

/** In the order that people would rather give them up. */
const FILTER_NAMES = ['openNow', 'openWeekends', 'minRating', 'withinKm', 'name', 'kind'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** A distance means nothing without an origin, so it waits for one. */
export function toFilters(choices: ShopChoices, origin: Point | null): ShopFilters {
  const { name, kind, service, model, minRating, openNow, openWeekends, withinKm } = choices;
  const anywhere = { name, kind, service, model, minRating, openNow, openWeekends };
  return origin ? { ...anywhere, lat: origin.lat, lng: origin.lng, withinKm } : anywhere;
}

export const activeFilters = (filters: ShopFilters): FilterName[] =>
  FILTER_NAMES.filter((name) => filters[name] !== undefined);

export function describeFilter(filter: FilterName, filters: ShopFilters): string {
  const { name = '', kind, minRating, withinKm } = filters;
  if (filter === 'name') return name;
  if (filter === 'kind') return t(kind ? `deviceKinds.${kind}` : 'shops.filters.anyKind');
  if (filter === 'minRating') {
    return minRating
      ? t('need.minRating', { average: formatAverage(minRating) })
      : t('need.anyRating');
  }
  if (filter !== 'withinKm') return t(`shops.filters.${filter}`);
  return withinKm
    ? t('shops.filters.within', { distance: formatRadius(withinKm) })
    : t('shops.filters.anyDistance');
}
