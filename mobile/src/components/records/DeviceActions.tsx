import { deviceName, type Device } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { SheetButton } from '@/components/ui/SheetButton';
import { useRemoveDevice } from '@/hooks/records/useDevices';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { DeviceSheet } from './DeviceSheet';

export function DeviceActions({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useRemoveDevice();
  const leave = toastThen(t('devices.remove.done'), () => navigation.goBack());
  return (
    <ButtonRow>
      <ConfirmButton
        button={{ label: t('devices.remove.action'), leadingIcon: 'trash-outline' }}
        destructive
        title={t('devices.remove.question', { device: deviceName(device) })}
        subtitle={t('devices.remove.help')}
        keepLabel={t('devices.remove.keep')}
        confirmLabel={t('devices.remove.action')}
        request={remove}
        onConfirm={() => remove.mutateAsync(device.id).then(leave, haptics.failure)}
      />
      <SheetButton
        look="secondary"
        leadingIcon="create-outline"
        label={t('common.edit')}
        renderSheet={(close) => <DeviceSheet device={device} onClose={close} />}
      />
    </ButtonRow>
  );
}
