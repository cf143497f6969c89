import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { useOpensScreen } from '@/hooks/usePane';
import { appVersion } from '@/platform/appVersion';
import { DeleteRow, DownloadRow, PrivacyRow, SupportRow } from './AccountRows';

export function DataAndAbout() {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  return (
    <>
      <Menu title={t('myData.title')}>
        <DownloadRow subtitle={t('myData.downloadHelp')} />
        <PrivacyRow />
        <DeleteRow />
      </Menu>
      <Menu title={t('about.title')}>
        <SupportRow />
        <MenuRow
          icon="information-circle-outline"
          tone="grey"
          title={t('credits.title')}
          subtitle={t('about.version', { version: appVersion })}
          {...opens('Credits')}
        />
      </Menu>
    </>
  );
}
