import { foldText, type DeviceKind } from '@mendlane/domain';
import { withNeutral } from '@/lib/tolerant';

const BRANDS = withNeutral<DeviceKind, string[]>([], {
  smartphone: ['Apple', 'Samsung', 'Google', 'Motorola', 'Xiaomi', 'OnePlus', 'Oppo', 'Huawei'],
  tablet: ['Apple', 'Samsung', 'Lenovo', 'Amazon', 'Microsoft', 'Xiaomi', 'Huawei'],
  laptop: ['Lenovo', 'HP', 'Dell', 'Asus', 'Acer', 'Microsoft', 'MSI', 'Samsung'],
  desktop: ['Dell', 'HP', 'Lenovo', 'Apple', 'Asus', 'Acer', 'MSI'],
  smartwatch: ['Apple', 'Samsung', 'Garmin', 'Google', 'Fitbit', 'Huawei', 'Amazfit'],
  console: ['Sony', 'Nintendo', 'Microsoft', 'Valve', 'Asus'],
  macbook: ['Apple'],
  other: ['Sony', 'Bose', 'JBL', 'Canon', 'Nikon', 'DJI', 'GoPro'],
});

/** The usual makers of a kind, narrowed by what has been typed. */
export const suggestBrands = (kind: DeviceKind | undefined, typed: string): string[] =>
  kind
    ? BRANDS[kind].filter((brand) => brand !== typed && foldText(brand).startsWith(foldText(typed)))
    : [];
