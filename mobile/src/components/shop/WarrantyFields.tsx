import { useController } from 'react-hook-form';
import type { ShopSectionProps } from '@/lib/shop/shopForm';
import { WarrantyDaysField } from './WarrantyDaysField';

export function WarrantyFields({ control }: ShopSectionProps) {
  const { field, fieldState } = useController({ control, name: 'warrantyDays' });
  return (
    <WarrantyDaysField
      days={field.value ?? 0}
      problem={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
