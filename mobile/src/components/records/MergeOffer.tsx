import { deviceName, type Device } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useMergeDevices } from '@/hooks/records/useDevices';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { KIND_ICONS } from '@/theme/icons';

/** `doubles` are the other saved devices that have the device's serial. */
export function MergeOffer({ device, doubles }: { device: Device; doubles: Device[] }) {
  const { t } = useTranslation();
  const merge = useMergeDevices(doubles);
  if (doubles.length === 0) return null;
  const named = { device: deviceName(device) };
  const sayMerged = () => toastSuccess(t('devices.merge.done'));
  return (
    <Notice
      tone="amber"
      icon="copy-outline"
      title={t('devices.merge.title')}
      text={t('devices.merge.text', { count: doubles.length })}
    >
      <ConfirmButton
        button={{ label: t('devices.merge.action'), look: 'secondary' }}
        title={t('devices.merge.question', named)}
        subtitle={t('devices.merge.help')}
        confirmLabel={t('devices.merge.action')}
        request={merge}
        onConfirm={() => merge.mutateAsync(device.id).then(sayMerged, haptics.failure)}
      >
        <Menu>
          {doubles.map((double) => (
            <MenuRow key={double.id} icon={KIND_ICONS[double.kind]} title={deviceName(double)} />
          ))}
        </Menu>
      </ConfirmButton>
    </Notice>
  );
}
