import * as z from 'zod';
import { queryPosition, wholePosition } from '../api/fields';
import { shopFieldsSchema } from '../shop/shop-fields';
import { placeSchema } from './place';

export const geocodeQuerySchema = shopFieldsSchema
  .pick({ addressText: true, country: true })
  .extend(queryPosition)
  .check(wholePosition);
export type GeocodeQuery = z.infer<typeof geocodeQuerySchema>;

export const geocodingSchema = z.object({
  found: placeSchema
    .pick({ lat: true, lng: true, precision: true })
    .nullable()
    .describe('By the address alone'),
  choices: z.array(placeSchema).describe('What an ambiguous address could mean'),
  timezone: z.string().nullable().describe('At lat and lng, else at the address'),
  timezones: z.array(z.string()).describe('All of the country’s, most populous first'),
  currency: z.string(),
  currencies: z.array(z.string()).describe('All that some country uses'),
});
export type Geocoding = z.infer<typeof geocodingSchema>;
