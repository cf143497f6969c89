import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { ContactButtons } from '@/components/shops/ContactButtons';
import { RepairedKinds } from '@/components/shops/RepairedKinds';
import { ShopHero } from '@/components/shops/ShopHero';
import { WeekHours } from '@/components/shops/WeekHours';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { usePosition } from '@/hooks/usePosition';
import { useShop } from '@/hooks/useShops';
import { describeOpening } from '@/lib/shopFacts';
import type { ScreenProps } from '@/navigation/routes';

export function ShopDetailScreen({ navigation, route }: ScreenProps<'ShopDetail'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { position } = usePosition();
  const source = useShop(route.params.shopId);
  const shop = source.data;
  if (!shop) return <LoadingScreen title={t('shop.title')} source={source} />;

  return (
    <Screen
      title={t('shop.title')}
      footer={
        <Button
          label={t('shop.book')}
          icon="arrow-forward"
          onPress={() => navigation.navigate('BookDevice', { shopId: shop.id })}
        />
      }
    >
      <ShopHero shop={shop} origin={position} badge={describeOpening(shop, now).label} />
      <ContactButtons shop={shop} />
      <Section title={t('shop.repairs')}>
        <RepairedKinds kinds={shop.deviceKinds} />
      </Section>
      <Section title={t('shop.hours')}>
        <WeekHours shop={shop} now={now} />
      </Section>
      {shop.turnaroundNote !== null && <Notice icon="time-outline" text={shop.turnaroundNote} />}
    </Screen>
  );
}
