import {
  DEVICE_KINDS,
  deviceName,
  isSameSerial,
  type Device,
  type Shop,
  type TypedDevice,
} from '@mendlane/domain';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { suggestBrands } from '@/lib/booking/brands';
import { KindTiles } from './KindTiles';

interface Props {
  form: UseFormReturn<TypedDevice>;
  shop?: Shop;
  asksSerial?: boolean;
  /** The owner's devices, one of which may have the serial that is typed. */
  saved?: Device[];
}

export function DeviceFields({ form, shop, saved, asksSerial = true }: Props) {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const kind = useController({ control, name: 'kind' });
  const brands = suggestBrands(kind.field.value, useWatch({ control, name: 'brand' }));
  const chooseBrand = (brand: string) => {
    setValue('brand', brand, { shouldDirty: true, shouldValidate: true });
    setFocus('model');
  };
  const [id, serial] = useWatch({ control, name: ['id', 'serial'] });
  const known = saved?.find((other) => other.id !== id && isSameSerial(other.serial, serial));
  const takesAll = !shop || DEVICE_KINDS.every((each) => shop.deviceKinds.includes(each));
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
      <View className="gap-1">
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
        {brands.length > 0 && (
          <ChipRow>
            {brands.map((brand) => (
              <Chip key={brand} label={brand} onPress={() => chooseBrand(brand)} />
            ))}
          </ChipRow>
        )}
      </View>
      <FormField
        control={control}
        name="model"
        label={t('booking.device.model')}
        icon="cube-outline"
        autoCorrect={false}
        enterKeyHint={asksSerial ? 'next' : 'done'}
        onSubmitEditing={asksSerial ? () => setFocus('serial') : undefined}
      />
      {asksSerial && (
        <FormField
          control={control}
          name="serial"
          label={t('booking.device.serial')}
          optional
          hint={
            known
              ? t('devices.knownSerial', { device: deviceName(known) })
              : t('booking.device.serialHint')
          }
          icon="barcode-outline"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
