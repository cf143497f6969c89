import { LIMITS, listSlots, type Schedule } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { formatDay } from '@/lib/relativeTime';
import { formatSlot } from '@/lib/shopTime';

export function NextDropOff({ shop, now }: { shop: Schedule; now: Date }) {
  const { t } = useTranslation();
  const [slot] = listSlots(shop, now);
  return (
    <Menu>
      {slot ? (
        <MenuRow
          icon="calendar-outline"
          tone="emerald"
          title={t('shop.nextDropOff', { day: formatDay(slot, now, shop.timezone) })}
          subtitle={formatSlot(slot.toISOString(), shop.timezone)}
        />
      ) : (
        <MenuRow
          icon="calendar-outline"
          tone="grey"
          title={t('shop.noDropOff', { days: LIMITS.bookingDays })}
          subtitle={t('shop.noDropOffHelp')}
        />
      )}
    </Menu>
  );
}
