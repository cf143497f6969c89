import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { MenuRow } from '@/components/ui/Menu';
import { useAbout } from '@/hooks/useAbout';
import { useExport } from '@/hooks/useExport';
import { useOpensScreen } from '@/hooks/usePane';
import { writeTo } from '@/lib/contact';

// Years of photos take a while on a slow network.
const MY_DATA = { path: '/me/data.zip', fileName: 'mendlane-data.zip', timeout: 15 * 60_000 };

export function DownloadRow({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useExport();
  return (
    <>
      <MenuRow
        icon="download-outline"
        title={t('myData.download')}
        subtitle={isPending ? t('myData.preparing') : subtitle}
        busy={isPending}
        onPress={() => mutate(MY_DATA)}
      />
      {error && (
        <View className="px-3.5 pb-3.5">
          <FailureNotice error={error} />
        </View>
      )}
    </>
  );
}

export function PrivacyRow() {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  return (
    <MenuRow
      icon="eye-off-outline"
      tone="violet"
      title={t('privacy.title')}
      subtitle={t('privacy.help')}
      {...opens('Privacy')}
    />
  );
}

export function DeleteRow() {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  return (
    <MenuRow
      icon="trash-outline"
      tone="rose"
      title={t('deletion.title')}
      subtitle={t('deletion.help')}
      {...opens('DeleteData')}
    />
  );
}

export function SupportRow() {
  const { t } = useTranslation();
  const address = useAbout()?.supportEmail;
  if (!address) return null;
  return (
    <MenuRow
      icon="help-buoy-outline"
      tone="emerald"
      title={t('about.support')}
      subtitle={address}
      onPress={() => writeTo(address, t('about.supportSubject'))}
    />
  );
}
