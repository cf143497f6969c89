import * as z from 'zod';
import { latField, lngField, queryNumber } from '../api/fields';

/** A tile's side, in the units of its shapes. */
export const TILE_EXTENT = 4096;
export const DEEPEST_TILE_ZOOM = 11;

const tileIndex = queryNumber(z.int().min(0));

export const tileAddressSchema = z.object({
  z: queryNumber(z.int().min(0).max(DEEPEST_TILE_ZOOM)).describe('The world is 2^z tiles wide'),
  x: tileIndex,
  y: tileIndex,
});
export type TileAddress = z.infer<typeof tileAddressSchema>;

const mapPlaceSchema = z.object({
  name: z.string(),
  lat: latField,
  lng: lngField,
  population: z.int(),
});
export type MapPlace = z.infer<typeof mapPlaceSchema>;

const paths = z.array(z.array(z.number()));

export const mapTileSchema = z.object({
  water: paths.describe(`Rings to fill by winding, as x, y, x, y… in a square of ${TILE_EXTENT}`),
  borders: paths.describe('Lines between countries, in the same form'),
  places: z.array(mapPlaceSchema).describe('The largest, largest first'),
});
export type MapTile = z.infer<typeof mapTileSchema>;
