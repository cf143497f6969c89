import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

export function Bell({ unread, onPress }: { unread: number; onPress: () => void }) {
  const { t } = useTranslation();
  const label = unread > 0 ? t('updates.bell', { count: unread }) : t('updates.title');
  return (
    <View>
      <IconButton icon="notifications-outline" label={label} onPress={onPress} />
      {unread > 0 && (
        <View className="pointer-events-none absolute right-[9px] top-[8px] h-3 w-3 rounded-full border-2 border-well bg-danger" />
      )}
    </View>
  );
}
