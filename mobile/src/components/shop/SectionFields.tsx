import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import type { ShopSection, ShopSectionProps } from '@/lib/shop/shopForm';
import { AboutFields } from './AboutFields';
import { AddressFields } from './AddressFields';
import { BasicsFields } from './BasicsFields';
import { ClosuresFields } from './ClosuresFields';
import { HoursFields } from './HoursFields';
import { KindsFields } from './KindsFields';
import { PinFields } from './PinFields';
import { RegionFields } from './RegionFields';
import { TaxFields } from './TaxFields';
import { TermsFields } from './TermsFields';
import { WarrantyField } from './WarrantyField';

function WarrantyFields({ control }: ShopSectionProps) {
  return <WarrantyField control={control} days="warrantyDays" months="warrantyMonths" />;
}

const FIELDS = {
  basics: BasicsFields,
  about: AboutFields,
  kinds: KindsFields,
  hours: HoursFields,
  address: AddressFields,
  pin: PinFields,
  closures: ClosuresFields,
  warranty: WarrantyFields,
  tax: TaxFields,
  terms: TermsFields,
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
