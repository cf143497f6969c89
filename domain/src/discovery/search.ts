import * as z from 'zod';
import {
  countryField,
  latField,
  lngField,
  queryNumber,
  queryPosition,
  typedText,
  wholePosition,
} from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/paging';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { shopSchema } from '../shop/shop';
import { foundShopSchema, needSchema, suggestedNeedSchema } from './need';
import { placeQuerySchema, placeSchema } from './place';

export const SHOP_SORTS = ['nearest', 'cheapest', 'rating', 'soonest', 'quickest'] as const;
export type ShopSort = (typeof SHOP_SORTS)[number];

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

export const shopPageSchema = pageOf(foundShopSchema).extend({
  nearby: z
    .int()
    .optional()
    .describe(
      `On a first page with a position: matches within withinKm, else ${LIMITS.nearbyKm} km, counted up to ${LIMITS.nearbyCount}`,
    ),
});
export type ShopPage = z.infer<typeof shopPageSchema>;

/** A view that spans 180° has its west above its east. */
const boundsSchema = z.object({ west: lngField, south: latField, east: lngField, north: latField });
export type Bounds = z.infer<typeof boundsSchema>;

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

/** One shop, or a cluster of them. */
export const pinSchema = z.object({
  lat: latField,
  lng: lngField,
  count: z.int(),
  bounds: boundsSchema.describe('Holds all of its shops; a point when they share one spot'),
  shop: foundShopSchema.optional().describe('When count is 1'),
});
export type Pin = z.infer<typeof pinSchema>;

export const suggestionQuerySchema = placeQuerySchema
  .extend({
    ...queryPosition,
    language: z.string().max(35).optional().describe('Services and kinds are read in this one'),
  })
  .check(wholePosition);
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

export const suggestionsSchema = z.object({
  needs: z.array(suggestedNeedSchema).optional().describe('Models and services, best first'),
  shops: z.array(shopSchema),
  places: z.array(placeSchema),
  postcodeUnknown: z.boolean().optional().describe('It reads as a postcode that we do not know'),
  postcodesMissing: z.boolean().describe('It reads as a postcode of a country with none loaded'),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const servedTownQuerySchema = z
  .object({ ...queryPosition, country: countryField.optional() })
  .check(wholePosition);
export type ServedTownQuery = z.infer<typeof servedTownQuerySchema>;

export const servedTownSchema = placeSchema.extend({ name: z.string(), shopCount: z.int() });
export type ServedTown = z.infer<typeof servedTownSchema>;
