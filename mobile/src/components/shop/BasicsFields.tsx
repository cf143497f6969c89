import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Select } from '@/components/ui/Select';
import type { ShopSectionProps } from '@/lib/shop/shopForm';

const USUAL_TURNAROUNDS = [null, 0, 1, 2, 3, 4, 5, 7, 10, 14, 21, 30];

export function BasicsFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'turnaroundDays' });
  const days = field.value ?? null;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('shopForm.basics.name')}
        icon="storefront-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FieldFrame label={t('shopForm.basics.turnaround')} optional>
        <Select
          icon="time-outline"
          title={t('shopForm.basics.turnaround')}
          value={days}
          onChange={field.onChange}
          options={[...new Set([...USUAL_TURNAROUNDS, days])].map((count) => ({
            value: count,
            label:
              count === null
                ? t('shopForm.basics.turnaroundUnset')
                : t('shop.turnaround', { count }),
          }))}
        />
      </FieldFrame>
      <FormField
        multiline
        control={control}
        name="turnaroundNote"
        label={t('shopForm.basics.note')}
        optional
        placeholder={t('shopForm.basics.noteExample')}
      />
    </>
  );
}
