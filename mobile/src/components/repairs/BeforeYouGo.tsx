import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';

const TIPS = [
  ['backUp', 'cloud-upload-outline'],
  ['signOut', 'log-out-outline'],
  ['passcode', 'lock-closed-outline'],
] as const;

export function BeforeYouGo() {
  const { t } = useTranslation();
  return (
    <Menu title={t('repair.beforeYouGo.title')}>
      {TIPS.map(([tip, icon]) => (
        <MenuRow
          key={tip}
          icon={icon}
          title={t(`repair.beforeYouGo.${tip}.title`)}
          subtitle={t(`repair.beforeYouGo.${tip}.text`)}
        />
      ))}
    </Menu>
  );
}
