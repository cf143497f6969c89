import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Menu, MenuRow } from '@/components/ui/Menu';

export function LeftShop({ onContinue }: { onContinue: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('team.title')}
      footer={<Button label={t('common.continue')} icon="arrow-forward" onPress={onContinue} />}
    >
      <EmptyState icon="people-outline" title={t('team.left.title')} text={t('team.left.text')} />
      <Menu>
        <MenuRow
          icon="shield-checkmark-outline"
          tone="emerald"
          title={t('team.left.wiped')}
          subtitle={t('team.left.wipedHelp')}
        />
        <MenuRow
          icon="mail-outline"
          tone="amber"
          title={t('team.left.surprise')}
          subtitle={t('team.left.surpriseHelp')}
        />
        <MenuRow
          icon="person-outline"
          tone="violet"
          title={t('team.left.account')}
          subtitle={t('team.left.accountHelp')}
        />
      </Menu>
    </Screen>
  );
}
