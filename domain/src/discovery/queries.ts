import * as z from 'zod';
import {
  countryField,
  deviceKindField,
  latField,
  lngField,
  queryNumber,
  queryPosition,
  typedText,
  wholePosition,
} from '../api/fields';
import { pageQuerySchema } from '../api/paging';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { needSchema } from './need';
import { SHOP_SORTS } from './search';

const WITHIN_PROBLEM = problem('distance_range', { count: LIMITS.searchKm });
const RATING_PROBLEM = problem('min_rating_range');

const shopFiltersSchema = z.object({
  ...queryPosition,
  name: typedText({ max: LIMITS.searchChars }).optional().describe('Words that its name holds'),
  ...needSchema.shape,
  minRating: queryNumber(z.number(RATING_PROBLEM).min(1, RATING_PROBLEM).max(5, RATING_PROBLEM))
    .optional()
    .describe('The least average. It leaves out shops with no reviews'),
  openNow: z.stringbool().optional(),
  openWeekends: z.stringbool().optional(),
  withinKm: queryNumber(
    z.number(WITHIN_PROBLEM).positive(WITHIN_PROBLEM).max(LIMITS.searchKm, WITHIN_PROBLEM),
  )
    .optional()
    .describe(
      `From lat and lng. ${LIMITS.nearbyKm} by default for openNow and any sort but nearest`,
    ),
});
export type ShopFilters = z.infer<typeof shopFiltersSchema>;

export const shopQuerySchema = pageQuerySchema
  .extend({
    ...shopFiltersSchema.shape,
    sort: z.enum(SHOP_SORTS).optional(),
    anyDistance: z.stringbool().optional().describe('Lifts the default of withinKm'),
  })
  .check(wholePosition)
  .refine(({ lat, sort = 'nearest' }) => lat !== undefined || sort === 'nearest', {
    path: ['sort'],
    error: problem('place_needed'),
  })
  .refine(({ service, sort }) => service !== undefined || sort !== 'cheapest', {
    path: ['service'],
    error: problem('service_needed'),
  });
export type ShopQuery = z.infer<typeof shopQuerySchema>;

export const pinQuerySchema = shopFiltersSchema
  .extend({
    west: queryNumber(lngField),
    south: queryNumber(latField),
    east: queryNumber(lngField),
    north: queryNumber(latField),
    zoom: queryNumber(z.number().min(0).max(22)).describe('The world is 256 × 2^zoom points wide'),
  })
  .check(wholePosition)
  .refine(({ south, north }) => south <= north, {
    path: ['south'],
    error: problem('bounds_reversed'),
  });
export type PinQuery = z.infer<typeof pinQuerySchema>;

export const placeQuerySchema = z.object({
  q: typedText({ max: LIMITS.searchChars }),
  country: countryField.optional().describe('Places in this country rank first'),
});

export const suggestionQuerySchema = placeQuerySchema
  .extend({
    ...queryPosition,
    language: z.string().max(35).optional().describe('Services and kinds are read in this one'),
  })
  .check(wholePosition);
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

export const servedTownQuerySchema = z
  .object({ ...queryPosition, country: countryField.optional() })
  .check(wholePosition);
export type ServedTownQuery = z.infer<typeof servedTownQuerySchema>;

export const modelQuerySchema = z
  .object({ kind: deviceKindField, ...queryPosition })
  .check(wholePosition);
export type ModelQuery = z.infer<typeof modelQuerySchema>;
