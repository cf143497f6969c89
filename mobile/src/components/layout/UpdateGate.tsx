import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { UnsentNotices } from '@/components/account/UnsentNotices';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAbout, useMustUpdate } from '@/hooks/useAbout';
import { toastFailure } from '@/lib/toast';
import { getUpdate, updateSource } from '@/platform/appUpdate';
import { appVersion } from '@/platform/appVersion';
import { BlockingScreen } from './BlockingScreen';

function UpdateScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const appStoreId = useAbout()?.appStoreId;
  return (
    <BlockingScreen
      icon="arrow-up-circle-outline"
      title={t('appUpdate.title')}
      text={t('appUpdate.text')}
    >
      {user && <UnsentNotices fate="kept" />}
      <Button
        label={t(`appUpdate.from.${updateSource}`)}
        icon={updateSource === 'reload' ? 'refresh' : 'open-outline'}
        onPress={() => getUpdate(appStoreId).catch(() => toastFailure(t('appUpdate.noStore')))}
      />
      <Text variant="meta" className="text-center">
        {t('about.version', { version: appVersion })}
      </Text>
    </BlockingScreen>
  );
}

export function UpdateGate({ children }: PropsWithChildren) {
  return useMustUpdate() ? <UpdateScreen /> : children;
}
