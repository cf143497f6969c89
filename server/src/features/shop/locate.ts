import type { NewShop, Point } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { refuseField } from '../../http/refusal';
import { geocode } from '../discovery/places/geocode';
import { surroundingsOf } from '../discovery/places/surroundings';
import { cityAround } from './city';

type Whereabouts = Pick<NewShop, 'addressText' | 'country' | 'lat' | 'lng'>;

async function positionOf(db: Db, { addressText, country, lat, lng }: Whereabouts): Promise<Point> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const found = await geocode(db, addressText, country);
  if ('position' in found) return found.position;
  if (found.choices.length === 0) throw refuseField('address_not_found', 'addressText');
  throw refuseField('address_ambiguous', 'addressText', { places: found.choices });
}

/** A shop's position, as given or else from its address, with the town and time zone there. */
export async function locateShop(db: Db, shop: Whereabouts) {
  const position = await positionOf(db, shop);
  const { timezone, townId } = await surroundingsOf(db, position, shop.country);
  return { ...position, timezone, townId: await cityAround(db, position, townId) };
}
