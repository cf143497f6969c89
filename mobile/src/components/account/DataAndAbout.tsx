import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { appVersion } from '@/platform/appVersion';
import { DeleteRow, DownloadRow, PrivacyRow, SupportRow } from './AccountRows';

export function DataAndAbout() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('myData.title')}>
        <Menu>
          <DownloadRow subtitle={t('myData.downloadHelp')} />
          <PrivacyRow />
          <DeleteRow />
        </Menu>
      </Section>
      <Section title={t('about.title')}>
        <Menu>
          <SupportRow />
          <MenuRow
            icon="information-circle-outline"
            tone="grey"
            title={t('credits.title')}
            subtitle={t('about.version', { version: appVersion })}
            onPress={() => navigation.navigate('Credits')}
          />
        </Menu>
      </Section>
    </>
  );
}
