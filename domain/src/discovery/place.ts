import * as z from 'zod';
import { countryField, latField, lngField, typedText } from '../api/fields';
import { LIMITS } from '../limits';

const placePrecisionSchema = z.enum(['postcode', 'town']);
export type PlacePrecision = z.infer<typeof placePrecisionSchema>;

export const placeSchema = z.object({
  label: z.string(),
  lat: latField,
  lng: lngField,
  country: z.string(),
  // Optional, because phones keep places that were chosen before it existed.
  precision: placePrecisionSchema.optional().describe('What the position is the centre of'),
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = z.object({
  q: typedText({ max: LIMITS.searchChars }),
  country: countryField.optional().describe('Places in this country rank first'),
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;
