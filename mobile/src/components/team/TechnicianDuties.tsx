import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';

export function TechnicianDuties() {
  const { t } = useTranslation();
  return (
    <Menu title={t('join.asTechnician')}>
      <MenuRow
        icon="file-tray-outline"
        title={t('join.queue.title')}
        subtitle={t('join.queue.text')}
      />
      <MenuRow
        icon="construct-outline"
        tone="violet"
        title={t('join.bench.title')}
        subtitle={t('join.bench.text')}
      />
    </Menu>
  );
}
