import { LIMITS, type Device, type Share } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { Screen } from '@/components/layout/Screen';
import { DeviceGate } from '@/components/records/DeviceGate';
import { HistoryPreview } from '@/components/records/HistoryPreview';
import { ShareSheet } from '@/components/records/ShareSheet';
import { Button } from '@/components/ui/Button';
import { FormLock } from '@/components/ui/FormLock';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCreateShare, useHistoryPreview, useShares } from '@/hooks/records/useShares';
import { useIsOffline } from '@/hooks/useConnection';
import { formatInstant } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/ids';

// The id lasts as long as the choice, so that trying again makes no second link.
const nextLink = (notesOf: string[] = []) => ({ id: newId(), notesOf });

function ShareHistory({ device }: { device: Device }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const preview = useHistoryPreview(device.id);
  const shares = useShares(device.id);
  const create = useCreateShare(device.id);
  const [link, setLink] = useState(nextLink);
  const [opened, setOpened] = useState<Share>();
  const title = t('sharing.title');
  if (!preview.data) return <LoadingScreen title={title} source={preview} />;
  if (!shares.data) return <LoadingScreen title={title} source={shares} />;

  const show = (share: Share) => {
    haptics.success();
    setOpened(share);
    setLink(nextLink(link.notesOf));
  };
  const hasLinks = shares.data.length > 0;
  return (
    <Screen
      title={title}
      error={create.error}
      footer={
        <>
          <NeedsConnection text={t('sharing.needsConnection')} />
          {!offline && (
            <Text variant="meta" className="text-center">
              {t('sharing.makeHelp', { days: LIMITS.shareDays })}
            </Text>
          )}
          <Button
            label={t(hasLinks ? 'sharing.makeAnother' : 'sharing.make')}
            icon="qr-code-outline"
            busy={create.isPending}
            disabled={offline}
            onPress={() => create.mutateAsync(link).then(show, haptics.failure)}
          />
        </>
      }
    >
      {hasLinks && (
        <Menu title={t('sharing.links')}>
          {shares.data.map((share) => (
            <MenuRow
              key={share.id}
              icon="qr-code-outline"
              title={t('sharing.until', { date: formatInstant(share.expiresAt, 'date') })}
              subtitle={t('sharing.made', { date: formatInstant(share.createdAt, 'dateTime') })}
              onPress={() => setOpened(share)}
            >
              <Text variant="meta">{t('sharing.notes', { count: share.notesOf.length })}</Text>
            </MenuRow>
          ))}
        </Menu>
      )}
      <Notice icon="eye-outline" title={t('sharing.preview')} text={t('sharing.previewHelp')} />
      <FormLock locked={create.isPending}>
        <HistoryPreview
          history={preview.data}
          notesOf={link.notesOf}
          onChange={(notesOf) => setLink(nextLink(notesOf))}
        />
      </FormLock>
      {opened && <ShareSheet device={device} share={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

export function ShareHistoryScreen({ route }: ScreenProps<'ShareHistory'>) {
  const { t } = useTranslation();
  return (
    <DeviceGate title={t('sharing.title')} deviceId={route.params.deviceId} screen={ShareHistory} />
  );
}
