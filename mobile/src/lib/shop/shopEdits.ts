import { photoIdOf, type Shop, type Weekday } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { t } from 'i18next';
import { formatDate } from '@/lib/dates';
import { formatClosure, formatSpans } from '@/lib/discovery/shopFacts';
import type { EditRules } from '@/lib/edits';
import type { Parts } from '@/lib/objects';
import { describeWarranty } from '@/lib/records/warrantyLength';
import { describeTax } from '@/lib/repairs/bill';
import { zoneName } from '@/lib/shopTime';

const PLACE = ['addressText', 'country', 'lat', 'lng'];
const WARRANTY = ['warrantyDays', 'warrantyMonths'];

function split({ addressText, country, lat, lng, hours, closures, deviceKinds, ...shop }: Shop) {
  const { warrantyDays, warrantyMonths, photoPaths = [], ...rest } = shop;
  const parts: Parts = { ...rest, place: { addressText, country, lat, lng } };
  parts.warranty = { warrantyDays, warrantyMonths };
  for (const [day, spans] of Object.entries(hours)) parts[`hours.${day}`] = spans;
  for (const kind of deviceKinds) parts[`deviceKinds.${kind}`] = kind;
  for (const path of photoPaths) parts[`photoPaths.${photoIdOf(path)}`] = path;
  for (const { from } of closures) {
    parts[`closures.${from}`] = closures.filter((closure) => closure.from === from);
  }
  return parts;
}

function join({ place, warranty, ...parts }: Parts): Shop {
  const lists: Record<string, Parts> = { hours: {}, closures: {}, deviceKinds: {}, photoPaths: {} };
  const fields = { ...(place as Parts), ...(warranty as Parts) };
  for (const part of Object.keys(parts).sort()) {
    const [field = '', key = ''] = part.split('.');
    const list = lists[field];
    if (!list) fields[field] = parts[part];
    else if (parts[part] !== undefined) list[key] = parts[part];
  }
  const { hours, closures = {}, deviceKinds = {} } = lists;
  return {
    ...fields,
    hours,
    closures: Object.values(closures).flat(),
    deviceKinds: Object.values(deviceKinds),
    // Unsorted, so that photos stay in the order that they were added.
    photoPaths: Object.entries(parts).flatMap(([part, path]) =>
      part.startsWith('photoPaths.') && path ? [path] : [],
    ),
  } as Shop;
}

function describe(part: string, shop: Shop) {
  const [field, key = ''] = part.split('.');
  const row = (label: string, value: string | null) => ({ label, value });
  switch (field) {
    case 'hours':
      return row(t(`time.weekdays.${key as Weekday}`), formatSpans(shop.hours[key as Weekday]));
    case 'closures': {
      const lines = shop.closures
        .filter(({ from }) => from === key)
        .flatMap((closure) => [formatClosure(closure, key), closure.reason]);
      const label = t('editConflict.closure', { day: formatDate(key, 'date') });
      return row(label, lines.filter(Boolean).join('\n') || t('editConflict.removed'));
    }
    case 'place': {
      const pin = t('editConflict.pin', { lat: shop.lat.toFixed(5), lng: shop.lng.toFixed(5) });
      return row(t('shopForm.address.address'), `${shop.addressText}\n${pin}`);
    }
    case 'phone':
      return row(t('shopForm.address.phone'), shop.phone && formatPhone(shop.phone));
    case 'timezone':
      return row(t('shopForm.address.timezone'), zoneName(shop.timezone));
    case 'currency':
      return row(t('shopForm.address.currency'), shop.currency);
    case 'warranty':
      return row(t('shopForm.warranty.title'), describeWarranty(shop));
    case 'tax':
      return row(
        t('shopForm.tax.title'),
        shop.tax ? describeTax(shop.tax) : t('taxForm.none.title'),
      );
    case 'taxNumber':
      return row(t('taxForm.number'), shop.taxNumber ?? null);
    case 'turnaroundDays': {
      const count = shop.turnaroundDays;
      const days = count === null ? null : t('shop.turnaround', { count });
      return row(t('shopForm.basics.turnaround'), days);
    }
    case 'about':
      return row(t('shopForm.about.text'), shop.about ?? null);
    case 'website':
      return row(t('shop.website'), shop.website ?? null);
    case 'logoPath':
      return row(
        t('logo.title'),
        t(shop.logoPath ? 'shopForm.about.newLogo' : 'editConflict.removed'),
      );
    case 'turnaroundNote':
      return row(t('shopForm.basics.note'), shop.turnaroundNote);
    default:
      return row(t('shopForm.basics.name'), shop.name);
  }
}

/** Each weekday, closure, photo and kind of device is a part of its own. The address and its pin are one. */
export const SHOP_EDITS: EditRules<Shop> = {
  parts: { split, join },
  sentWith(field) {
    // The server would work out anew whichever of these did not come with a new place.
    if (PLACE.includes(field)) return [...PLACE, 'timezone', 'currency'];
    return WARRANTY.includes(field) ? WARRANTY : [];
  },
  describe,
};
