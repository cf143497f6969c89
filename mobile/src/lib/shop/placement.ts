import {
  haversineKm,
  shopSchema,
  type GeocodeQuery,
  type Geocoding,
  type Point,
  type Shop,
} from '@mendlane/domain';
import * as z from 'zod';

/** An address can land this far from its door, when it is placed by a large city's centre. */
const PLAUSIBLE_KM = 25;

export type Address = Pick<GeocodeQuery, 'addressText' | 'country'>;

const pointSchema = shopSchema.pick({ lat: true, lng: true });
const addressSchema = shopSchema.pick({ addressText: true, country: true });

/** What an owner has set by hand, each with what it was set for. */
export const correctionsSchema = z
  .object({
    pin: z.object({ value: pointSchema, address: addressSchema }),
    timezone: z.object({
      value: z.string(),
      at: addressSchema.extend(pointSchema.partial().shape),
    }),
    currency: z.object({ value: z.string(), country: z.string() }),
  })
  .partial();
export type Corrections = z.infer<typeof correctionsSchema>;

export const zoneName = (zone: string): string =>
  zone.replaceAll('_', ' ').split('/').slice(1).reverse().join(', ') || zone;

export interface Placement extends Geocoding {
  /** The owner's own, which stands in for `found`. */
  pin: Point | null;
}

export function correctionsOf(shop: Shop): Corrections {
  const { addressText, country, lat, lng } = shop;
  return {
    pin: { value: { lat, lng }, address: { addressText, country } },
    timezone: { value: shop.timezone, at: { addressText, country, lat, lng } },
    currency: { value: shop.currency, country },
  };
}

export const isSameSpot = (a: Point | null, b: Point | null): boolean =>
  a !== null && a.lat === b?.lat && a.lng === b.lng;

const likeliest = ({ found, choices }: Geocoding): Point | null => found ?? choices[0] ?? null;

/**
 * A correction lasts while what it corrected is unchanged: mending a typo in the street keeps the
 * pin, and moving to another postcode drops it.
 */
export async function placeShop(
  lookUp: (query: GeocodeQuery) => Promise<Geocoding>,
  address: Address,
  { pin, timezone, currency }: Corrections,
): Promise<Placement> {
  const pinned = await lookUp({ ...address, ...pin?.value });
  const pinHolds =
    pin?.address.country === address.country &&
    (pin.address.addressText === address.addressText ||
      isSameSpot(likeliest(pinned), likeliest(await lookUp({ ...pin.address, ...pin.value }))));
  const here = pinHolds ? pinned : await lookUp(address);
  const zoneHolds = timezone && (await lookUp(timezone.at)).timezone === here.timezone;
  return {
    ...here,
    pin: pinHolds && !isSameSpot(pin.value, here.found) ? pin.value : null,
    timezone: zoneHolds ? timezone.value : here.timezone,
    currency: currency?.country === address.country ? currency.value : here.currency,
  };
}

/** The nearest place that the address could mean, when the pin is implausibly far from it. */
export function strayedFrom({ pin, found, choices }: Placement): Point | undefined {
  if (!pin) return undefined;
  const [nearest] = (found ? [found] : [...choices]).sort(
    (a, b) => haversineKm(a, pin) - haversineKm(b, pin),
  );
  return nearest && haversineKm(nearest, pin) > PLAUSIBLE_KM ? nearest : undefined;
}
