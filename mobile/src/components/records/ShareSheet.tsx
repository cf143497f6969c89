import { deviceName, type Device, type Share } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { SheetSeries } from '@/components/ui/Overlay';
import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRevokeShare } from '@/hooks/records/useShares';
import { useExport } from '@/hooks/useExport';
import { formatInstant } from '@/lib/dates';
import { offerLink } from '@/lib/offerLink';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';

interface Props {
  device: Device;
  share: Share;
  onClose: () => void;
}

/** A link's QR code and the ways to pass it on or revoke it. */
export function ShareSheet({ device, share, onClose }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const revoke = useRevokeShare(device.id);
  const pdf = useExport();
  const named = { device: deviceName(device) };
  const file = {
    path: `/devices/${device.id}/history.pdf?shareId=${share.id}`,
    fileName: t('sharing.link.pdfName', named),
  };

  const finish = toastThen(t('sharing.revoke.done'), onClose);
  const question = (
    <ConfirmSheet
      destructive
      title={t('sharing.revoke.question')}
      subtitle={t('sharing.revoke.help')}
      keepLabel={t('sharing.revoke.keep')}
      confirmLabel={t('sharing.revoke.action')}
      request={revoke}
      onConfirm={() => revoke.mutateAsync(share.id).then(finish, haptics.failure)}
      onClose={() => setAsking(false)}
    />
  );
  const link = (
    <Sheet
      title={t('sharing.link.title')}
      subtitle={t('sharing.until', { date: formatInstant(share.expiresAt, 'date') })}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={pdf.error} />
          <Button
            label={t('sharing.link.send')}
            icon="share-outline"
            onPress={() => offerLink(t('sharing.link.subject', named), share.url)}
          />
        </>
      }
    >
      <QrCode value={share.url} label={t('sharing.link.code')} />
      <Text selectable variant="meta" className="text-center">
        {share.url}
      </Text>
      <ButtonRow>
        <Button look="caution" label={t('sharing.revoke.action')} onPress={() => setAsking(true)} />
        <Button
          look="secondary"
          label={t('sharing.link.pdf')}
          busy={pdf.isPending}
          onPress={() => pdf.mutateAsync(file).catch(haptics.failure)}
        />
      </ButtonRow>
    </Sheet>
  );
  return <SheetSeries>{asking ? question : link}</SheetSeries>;
}
