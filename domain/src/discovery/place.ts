import * as z from 'zod';
import { latField, lngField } from '../api/fields';

const placePrecisionSchema = z.enum(['postcode', 'town']);
export type PlacePrecision = z.infer<typeof placePrecisionSchema>;

export const placeSchema = z.object({
  label: z.string(),
  lat: latField,
  lng: lngField,
  country: z.string(),
  // Optional, because phones keep places that were chosen before it existed.
  precision: placePrecisionSchema.optional().describe('What the position is the centre of'),
  centreOf: z
    .string()
    .optional()
    .describe('The town, when no more is known of a postcode, street or district that was typed'),
  foreignPostcode: z
    .boolean()
    .optional()
    .describe('A postcode of another country than the one given'),
  clearlyBest: z
    .boolean()
    .optional()
    .describe('On a first suggestion that can be taken without asking'),
});
export type Place = z.infer<typeof placeSchema>;
