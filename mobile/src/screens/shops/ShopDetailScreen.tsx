import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { ComingClosures } from '@/components/shops/ComingClosures';
import { ContactButtons } from '@/components/shops/ContactButtons';
import { RepairedKinds } from '@/components/shops/RepairedKinds';
import { ShopHero } from '@/components/shops/ShopHero';
import { SpotMap } from '@/components/shops/SpotMap';
import { Turnaround } from '@/components/shops/Turnaround';
import { WeekHours } from '@/components/shops/WeekHours';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { useOrigin } from '@/hooks/useOrigin';
import { useShop } from '@/hooks/useShops';
import { shareShop } from '@/lib/shareShop';
import { describeOpening } from '@/lib/shopFacts';
import type { ScreenProps } from '@/navigation/routes';

export function ShopDetailScreen({ navigation, route }: ScreenProps<'ShopDetail'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { origin } = useOrigin();
  const source = useShop(route.params.shopId);
  const shop = source.data;
  if (!shop) return <LoadingScreen title={t('shop.title')} source={source} />;

  return (
    <Screen
      title={t('shop.title')}
      titleAction={
        <IconButton
          icon="share-outline"
          label={t('shop.share.action')}
          onPress={() => shareShop(shop)}
        />
      }
      footer={
        <Button
          label={t('shop.book')}
          icon="arrow-forward"
          onPress={() => navigation.navigate('BookDevice', { shopId: shop.id })}
        />
      }
    >
      <ShopHero shop={shop} origin={origin} badge={describeOpening(shop, now).label} />
      <ContactButtons shop={shop} />
      <Section title={t('shop.repairs')}>
        <RepairedKinds kinds={shop.deviceKinds} />
      </Section>
      <Section title={t('shop.hours')}>
        <WeekHours shop={shop} now={now} />
      </Section>
      <ComingClosures shop={shop} now={now} />
      <Turnaround shop={shop} />
      <Section title={t('shop.location')}>
        <SpotMap spot={shop} label={t('shop.mapOf', { name: shop.name })} />
        <IconLine icon="location-outline" text={shop.addressText} />
      </Section>
    </Screen>
  );
}
