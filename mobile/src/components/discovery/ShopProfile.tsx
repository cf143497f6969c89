import type { Point, Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { describeOpening, shownKinds } from '@/lib/discovery/shopFacts';
import { ComingClosures } from './ComingClosures';
import { ContactButtons } from './ContactButtons';
import { LocationMap } from './LocationMap';
import { RepairedKinds } from './RepairedKinds';
import { ShopHero } from './ShopHero';
import { Turnaround } from './Turnaround';
import { WeekHours } from './WeekHours';

interface Props {
  shop: Shop;
  origin?: (Point & { name: string }) | null;
}

/** All that customers are shown of a shop. */
export function ShopProfile({ shop, origin }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <ShopHero shop={shop} origin={origin} badge={describeOpening(shop, now).label} />
      <ContactButtons shop={shop} />
      <Section title={t('shop.repairs')}>
        <RepairedKinds kinds={shownKinds(shop.deviceKinds)} />
      </Section>
      <Section title={t('shop.hours')}>
        <WeekHours shop={shop} now={now} />
      </Section>
      <ComingClosures shop={shop} now={now} />
      <Turnaround shop={shop} />
      <Section title={t('shop.location')}>
        <LocationMap spot={shop} label={t('shop.mapOf', { name: shop.name })} />
        <IconLine icon="location-outline" text={shop.addressText} />
      </Section>
    </>
  );
}
