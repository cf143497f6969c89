import { NOTIFY_LEVELS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSide } from '@/hooks/updates/useUpdates';

type Level = (typeof NOTIFY_LEVELS)[number];

export function NotifyLevelChoice({
  value,
  onChange,
}: {
  value: Level;
  onChange: (level: Level) => void;
}) {
  const { t } = useTranslation();
  const side = useSide();
  return (
    <View role="radiogroup" aria-label={t('notifyLevel.label')} className="gap-2 p-3.5">
      {NOTIFY_LEVELS.map((level) => (
        <Choice
          key={level}
          selected={level === value}
          onPress={() => onChange(level)}
          className="min-h-[44px] flex-row items-center gap-2.5 px-3 py-2"
        >
          <Icon
            name={level === value ? 'radio-button-on' : 'radio-button-off'}
            size={20}
            color={level === value ? 'link' : 'muted'}
          />
          <View className="flex-1">
            <Text variant="label">{t(`notifyLevel.${level}`)}</Text>
            {level === 'needed' && (
              <Text variant="meta">{t(`notifyLevel.neededHelp.${side}`)}</Text>
            )}
          </View>
        </Choice>
      ))}
    </View>
  );
}
