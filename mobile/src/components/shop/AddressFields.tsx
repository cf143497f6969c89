import countryNames from 'countries-list/minimal/countries.en.min.json';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Select } from '@/components/ui/Select';
import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { translatedName } from '@/lib/language';
import type { ShopSectionProps } from '@/lib/shop/shopForm';
import { PlacementFields } from './PlacementFields';

export function AddressFields({
  control,
  placement,
}: ShopSectionProps & { placement: PlacementEditor }) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'country' });
  const alphabet = new Intl.Collator(i18n.language);
  const countries = Object.entries(countryNames)
    .map(([value, name]) => ({ value, label: translatedName('countries', value) ?? name }))
    .sort((a, b) => alphabet.compare(a.label, b.label));

  return (
    <>
      <FieldFrame label={t('shopForm.address.country')} problem={fieldState.error?.message}>
        <Select
          searchable
          icon="globe-outline"
          title={t('shopForm.address.country')}
          options={countries}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
      <FormField
        control={control}
        name="phone"
        label={t('shopForm.address.phone')}
        optional
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField
        control={control}
        name="addressText"
        label={t('shopForm.address.address')}
        placeholder={t('shopForm.address.addressExample')}
        icon="location-outline"
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <PlacementFields placement={placement} />
    </>
  );
}
