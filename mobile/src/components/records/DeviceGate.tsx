import type { Device } from '@mendlane/domain';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyClaim } from '@/components/layout/EmptyClaim';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDevices } from '@/hooks/records/useDevices';

interface Props {
  title: string;
  deviceId: string;
  screen: ComponentType<{ device: Device }>;
}

/** Shows a screen once its saved device is known, or says that the device is gone. */
export function DeviceGate({ title, deviceId, screen: DeviceScreen }: Props) {
  const { t } = useTranslation();
  const devices = useDevices();
  if (!devices.data) return <LoadingScreen title={title} source={devices} />;
  const device = devices.data.find(({ id }) => id === deviceId);
  if (device) return <DeviceScreen device={device} />;
  return (
    <Screen title={title}>
      <EmptyClaim source={devices}>
        <EmptyState
          tone="grey"
          icon="hardware-chip-outline"
          title={t('devices.gone')}
          text={t('devices.goneHelp')}
        />
      </EmptyClaim>
    </Screen>
  );
}
