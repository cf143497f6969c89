import { zodResolver } from '@hookform/resolvers/zod';
import { SERVICES, type DeviceKind, type Price } from '@mendlane/domain';
import { useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Unit } from '@/components/ui/Unit';
import { usualServices } from '@/lib/booking/faults';
import { parseMinutes } from '@/lib/shop/priceDraft';
import { priceFormSchema, typedPrice } from '@/lib/shop/priceForm';
import { formatMinutes, priceName } from '@/lib/shop/priceWords';
import { useTextRoom } from '@/theme/useTextRoom';

interface Props {
  /** Left out to add one. */
  price?: Price;
  /** On offer, with the likeliest first. */
  kinds: [DeviceKind, ...DeviceKind[]];
  others: Price[];
  currency: string;
  onPut: (price: Price) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PriceSheet({ price, kinds, others, currency, onPut, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const half = useTextRoom(120);
  const [added, setAdded] = useState<Price>();
  const blank = { model: '', fromMinor: '', minutes: '' };
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(priceFormSchema(currency, others)),
    defaultValues: price
      ? typedPrice(price, currency)
      : { ...blank, kind: kinds[0], service: usualServices(kinds[0])[0] },
  });
  const { dirtyFields } = useFormState({ control });
  const time = parseMinutes(useWatch({ control, name: 'minutes' }));
  const kind = useController({ control, name: 'kind' });
  const service = useController({ control, name: 'service' });
  const services = [
    ...(price ? [price.service] : []),
    ...usualServices(kind.field.value),
    ...SERVICES,
  ];

  const done = handleSubmit((typed) => {
    onPut(typed);
    onClose();
  });
  // A shop prices one repair for model after model, so all else stays as it is.
  const addAnother = handleSubmit((typed) => {
    onPut(typed);
    setAdded(typed);
    reset({ ...getValues(), model: '', fromMinor: '' });
  });
  const holdsInput = [dirtyFields.model, dirtyFields.fromMinor, dirtyFields.minutes].some(Boolean);

  return (
    <Sheet
      title={t(price ? 'priceEditor.form.edit' : 'priceEditor.add')}
      holdsInput={holdsInput}
      onClose={onClose}
      actions={
        <ButtonRow>
          {price ? (
            <Button look="caution" label={t('priceEditor.form.remove')} onPress={onRemove} />
          ) : (
            <Button look="secondary" label={t('priceEditor.form.another')} onPress={addAnother} />
          )}
          <Button
            label={t('priceEditor.form.done')}
            icon="checkmark"
            onPress={added && !holdsInput ? onClose : done}
          />
        </ButtonRow>
      }
    >
      <FieldFrame label={t('priceEditor.form.kind')} problem={kind.fieldState.error?.message}>
        <ChipRow>
          {[...new Set(kinds)].map((value) => (
            <Chip
              key={value}
              label={t(`deviceKinds.${value}`)}
              selected={value === kind.field.value}
              onPress={() => kind.field.onChange(value)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FieldFrame label={t('priceEditor.form.service')} problem={service.fieldState.error?.message}>
        <ChipRow>
          {[...new Set(services)].map((value) => (
            <Chip
              key={value}
              label={t(`services.${value}`)}
              selected={value === service.field.value}
              onPress={() => service.field.onChange(value)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FormField
        control={control}
        name="model"
        label={t('priceEditor.form.model')}
        optional
        hint={t('priceEditor.form.modelHint')}
        placeholder={t('prices.anyModel')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
        <View style={half}>
          <FormField
            control={control}
            name="fromMinor"
            label={t('priceEditor.form.amount')}
            trailing={<Unit name={currency} />}
            inputMode="decimal"
            onSubmitEditing={() => void done()}
          />
        </View>
        <View style={half}>
          <FormField
            control={control}
            name="minutes"
            label={t('priceEditor.form.minutes')}
            optional
            hint={time.ok && time.value && time.value >= 60 ? formatMinutes(time.value) : undefined}
            inputMode="numeric"
            onSubmitEditing={() => void done()}
          />
        </View>
      </View>
      {added && (
        <Notice
          role="status"
          tone="emerald"
          icon="checkmark-circle"
          text={t('priceEditor.form.added', { name: priceName(added) })}
        />
      )}
    </Sheet>
  );
}
