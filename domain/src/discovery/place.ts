import * as z from 'zod';
import { countryField, latField, lngField, typedText } from '../api/fields';
import { LIMITS } from '../limits';

export const placeSchema = z.object({
  label: z.string(),
  lat: latField,
  lng: lngField,
  country: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = z.object({
  q: typedText({ max: LIMITS.searchChars }),
  country: countryField.optional().describe('Places in this country rank first'),
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;
