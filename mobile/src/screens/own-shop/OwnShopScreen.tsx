import { dateInZone, WEEKDAYS, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '@context/SessionContext';
import { Column } from '@/components/layout/Column';
import { PendingApproval } from '@/components/own-shop/PendingApproval';
import { ShopHero } from '@/components/shops/ShopHero';
import { LoadState } from '@/components/ui/LoadState';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { useOwnShop } from '@/hooks/useShops';
import { comingClosures } from '@/lib/hoursEditing';
import type { ShopSection } from '@/lib/shopForm';

function ShopSettings({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useUser().shopRole === 'owner';
  const rowFor = (section: ShopSection) => ({
    title: t(`shopForm.${section}.title`),
    onPress: isOwner ? () => navigation.navigate('ShopEdit', { section }) : undefined,
  });
  const openDays = WEEKDAYS.filter((day) => shop.hours[day].length > 0).length;
  const closures = comingClosures(shop.closures, dateInZone(useNow(), shop.timezone));

  return (
    <>
      <ShopHero shop={shop} badge={t(shop.approved ? 'ownShop.live' : 'ownShop.hidden')} />
      {!shop.approved && <PendingApproval />}
      <Menu>
        <MenuRow
          icon="file-tray-full-outline"
          title={t('ownShop.records')}
          subtitle={t('ownShop.recordsHelp')}
          onPress={() => navigation.navigate('Records')}
        />
      </Menu>
      <Section title={t('ownShop.settings')}>
        <Menu>
          <MenuRow {...rowFor('basics')} icon="storefront-outline" subtitle={shop.name} />
          <MenuRow
            {...rowFor('address')}
            icon="location-outline"
            tone="emerald"
            subtitle={shop.addressText}
          />
          <MenuRow
            {...rowFor('hours')}
            icon="time-outline"
            tone="amber"
            subtitle={t('ownShop.openDays', { count: openDays })}
          />
          <MenuRow
            {...rowFor('closures')}
            icon="calendar-outline"
            tone="rose"
            subtitle={t('shopForm.closures.planned', { count: closures.length })}
          />
          <MenuRow
            {...rowFor('kinds')}
            icon="hardware-chip-outline"
            tone="violet"
            subtitle={shop.deviceKinds.map((kind) => t(`kinds.many.${kind}`)).join(', ')}
          />
          <MenuRow
            {...rowFor('warranty')}
            icon="shield-checkmark-outline"
            tone="emerald"
            subtitle={t('work.warranty.days', { count: shop.warrantyDays })}
          />
        </Menu>
      </Section>
    </>
  );
}

export function OwnShopScreen() {
  const shop = useOwnShop();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView className="flex-1 bg-page">
      <Column className="gap-3.5 pt-3.5" style={{ paddingBottom: bottom + 24 }}>
        {shop.data ? <ShopSettings shop={shop.data} /> : <LoadState hero source={shop} />}
      </Column>
    </ScrollView>
  );
}
