import type { Shop } from '@mendlane/domain';
import { areaOf } from './postcode-formats';
import { statedPostcode } from './reader/postcode-mentions';
import { splitText } from './reader/text';

/** The postcode in a shop's address, with a space or hyphen only where its area ends. */
export function postcodeOf({ addressText, country }: Pick<Shop, 'addressText' | 'country'>) {
  const key = statedPostcode(splitText(addressText), country)?.key;
  if (!key) return null;
  const area = areaOf(key, country);
  const halves = area ? [area, key.slice(area.length)] : [key];
  return halves.join(/[a-z]/.test(key) ? ' ' : '-').toUpperCase();
}
