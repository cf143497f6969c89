import type { Role, Update } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/lib/dates';
import { describeUpdate, subjectOf } from '@/lib/updates/describeUpdate';

interface Props {
  update: Update;
  side: Role;
  onPress: () => void;
}

export function UpdateCard({ update, side, onPress }: Props) {
  const { t } = useTranslation();
  const { icon, tone, title, details } = describeUpdate(update);
  const { unread, item } = update;
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-start justify-between gap-x-2">
          <Text variant="rowTitle" weight={unread ? 'extrabold' : 'semibold'} className="shrink">
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Text variant="caption" {...(unread && { weight: 'bold', color: 'link' })}>
              {formatInstant(item.at, 'time')}
            </Text>
            {unread && (
              <View
                role="img"
                aria-label={t('updates.unreadMark')}
                className="h-2.5 w-2.5 rounded-full bg-link"
              />
            )}
          </View>
        </View>
        <Text variant="meta" numberOfLines={2}>
          {subjectOf(update, side)}
        </Text>
        {details ? (
          <Text variant="note" color={unread ? 'ink' : 'muted'} numberOfLines={3}>
            {details}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
