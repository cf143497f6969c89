import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { useBorrowing } from '@/hooks/account/useBorrowing';

export function BorrowedChoice({ borrowed, choose, error }: ReturnType<typeof useBorrowing>) {
  const { t } = useTranslation();
  return (
    <>
      <Menu>
        <View className="flex-row items-center pr-3.5">
          <View className="flex-1">
            <MenuRow
              icon="desktop-outline"
              tone="amber"
              title={t('borrowed.choice')}
              subtitle={t('borrowed.choiceHelp')}
            />
          </View>
          <Toggle label={t('borrowed.choice')} value={borrowed} onChange={choose} />
        </View>
        {borrowed && (
          <View role="status" className="gap-1.5 px-3.5 py-3">
            <Text variant="note">{t('borrowed.chosen')}</Text>
            <Text variant="meta">{t('borrowed.reminder')}</Text>
          </View>
        )}
      </Menu>
      <FailureNotice error={error} />
    </>
  );
}
