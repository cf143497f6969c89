import type { Point, Shop } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import { jsonObject, jsonText } from '../../db/json';
import type { Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from '../shop/listing/columns';

const columns = Object.fromEntries(SHOP_COLUMNS.map((column) => [column, `shops.${column}`]));
export const shopObject = jsonObject<Shop>(columns as Record<keyof Shop, string>);
export const shopJson = jsonText(shopObject);

/** The straight line to a shop through a globe of radius 1. */
export const chordFrom = ({ lat, lng }: Placeholders<Point>): RawBuilder<number> =>
  sql`(pos <-> (select unit_vector(${lat}, ${lng})))`;
