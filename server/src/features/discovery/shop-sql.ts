import type { Point, Shop } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import { bare, jsonObject, quoted } from '../../db/json';
import type { Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from '../shop/listing/columns';

const columns = Object.fromEntries(SHOP_COLUMNS.map((column) => [column, `shops.${column}`]));

export const shopJson = jsonObject<Shop>({
  ...(columns as Record<keyof Shop, string>),
  id: quoted('shops.id'),
  pinPrecision: quoted('shops.pinPrecision'),
  hours: bare('shops.hours'),
  closures: bare('shops.closures'),
  turnaroundDays: bare('shops.turnaroundDays'),
  collectedCount: bare('shops.collectedCount'),
  warrantyDays: bare('shops.warrantyDays'),
  rating: bare('shops.rating'),
  approved: bare('shops.approved'),
  suspended: bare('shops.suspended'),
});

/** The straight line to a shop through a globe of radius 1. */
export const chordFrom = ({ lat, lng }: Placeholders<Point>): RawBuilder<number> =>
  sql`(pos <-> (select unit_vector(${lat}, ${lng})))`;
