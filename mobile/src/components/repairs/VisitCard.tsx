import type { Repair } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactButtons } from '@/components/discovery/ContactButtons';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { isUpcoming } from '@/lib/repairs/repairGroups';
import { formatSlot } from '@/lib/shopTime';

/** Where to go and how to reach the shop, and when to come until the device is there. */
export function VisitCard({ repair, children }: { repair: Repair; children?: ReactNode }) {
  const { t } = useTranslation();
  const { shop, status, confirmedSlot, preferredSlot, pickupCode } = repair;
  const upcoming = isUpcoming(repair);
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={upcoming ? 'calendar-outline' : 'storefront-outline'} />
        <View className="flex-1">
          {upcoming && (
            <Text variant="meta">
              {t(confirmedSlot ? 'repair.confirmedSlot' : 'repair.preferredSlot')}
            </Text>
          )}
          <Text variant="rowTitle">
            {upcoming
              ? formatSlot(confirmedSlot ?? preferredSlot, shop.timezone)
              : t('repair.collectAt')}
          </Text>
          <Text selectable variant="meta">
            {shop.addressText}
          </Text>
        </View>
      </View>
      {pickupCode && status !== 'ready' ? (
        <View className="rounded-control bg-well px-3 py-2.5">
          <DetailRow label={t('moves.pickupCode')} value={pickupCode} />
        </View>
      ) : null}
      <ContactButtons shop={shop} />
      {children}
    </Card>
  );
}
