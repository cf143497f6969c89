import { dateInZone, dotted, WEEKDAYS, type Shop } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { useOpensScreen } from '@/hooks/usePane';
import { precisionOf } from '@/lib/discovery/pinArea';
import { comingClosures, shownKinds } from '@/lib/discovery/shopFacts';
import { describeWarranty } from '@/lib/records/warrantyLength';
import { describeTax } from '@/lib/repairs/bill';
import type { ShopSection } from '@/lib/shop/shopForm';
import { zoneName } from '@/lib/shopTime';
import { ShopLanguageRow } from './ShopLanguageRow';

const LOOKS = {
  basics: { icon: 'storefront-outline' },
  about: { icon: 'images-outline', tone: 'violet' },
  address: { icon: 'location-outline', tone: 'emerald' },
  pin: { icon: 'map-outline' },
  hours: { icon: 'time-outline', tone: 'amber' },
  closures: { icon: 'calendar-outline', tone: 'rose' },
  kinds: { icon: 'hardware-chip-outline', tone: 'violet' },
  warranty: { icon: 'shield-checkmark-outline', tone: 'emerald' },
  tax: { icon: 'receipt-outline', tone: 'violet' },
  terms: { icon: 'document-text-outline', tone: 'amber' },
  region: { icon: 'globe-outline' },
} as const;

export function SettingsMenu({ shop, editable }: { shop: Shop; editable: boolean }) {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const row = (section: ShopSection, ...facts: (string | null)[]) => (
    <MenuRow
      {...LOOKS[section]}
      title={t(`shopForm.${section}.title`)}
      subtitle={dotted(...facts)}
      subtitleLines={3}
      {...(editable && opens('ShopEdit', { section }))}
    />
  );
  const openDays = WEEKDAYS.filter((day) => shop.hours[day].length > 0).length;
  const closures = comingClosures(shop.closures, dateInZone(useNow(), shop.timezone));
  const { turnaroundDays: days, phone } = shop;
  const turnaround = days === null ? null : t('shop.turnaround', { count: days });
  const kinds = shownKinds(shop.deviceKinds).map((kind) => t(`kinds.many.${kind}`));

  return (
    <Section title={t('ownShop.settings')}>
      {!editable && <IconLine icon="lock-closed-outline" text={t('ownShop.ownerOnly')} />}
      <Menu>
        {row('basics', shop.name, turnaround)}
        {row('about', shop.about ?? t('shopForm.about.empty'))}
        {row('address', phone && formatPhone(phone), shop.addressText)}
        {row('pin', t(`shopForm.pin.at.${precisionOf(shop)}`))}
        {row('hours', t('ownShop.openDays', { count: openDays }))}
        {row('closures', t('shopForm.closures.planned', { count: closures.length }))}
        {row('kinds', kinds.join(t('common.listSeparator')))}
        {row('warranty', describeWarranty(shop))}
        {row(
          'tax',
          shop.tax ? describeTax(shop.tax) : t('taxForm.none.title'),
          shop.taxNumber ?? null,
        )}
        {row('terms', shop.terms ?? t('shopForm.terms.empty'))}
        {row('region', zoneName(shop.timezone), shop.currency)}
        <ShopLanguageRow shop={shop} editable={editable} />
      </Menu>
    </Section>
  );
}
