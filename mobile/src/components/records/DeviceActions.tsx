import { deviceName, type Device } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRemoveDevice } from '@/hooks/records/useDevices';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { DeviceSheet } from './DeviceSheet';

export function DeviceActions({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useRemoveDevice();
  const [sheet, setSheet] = useState<'edit' | 'remove'>();
  const close = () => setSheet(undefined);
  const leave = () => {
    toastSuccess(t('devices.remove.done'));
    navigation.goBack();
  };
  return (
    <>
      <ButtonRow>
        <Button
          look="caution"
          leadingIcon="trash-outline"
          label={t('devices.remove.action')}
          onPress={() => setSheet('remove')}
        />
        <Button
          look="secondary"
          leadingIcon="create-outline"
          label={t('common.edit')}
          onPress={() => setSheet('edit')}
        />
      </ButtonRow>
      {sheet === 'edit' && <DeviceSheet device={device} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          destructive
          title={t('devices.remove.question', { device: deviceName(device) })}
          subtitle={t('devices.remove.help')}
          keepLabel={t('devices.remove.keep')}
          confirmLabel={t('devices.remove.action')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutateAsync(device.id).then(leave, haptics.failure)}
          onClose={close}
        />
      )}
    </>
  );
}
