import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTextRoom } from '@/theme/useTextRoom';

export function ComparedRow({ label, value, was }: Record<'label' | 'value' | 'was', string>) {
  const { t } = useTranslation();
  const room = useTextRoom(120);
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3 px-3.5 py-1.5">
      <Text variant="note" style={room}>
        {label}
      </Text>
      <View className="max-w-full items-end">
        <Text variant="strong">{value}</Text>
        <Text variant="caption">{t('reports.was', { value: was })}</Text>
      </View>
    </View>
  );
}
