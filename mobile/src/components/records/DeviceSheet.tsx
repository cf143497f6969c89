import { zodResolver } from '@hookform/resolvers/zod';
import { type Device } from '@mendlane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSaveDevice } from '@/hooks/records/useDevices';
import { useHasEdits } from '@/hooks/useHasEdits';
import { blankDevice, deviceFormSchema } from '@/lib/records/deviceForm';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { DeviceFields } from './DeviceFields';

/** Edits the device, or adds one. */
export function DeviceSheet({ device, onClose }: { device?: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSaveDevice();
  const form = useForm({
    resolver: zodResolver(deviceFormSchema),
    defaultValues: device ?? blankDevice(),
  });
  const edited = useHasEdits(form.control);
  const finish = toastThen(t('common.saved'), onClose);
  return (
    <ConfirmSheet
      title={t(device ? 'devices.edit' : 'devices.add')}
      subtitle={device && t('devices.editHelp')}
      confirmLabel={t('common.save')}
      holdsInput={edited}
      request={save}
      onConfirm={form.handleSubmit((typed) =>
        save.mutateAsync(typed).then(finish, haptics.failure),
      )}
      onClose={onClose}
    >
      <DeviceFields form={form} />
    </ConfirmSheet>
  );
}
