import {
  haversineKm,
  problem,
  shopSchema,
  type GeocodeQuery,
  type Geocoding,
  type Point,
  type Shop,
} from '@mendlane/domain';
import * as z from 'zod';
import { precisionOf, type ShopPin } from '@/lib/discovery/pinArea';

/** An address can land this far from its door, when it is placed by a large city's centre. */
const PLAUSIBLE_KM = 25;

export type Address = Pick<GeocodeQuery, 'addressText' | 'country'>;
type LookUp = (query: GeocodeQuery) => Promise<Geocoding>;
type Centre = NonNullable<Geocoding['found']>;

const pointSchema = shopSchema.pick({ lat: true, lng: true });
const pinSchema = pointSchema.extend({ pinPrecision: shopSchema.shape.pinPrecision.optional() });
const addressSchema = shopSchema.pick({ addressText: true, country: true });

/** What an owner has set by hand, each with what it was set for. */
export const correctionsSchema = z
  .object({
    /** Null gives up the pin that is saved. */
    pin: z.object({ value: pinSchema, address: addressSchema }).nullable(),
    timezone: z.object({
      value: z.string(),
      at: addressSchema.extend(pointSchema.partial().shape),
    }),
    currency: z.object({ value: z.string(), country: z.string() }),
  })
  .partial();
export type Corrections = z.infer<typeof correctionsSchema>;

export interface Placement extends Geocoding {
  /** The owner's own, or the one that is saved. It stands in for `found`. */
  pin: ShopPin | null;
  /** A door that was pinned for another address. Only the owner knows whether it still holds. */
  formerDoor: Corrections['pin'];
}

export function correctionsOf(shop: Shop): Corrections {
  const { addressText, country, lat, lng } = shop;
  return {
    pin: {
      value: { lat, lng, pinPrecision: shop.pinPrecision },
      address: { addressText, country },
    },
    timezone: { value: shop.timezone, at: { addressText, country, lat, lng } },
    currency: { value: shop.currency, country },
  };
}

export const isSameSpot = (a: Point | null, b: Point | null): boolean =>
  a !== null && a.lat === b?.lat && a.lng === b.lng;

export const centreOf = ({ lat, lng, precision }: Centre): ShopPin => ({
  lat,
  lng,
  pinPrecision: precisionOf({ lat, lng, pinPrecision: precision }),
});

/** Where the shop would be saved. */
export const spotOf = ({ pin, found }: Placement): ShopPin | null =>
  pin ?? (found && centreOf(found));

/** What the owner must settle, when the address gives the shop no spot. */
export function problemOf(placement: Placement): string | undefined {
  if (spotOf(placement) || placement.formerDoor) return undefined;
  return problem(placement.choices.length > 0 ? 'address_ambiguous' : 'address_not_found');
}

/** A pin holds for its own address. A town that was chosen holds while the address can mean it. */
async function checkPin(lookUp: LookUp, address: Address, pin: Corrections['pin']) {
  if (!pin) return { pin: null, formerDoor: undefined };
  const chosenFor = async (typed: Address) =>
    (await lookUp(typed)).choices.find((choice) => isSameSpot(choice, pin.value));

  // A draft of 0.1.0 does not say whether its pin is a door.
  const pinPrecision = pin.value.pinPrecision ?? ((await chosenFor(pin.address)) ? 'town' : 'door');
  const isOwnAddress =
    pin.address.addressText === address.addressText && pin.address.country === address.country;
  if (!isOwnAddress && pinPrecision === 'door') return { pin: null, formerDoor: pin };
  const holds = isOwnAddress || (await chosenFor(address));
  return { pin: holds ? { ...pin.value, pinPrecision } : null, formerDoor: undefined };
}

/** A correction lasts while what it corrected is unchanged. */
export async function placeShop(
  lookUp: LookUp,
  address: Address,
  { timezone, currency, ...corrections }: Corrections,
): Promise<Placement> {
  const { pin, formerDoor } = await checkPin(lookUp, address, corrections.pin);
  const here = await lookUp({ ...address, lat: pin?.lat, lng: pin?.lng });
  const zoneHolds = timezone && (await lookUp(timezone.at)).timezone === here.timezone;
  return {
    ...here,
    pin,
    formerDoor,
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
