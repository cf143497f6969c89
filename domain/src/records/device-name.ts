import { foldText } from '../text';
import type { TypedDevice } from './device';
import { isSameSerial } from './serial';

/** "Apple iPhone 14", without doubling a brand that was typed into the model as well. */
export const deviceName = ({ brand, model }: { brand: string; model: string }): string =>
  `${foldText(model)} `.startsWith(`${foldText(brand)} `) ? model : `${brand} ${model}`;

const plain = (text: string) => foldText(text).replace(/[\s-]/g, '');

export const isSameModel = (a: TypedDevice, b: TypedDevice): boolean =>
  a.kind === b.kind && plain(deviceName(a)) === plain(deviceName(b));

/** Whether two bookings may be for one device, though it was typed in again for the second. */
export function isSameDevice(a: TypedDevice, b: TypedDevice): boolean {
  if (a.id === b.id || isSameSerial(a.serial, b.serial)) return true;
  const toldApart = a.serial && b.serial && plain(a.serial) !== plain(b.serial);
  return !toldApart && isSameModel(a, b);
}
