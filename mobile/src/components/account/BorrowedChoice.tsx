import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { useBorrowing } from '@/hooks/account/useBorrowing';

export function BorrowedChoice({ borrowed, choose, error }: ReturnType<typeof useBorrowing>) {
  const { t } = useTranslation();
  return (
    <>
      <Menu>
        <ToggleRow
          icon="desktop-outline"
          tone="amber"
          title={t('borrowed.choice')}
          subtitle={t('borrowed.choiceHelp')}
          value={borrowed}
          onChange={choose}
        />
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
