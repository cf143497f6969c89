import { readPercent, TAX_SCOPES } from '@mendlane/domain';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { NumberField } from '@/components/ui/NumberField';
import type { ShopSectionProps } from '@/lib/shop/shopForm';
import { region } from '@/platform/region';

const KINDS = [
  { kind: 'none', included: undefined, icon: 'remove-circle-outline', tone: 'grey' },
  { kind: 'added', included: false, icon: 'add-circle-outline', tone: 'blue' },
  { kind: 'included', included: true, icon: 'pie-chart-outline', tone: 'violet' },
] as const;

const writePercent = (percent: number) => String(percent).replace('.', region.decimalMark);

export function TaxFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'tax' });
  const problems = useFormState({ control, name: 'tax' }).errors.tax;
  // Kept while "No tax" is chosen, so that choosing it by mistake loses nothing.
  const [last, setLast] = useState({ label: '', percent: NaN });
  // A draft cannot hold a rate that was unreadable, and so leaves it out.
  const tax = value && { ...last, ...value };

  const choose = (included?: boolean) => {
    if (tax) setLast(tax);
    onChange(included === undefined ? null : { ...last, ...tax, included });
  };

  return (
    <>
      <View role="radiogroup" aria-label={t('taxForm.kind')} className="gap-2.5">
        {KINDS.map(({ kind, included, ...look }) => (
          <ChoiceCard
            key={kind}
            {...look}
            title={t(`taxForm.${kind}.title`)}
            text={t(`taxForm.${kind}.text`)}
            selected={included === tax?.included}
            onPress={() => choose(included)}
          />
        ))}
      </View>
      {tax && (
        <>
          <Field
            label={t('taxForm.label')}
            hint={t('taxForm.labelHint')}
            icon="pricetag-outline"
            problem={problems?.label?.message}
            value={tax.label}
            onChangeText={(label) => onChange({ ...tax, label })}
          />
          <NumberField
            label={t('taxForm.percent')}
            icon="calculator-outline"
            inputMode="decimal"
            problem={problems?.percent?.message}
            value={tax.percent}
            read={readPercent}
            write={writePercent}
            onChange={(percent) => onChange({ ...tax, percent })}
          />
          <FieldFrame label={t('taxForm.appliesTo')}>
            <ChipWrap className="-my-1">
              {TAX_SCOPES.map((appliesTo) => (
                <Chip
                  key={appliesTo}
                  label={t(`taxForm.scopes.${appliesTo}`)}
                  selected={appliesTo === (tax.appliesTo ?? 'all')}
                  onPress={() => onChange({ ...tax, appliesTo })}
                />
              ))}
            </ChipWrap>
          </FieldFrame>
        </>
      )}
      <FormField
        control={control}
        name="taxNumber"
        label={t('taxForm.number')}
        hint={t('taxForm.numberHint')}
        icon="receipt-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
    </>
  );
}
