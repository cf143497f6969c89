import type { NewShop, shopFieldsSchema } from '@mendlane/domain';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';

export type TypedShop = z.input<typeof shopFieldsSchema>;

export interface ShopSectionProps {
  control: Control<TypedShop, unknown, NewShop>;
}

/** In setup's order. The address and its pin are last, since only the server can fault them. */
export const SETUP_SECTIONS = ['basics', 'kinds', 'hours', 'address', 'pin'] as const;
export type SetupSection = (typeof SETUP_SECTIONS)[number];

export const SHOP_SECTIONS = [
  ...SETUP_SECTIONS,
  'about',
  'closures',
  'warranty',
  'tax',
  'terms',
  'region',
] as const;
export type ShopSection = (typeof SHOP_SECTIONS)[number];

export const SECTION_FIELDS: Record<ShopSection, (keyof TypedShop)[]> = {
  basics: ['name', 'turnaroundDays', 'turnaroundNote'],
  kinds: ['deviceKinds'],
  hours: ['hours'],
  address: ['country', 'addressText', 'phone'],
  about: ['about', 'website', 'logoPath', 'photoPaths'],
  closures: ['closures'],
  warranty: ['warrantyDays', 'warrantyMonths'],
  tax: ['tax', 'taxNumber'],
  terms: ['terms'],
  // The pin, time zone and currency belong to the placement.
  pin: [],
  region: [],
};

export const placesShop = (section: ShopSection): boolean =>
  ['address', 'pin', 'region'].includes(section);

export const valuesOfSection = <Values extends TypedShop>(section: ShopSection, values: Values) =>
  Object.fromEntries(
    SECTION_FIELDS[section].map((name) => [name, values[name]]),
  ) as Partial<Values>;
