import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';

const MARKS = {
  pending: ['time-outline', 'muted'],
  sent: ['checkmark', 'muted'],
  read: ['checkmark-done', 'link'],
} satisfies Record<string, [IconName, ColorName]>;

export function MessageCaption({ text, mark }: { text?: string; mark?: keyof typeof MARKS }) {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center gap-2 px-1 pb-2">
      {text ? (
        <Text variant="caption" className="shrink">
          {text}
        </Text>
      ) : null}
      {mark && (
        <View className="flex-row items-center gap-1">
          <Icon name={MARKS[mark][0]} size={14} color={MARKS[mark][1]} growth="full" />
          <Text variant="caption" weight="semibold" color={MARKS[mark][1]}>
            {t(`thread.marks.${mark}`)}
          </Text>
        </View>
      )}
    </View>
  );
}
