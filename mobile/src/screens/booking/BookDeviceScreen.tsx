import { zodResolver } from '@hookform/resolvers/zod';
import type { Device, Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BookingGate } from '@/components/booking/BookingGate';
import { BookingStep } from '@/components/booking/BookingStep';
import { LinkNotice } from '@/components/booking/LinkNotice';
import { SavedDevices } from '@/components/booking/SavedDevices';
import { DeviceFields } from '@/components/records/DeviceFields';
import { Notice } from '@/components/ui/Notice';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useDevices } from '@/hooks/records/useDevices';
import { useFormChanges } from '@/hooks/useFormChanges';
import { linkOf } from '@/lib/booking/bookingDraft';
import { blankDevice, deviceFormSchema } from '@/lib/records/deviceForm';

function DeviceStep({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, update, params } = useBookingDraft();
  const saved = useDevices().data ?? [];
  const draftFits = !draft.device?.kind || shop.deviceKinds.includes(draft.device.kind);
  const form = useForm({
    resolver: zodResolver(deviceFormSchema),
    defaultValues: { ...blankDevice(), ...(draftFits && draft.device) },
  });
  useFormChanges(form.subscribe, (device) => update({ device }));
  const deviceId = useWatch({ control: form.control, name: 'id' });
  const chosen = saved.find(({ id }) => id === deviceId);

  function choose(device?: Device) {
    const typedDevice = chosen ? draft.typedDevice : form.getValues();
    const shown = device ?? { ...blankDevice(), ...typedDevice };
    form.reset(shown);
    update({ device: shown, typedDevice });
  }

  const next = form.handleSubmit((device) => {
    update({ device: chosen ?? device });
    navigation.navigate('BookIssue', params);
  });

  return (
    <BookingStep name="device" action={{ onPress: next }}>
      <LinkNotice />
      {linkOf(draft) && !chosen && (
        <Notice tone="amber" icon="information-circle-outline" text={t('booking.device.removed')} />
      )}
      {saved.length > 0 && (
        <SavedDevices
          devices={saved}
          repairable={shop.deviceKinds}
          chosen={chosen}
          onChoose={choose}
        />
      )}
      {!chosen && <DeviceFields form={form} shop={shop} saved={saved} />}
    </BookingStep>
  );
}

export function BookDeviceScreen() {
  return <BookingGate step={DeviceStep} />;
}
