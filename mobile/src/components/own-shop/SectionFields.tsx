import type { ShopSection, ShopSectionProps } from '@/lib/shopForm';
import { AddressFields } from './AddressFields';
import { BasicsFields } from './BasicsFields';
import { HoursFields } from './HoursFields';
import { KindsFields } from './KindsFields';

const FIELDS = {
  basics: BasicsFields,
  kinds: KindsFields,
  hours: HoursFields,
  address: AddressFields,
};

export function SectionFields({ section, control }: ShopSectionProps & { section: ShopSection }) {
  const Fields = FIELDS[section];
  return <Fields control={control} />;
}
