import { DEVICE_KINDS, type Shop, type TypedDevice } from '@mendlane/domain';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/Field';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { newId } from '@/platform/ids';
import { KindTiles } from './KindTiles';

export const blankDevice = () => ({ id: newId(), brand: '', model: '', serial: '' });

export function DeviceFields({ form, shop }: { form: UseFormReturn<TypedDevice>; shop?: Shop }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const kind = useController({ control, name: 'kind' });
  const takesAll = !shop || shop.deviceKinds.length === DEVICE_KINDS.length;
  return (
    <>
      <FieldFrame
        label={t('booking.device.kind')}
        hint={takesAll ? undefined : t('booking.device.kindsNotTaken', { shop: shop.name })}
        problem={kind.fieldState.error?.message}
      >
        <KindTiles
          selected={[kind.field.value]}
          available={shop?.deviceKinds}
          onPress={kind.field.onChange}
        />
      </FieldFrame>
      <FormField
        control={control}
        name="brand"
        label={t('booking.device.brand')}
        icon="pricetag-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormField
        control={control}
        name="model"
        label={t('booking.device.model')}
        icon="cube-outline"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('serial')}
      />
      <FormField
        control={control}
        name="serial"
        label={t('booking.device.serial')}
        aside={t('common.optional')}
        hint={t('booking.device.serialHint')}
        icon="barcode-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
