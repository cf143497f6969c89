import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { precisionOf } from '@/lib/discovery/pinArea';
import { LocationMap } from './LocationMap';

export function ShopLocation({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const precision = precisionOf(shop);
  return (
    <Section title={t('shop.location')}>
      <LocationMap spot={shop} label={t('shop.mapOf', { name: shop.name })} />
      <IconLine icon="location-outline" text={shop.addressText} />
      {precision !== 'door' && (
        <IconLine icon="information-circle-outline" text={t(`shop.roughly.${precision}`)} />
      )}
    </Section>
  );
}
