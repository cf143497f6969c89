import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import type { ShopSection, ShopSectionProps } from '@/lib/shop/shopForm';
import { AddressFields } from './AddressFields';
import { BasicsFields } from './BasicsFields';
import { ClosuresFields } from './ClosuresFields';
import { HoursFields } from './HoursFields';
import { KindsFields } from './KindsFields';
import { PinFields } from './PinFields';
import { RegionFields } from './RegionFields';
import { WarrantyDaysField } from './WarrantyDaysField';

function WarrantyFields({ control }: ShopSectionProps) {
  return <WarrantyDaysField control={control} name="warrantyDays" />;
}

const FIELDS = {
  basics: BasicsFields,
  kinds: KindsFields,
  hours: HoursFields,
  address: AddressFields,
  pin: PinFields,
  closures: ClosuresFields,
  warranty: WarrantyFields,
  region: RegionFields,
};

interface Props extends ShopSectionProps {
  section: ShopSection;
  placement: PlacementEditor;
}

export function SectionFields({ section, ...form }: Props) {
  const Fields = FIELDS[section];
  return <Fields {...form} />;
}
