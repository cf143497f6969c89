import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { openWebsite } from '@/lib/contact';
import { appVersion } from '@/platform/appVersion';

const GROUPS = [
  {
    name: 'places',
    tone: 'emerald',
    sources: [
      ['geoNames', 'location-outline', 'https://www.geonames.org'],
      ['openStreetMap', 'map-outline', 'https://www.openstreetmap.org/copyright'],
      ['naturalEarth', 'earth-outline', 'https://www.naturalearthdata.com'],
      ['aggData', 'mail-outline', 'https://www.aggdata.com'],
      ['proctor', 'mail-outline', 'https://github.com/matthewproctor/australianpostcodes'],
      ['esosedi', 'earth-outline', 'https://github.com/esosedi/3166'],
      ['japanPost', 'mail-outline', 'https://www.post.japanpost.jp'],
    ],
  },
  {
    name: 'look',
    tone: 'violet',
    sources: [
      ['jakarta', 'text-outline', 'https://github.com/tokotype/PlusJakartaSans'],
      ['noto', 'language-outline', 'https://notofonts.github.io'],
      ['ionicons', 'shapes-outline', 'https://ionic.io/ionicons'],
    ],
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('credits.title')}>
      <Card flush className="items-center gap-2 p-5">
        <Wordmark />
        <Text variant="meta">{t('about.version', { version: appVersion })}</Text>
      </Card>
      {GROUPS.map(({ name, tone, sources }) => (
        <Menu key={name} title={t(`credits.${name}`)}>
          {sources.map(([source, icon, url]) => (
            <MenuRow
              key={source}
              icon={icon}
              tone={tone}
              title={t(`credits.${source}.name`)}
              subtitle={t(`credits.${source}.use`)}
              onPress={() => openWebsite(url)}
            />
          ))}
        </Menu>
      ))}
    </Screen>
  );
}
