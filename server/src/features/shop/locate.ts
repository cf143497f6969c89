import type { NewShop, PinPrecision, Point, Shop } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { refuseField } from '../../http/refusal';
import { geocode } from '../discovery/places/geocode';
import { surroundingsOf } from '../discovery/places/surroundings';
import { cityAround } from './city';

type Whereabouts = Pick<NewShop, 'addressText' | 'country' | 'lat' | 'lng'>;
type ShopPin = Pick<Shop, 'lat' | 'lng' | 'pinPrecision'>;

/** GeoNames gives a postcode no more. */
const POSTCODE_DECIMALS = 4;

async function precisionAt(db: Db, { lat, lng }: Point, country: string): Promise<PinPrecision> {
  const town = await db
    .selectFrom('towns')
    .select('id')
    .where((eb) => eb.and({ country, lat, lng }))
    .executeTakeFirst();
  if (town) return 'town';
  // Spares most doors a scan, as postcodes have no index by position.
  if (Number(lat.toFixed(POSTCODE_DECIMALS)) !== lat) return 'door';
  const postcode = await db
    .selectFrom('postcodes')
    .select('rough')
    .where((eb) => eb.and({ country, lat, lng }))
    .executeTakeFirst();
  if (!postcode) return 'door';
  return postcode.rough ? 'town' : 'postcode';
}

async function pinOf(db: Db, { addressText, country, lat, lng }: Whereabouts): Promise<ShopPin> {
  const found = await geocode(db, addressText, country);
  if (lat === undefined || lng === undefined) {
    if ('position' in found) return { ...found.position, pinPrecision: found.precision };
    if (found.choices.length === 0) throw refuseField('address_not_found', 'addressText');
    throw refuseField('address_ambiguous', 'addressText', { places: found.choices });
  }

  // Callers settle an address by sending back a centre that they were offered, which is no door.
  const offered = 'position' in found ? [{ ...found, ...found.position }] : found.choices;
  const centre = offered.find((place) => place.lat === lat && place.lng === lng);
  if (centre) return { lat, lng, pinPrecision: centre.precision };
  return { lat, lng, pinPrecision: await precisionAt(db, { lat, lng }, country) };
}

/** A shop's pin, as given or else from its address, with the town and time zone there. */
export async function locateShop(db: Db, shop: Whereabouts) {
  const pin = await pinOf(db, shop);
  const { timezone, townId } = await surroundingsOf(db, pin, shop.country);
  return { ...pin, timezone, townId: await cityAround(db, pin, townId) };
}
