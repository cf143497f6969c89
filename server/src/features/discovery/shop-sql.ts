import type { Point } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import { jsonObject, jsonText } from '../../db/json';
import type { Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from '../shop/listing/columns';

export const shopJson = jsonText(
  jsonObject(Object.fromEntries(SHOP_COLUMNS.map((column) => [column, `shops.${column}`]))),
);

/** The straight line to a shop through a globe of radius 1. */
export const chordFrom = ({ lat, lng }: Placeholders<Point>): RawBuilder<number> =>
  sql`(pos <-> (select unit_vector(${lat}, ${lng})))`;
