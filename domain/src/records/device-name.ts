import { foldText } from '../text';
import type { TypedDevice } from './device';

/** "Apple iPhone 14", without doubling a brand that was typed into the model as well. */
export const deviceName = ({ brand, model }: { brand: string; model: string }): string =>
  `${foldText(model)} `.startsWith(`${foldText(brand)} `) ? model : `${brand} ${model}`;

const plain = (text: string) => foldText(text).replace(/[\s-]/g, '');

/** Whether two bookings may be for one device, though it was typed in again for the second. */
export function isSameDevice(a: TypedDevice, b: TypedDevice): boolean {
  if (a.id === b.id) return true;
  if (a.serial && b.serial) return plain(a.serial) === plain(b.serial);
  return a.kind === b.kind && plain(deviceName(a)) === plain(deviceName(b));
}
