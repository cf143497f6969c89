import { foldText, withoutGaps } from '../text';

const ONE_CHARACTER_REPEATED = /^(.)\1*$/;
const ENDING_LENGTH = 4;

const compact = (serial: string) => withoutGaps(foldText(serial));

/**
 * What serials are compared by: no case, spaces or dashes. Null for what people type when they have
 * none, like "n/a", "not sure" or "0000", which must not make two devices one.
 */
export function serialKey(serial: string | null | undefined): string | null {
  if (!serial) return null;
  const key = compact(serial);
  const isPhrase = serial.includes(' ') && serial !== serial.toUpperCase();
  const isCode = /\d/.test(key) ? key.length >= 4 : key.length >= 8 && !isPhrase;
  return isCode && !ONE_CHARACTER_REPEATED.test(key) ? key : null;
}

export function isSameSerial(a: string | null | undefined, b: string | null | undefined): boolean {
  if (!a || !b) return false;
  return (serialKey(a) ?? serialKey(b)) !== null && compact(a) === compact(b);
}

/** True only when both are known. */
export const serialsDiffer = (a: string | null | undefined, b: string | null | undefined) =>
  serialKey(a) !== null && serialKey(b) !== null && !isSameSerial(a, b);

/** Enough for a buyer to know the device in their hand. */
export const serialEnding = (serial: string | null): string | null =>
  serialKey(serial)?.slice(-ENDING_LENGTH).toUpperCase() ?? null;

interface CheckedIn {
  device: { serial: string | null };
  intake: { serial: string | null; bookedSerial?: string } | null;
}

/** What the customer gave. Once staff have read a serial, the repair's device has theirs. */
export const bookedSerialOf = ({ device, intake }: CheckedIn): string | null =>
  intake?.serial ? (intake.bookedSerial ?? null) : device.serial;
