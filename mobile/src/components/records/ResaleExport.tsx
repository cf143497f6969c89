import { deviceName, type Device } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Text } from '@/components/ui/Text';
import { useExport } from '@/hooks/useExport';
import { haptics } from '@/platform/haptics';

export function ResaleExport({ device }: { device: Device }) {
  const { t } = useTranslation();
  const pdf = useExport();
  const file = {
    path: `/devices/${device.id}/history.pdf`,
    fileName: t('devices.pdfName', { device: deviceName(device) }),
  };
  return (
    <>
      <FailureNotice error={pdf.error} />
      <Text variant="meta" className="text-center">
        {t('devices.pdfHelp')}
      </Text>
      <Button
        label={t('devices.pdf')}
        icon="download-outline"
        busy={pdf.isPending}
        onPress={() => pdf.mutateAsync(file).catch(haptics.failure)}
      />
    </>
  );
}
