import { dateInZone, formatPhone, WEEKDAYS, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { shownKinds } from '@/lib/discovery/shopFacts';
import { comingClosures } from '@/lib/shop/hoursEditing';
import { zoneName } from '@/lib/shop/placement';
import type { ShopSection } from '@/lib/shop/shopForm';

export function SettingsMenu({ shop, editable }: { shop: Shop; editable: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const row = (section: ShopSection, ...facts: (string | null)[]) => ({
    title: t(`shopForm.${section}.title`),
    subtitle: facts.filter(Boolean).join(' · '),
    onPress: editable ? () => navigation.navigate('ShopEdit', { section }) : undefined,
  });
  const openDays = WEEKDAYS.filter((day) => shop.hours[day].length > 0).length;
  const closures = comingClosures(shop.closures, dateInZone(useNow(), shop.timezone));
  const { turnaroundDays: days, phone } = shop;

  return (
    <Section title={t('ownShop.settings')}>
      {!editable && <IconLine icon="lock-closed-outline" text={t('ownShop.ownerOnly')} />}
      <Menu>
        <MenuRow
          {...row(
            'basics',
            shop.name,
            days === null ? null : t('shop.turnaround', { count: days }),
          )}
          icon="storefront-outline"
        />
        <MenuRow
          {...row('address', phone && formatPhone(phone), shop.addressText)}
          icon="location-outline"
          tone="emerald"
        />
        <MenuRow
          {...row('hours', t('ownShop.openDays', { count: openDays }))}
          icon="time-outline"
          tone="amber"
        />
        <MenuRow
          {...row('closures', t('shopForm.closures.planned', { count: closures.length }))}
          icon="calendar-outline"
          tone="rose"
        />
        <MenuRow
          {...row(
            'kinds',
            shownKinds(shop.deviceKinds)
              .map((kind) => t(`kinds.many.${kind}`))
              .join(', '),
          )}
          icon="hardware-chip-outline"
          tone="violet"
        />
        <MenuRow
          {...row('warranty', t('work.warranty.days', { count: shop.warrantyDays }))}
          icon="shield-checkmark-outline"
          tone="emerald"
        />
        <MenuRow {...row('region', zoneName(shop.timezone), shop.currency)} icon="globe-outline" />
      </Menu>
    </Section>
  );
}
