import type { Session } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { sessionName } from '@/lib/account/sessionName';
import { ageInSentence, dayInSentence } from '@/lib/relativeTime';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';

const ICONS = withNeutral<Session['kind'], IconName>('cube-outline', {
  app: 'phone-portrait-outline',
  browser: 'globe-outline',
});

interface Props {
  session: Session;
  now: Date;
  onSignOut: () => void;
}

export function SessionCard({ session, now, onSignOut }: Props) {
  const { t } = useTranslation();
  const { kind, current, signedInAt, lastUsedAt } = session;
  const name = sessionName(session);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {session.borrowed ? (
          <IconTile icon="desktop-outline" tone="amber" />
        ) : (
          <IconTile icon={ICONS[kind]} tone={current ? 'emerald' : 'blue'} />
        )}
        <View className="flex-1">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="meta">
            {session.borrowed ? t('borrowed.label') : t(`sessions.kind.${kind}`)}
          </Text>
        </View>
        {!current && (
          <IconButton
            icon="log-out-outline"
            label={t('sessions.one.action', { name })}
            onPress={onSignOut}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-hairline pt-3">
        <IconLine
          icon="key-outline"
          text={t('sessions.signedIn', dayInSentence(new Date(signedInAt), now))}
        />
        {current ? (
          <Pill tone="emerald" label={t('sessions.inUse')} />
        ) : (
          <IconLine
            icon="time-outline"
            text={t('sessions.lastUsed', ageInSentence(lastUsedAt, now))}
          />
        )}
      </View>
    </Card>
  );
}
