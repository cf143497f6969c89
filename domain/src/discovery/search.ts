import * as z from 'zod';
import { latField, lngField } from '../api/fields';
import { pageOf } from '../api/paging';
import { LIMITS } from '../limits';
import { shopSchema } from '../shop/shop';
import { foundShopSchema, suggestedNeedSchema } from './need';
import { placeSchema } from './place';

export const SHOP_SORTS = ['nearest', 'cheapest', 'rating', 'soonest', 'quickest'] as const;
export type ShopSort = (typeof SHOP_SORTS)[number];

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

/** One shop, or a cluster of them. */
export const pinSchema = z.object({
  lat: latField,
  lng: lngField,
  count: z.int(),
  bounds: boundsSchema.describe('Holds all of its shops; a point when they share one spot'),
  shop: foundShopSchema.optional().describe('When count is 1'),
});
export type Pin = z.infer<typeof pinSchema>;

export const suggestionsSchema = z.object({
  needs: z.array(suggestedNeedSchema).optional().describe('Models and services, best first'),
  shops: z.array(shopSchema),
  places: z.array(placeSchema),
  postcodeUnknown: z.boolean().optional().describe('It reads as a postcode that we do not know'),
  postcodesMissing: z.boolean().describe('It reads as a postcode of a country with none loaded'),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const servedTownSchema = placeSchema.extend({ name: z.string(), shopCount: z.int() });
export type ServedTown = z.infer<typeof servedTownSchema>;
