import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Text } from '@/components/ui/Text';
import { useMarkAllRead } from '@/hooks/updates/useUpdates';

export function MarkAllRead({ unread }: { unread: number }) {
  const { t } = useTranslation();
  const mark = useMarkAllRead();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="lead" weight="bold">
          {t('updates.unread', { count: unread })}
        </Text>
        <Button
          look="secondary"
          leadingIcon="checkmark-done"
          label={t('updates.markAllRead')}
          busy={mark.isPending}
          onPress={() => mark.mutate()}
        />
      </View>
      <FailureNotice error={mark.error} />
    </>
  );
}
