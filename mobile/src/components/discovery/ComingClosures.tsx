import { dateInZone, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { comingClosures, formatClosure } from '@/lib/discovery/shopFacts';

export function ComingClosures({ shop, now }: { shop: Shop; now: Date }) {
  const { t } = useTranslation();
  const today = dateInZone(now, shop.timezone);
  const closures = comingClosures(shop.closures, today);
  if (closures.length === 0) return null;
  return (
    <Menu title={t('shop.closures')}>
      {closures.map((closure, index) => (
        <MenuRow
          key={index}
          icon="calendar-outline"
          tone="rose"
          title={formatClosure(closure, today)}
          subtitle={closure.reason ?? t('shop.closed')}
        />
      ))}
    </Menu>
  );
}
