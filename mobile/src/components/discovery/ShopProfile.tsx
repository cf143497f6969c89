import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Origin } from '@/hooks/discovery/useOrigin';
import { useNow } from '@/hooks/useNow';
import { describeOpening, shownKinds } from '@/lib/discovery/shopFacts';
import { KIND_ICONS } from '@/theme/icons';
import { AboutShop } from './AboutShop';
import { ComingClosures } from './ComingClosures';
import { ContactButtons } from './ContactButtons';
import { ShopPrices } from './prices/ShopPrices';
import { ShopReviews } from './reviews/ShopReviews';
import { ShopHero } from './ShopHero';
import { ShopLocation } from './ShopLocation';
import { ShopPhotos } from './ShopPhotos';
import { Turnaround } from './Turnaround';
import { WeekHours } from './WeekHours';

interface Props extends ComponentProps<typeof ShopPrices> {
  origin?: Origin | null;
}

/** All that customers are shown of a shop. */
export function ShopProfile({ shop, origin, sought, onBook }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const kinds = shownKinds(shop.deviceKinds);
  return (
    <>
      <ShopHero shop={shop} origin={origin} badge={describeOpening(shop, now).label} />
      <ContactButtons shop={shop} />
      <AboutShop shop={shop} />
      <ShopPrices shop={shop} sought={sought} onBook={onBook} />
      <ShopReviews shop={shop} />
      <BelowFold>
        <ShopPhotos shop={shop} />
        <Section title={t('shop.repairs')}>
          <Card>
            <Grid columns={kinds.length === 5 ? 5 : 4}>
              {kinds.map((kind) => (
                <View key={kind} className="-mx-1 items-center gap-1.5">
                  <IconTile icon={KIND_ICONS[kind]} />
                  <Text variant="caption">{t(`kinds.many.${kind}`)}</Text>
                </View>
              ))}
            </Grid>
          </Card>
        </Section>
        <Section title={t('shop.hours')}>
          <WeekHours shop={shop} now={now} />
        </Section>
        <ComingClosures shop={shop} now={now} />
        <Turnaround shop={shop} />
        <ShopLocation shop={shop} />
      </BelowFold>
    </>
  );
}
