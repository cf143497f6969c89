import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '@context/SessionContext';
import { DeleteRow, DownloadRow, SupportRow } from '@/components/account/AccountRows';
import { DeletionTerms } from '@/components/account/DeletionTerms';
import { Screen } from '@/components/layout/Screen';
import { Explanation } from '@/components/ui/Explanation';
import { Hero } from '@/components/ui/Hero';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';

const GROUPS = [
  {
    name: 'collected',
    tone: 'blue',
    points: [
      ['account', 'person-outline'],
      ['repairs', 'construct-outline'],
      ['business', 'briefcase-outline'],
      ['location', 'location-outline'],
    ],
  },
  {
    name: 'seenBy',
    tone: 'violet',
    points: [
      ['shops', 'storefront-outline'],
      ['reviews', 'star-outline'],
      ['buyers', 'qr-code-outline'],
      ['maps', 'map-outline'],
      ['scanner', 'scan-outline'],
      ['crashes', 'bug-outline'],
      ['mail', 'mail-outline'],
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen title={t('privacy.title')}>
      <Hero>
        <View className="gap-1">
          <Text variant="heading" color="white" headingLevel={2}>
            {t('privacy.heading')}
          </Text>
          <Text color="frost">{t('privacy.summary')}</Text>
        </View>
      </Hero>
      {GROUPS.map(({ name, tone, points }) => (
        <Menu key={name} title={t(`privacy.${name}`)}>
          {points.map(([point, icon]) => (
            <Explanation
              key={point}
              icon={icon}
              tone={tone}
              title={t(`privacy.${point}.title`)}
              text={t(`privacy.${point}.text`)}
            />
          ))}
        </Menu>
      ))}
      <DeletionTerms title={t('privacy.deleting')} />
      <Menu title={t('privacy.choices')}>
        {user && <DownloadRow subtitle={t('myData.downloadHelp')} />}
        <DeleteRow />
        <SupportRow />
      </Menu>
    </Screen>
  );
}
