import { LIMITS, nextSlot, type Schedule } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatInstant } from '@/lib/dates';
import { dayInSentence } from '@/lib/relativeTime';
import { withZone } from '@/lib/shopTime';
import { useTextRoom } from '@/theme/useTextRoom';

/** The foot of a shop's page: its first free time, beside the button that books. */
export function NextDropOff({ shop, children }: { shop: Schedule; children?: ReactNode }) {
  const { t } = useTranslation();
  const now = useNow();
  const room = useTextRoom(135);
  const { timezone } = shop;
  const slot = nextSlot(shop, now);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View accessible style={room}>
        <Text variant="meta" growth="slight">
          {slot
            ? t('shop.nextDropOff', dayInSentence(slot, now, timezone))
            : t('shop.noDropOff', { days: LIMITS.bookingDays })}
        </Text>
        <Text variant="rowTitle" growth="slight">
          {slot
            ? withZone(formatInstant(slot, 'time', timezone), slot, timezone)
            : t('shop.noDropOffHelp')}
        </Text>
      </View>
      {children ? <View style={room}>{children}</View> : null}
    </View>
  );
}
