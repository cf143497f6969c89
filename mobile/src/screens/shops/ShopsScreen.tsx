import { DEVICE_KINDS, type DeviceKind } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { ShopCard } from '@/components/shops/ShopCard';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNow } from '@/hooks/useNow';
import { usePosition } from '@/hooks/usePosition';
import { useShopResults } from '@/hooks/useShopResults';
import { KIND_ICONS } from '@/theme/icons';

export function ShopsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { state, position, request } = usePosition();
  const [kind, setKind] = useState<DeviceKind>();
  const shops = useShopResults();

  return (
    <CardList
      source={shops}
      groups={[{ title: t(position ? 'shops.nearest' : 'shops.byName'), items: shops.data ?? [] }]}
      onEndReached={shops.loadMore}
      footer={shops.hasMore && <Skeleton cards={1} />}
      renderCard={(shop) => (
        <ShopCard
          shop={shop}
          origin={position}
          now={now}
          onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        />
      )}
      header={
        <>
          <ChipRow>
            {DEVICE_KINDS.map((option) => (
              <Chip
                key={option}
                icon={KIND_ICONS[option]}
                label={t(`kinds.one.${option}`)}
                selected={option === kind}
                onPress={() => setKind(option === kind ? undefined : option)}
              />
            ))}
          </ChipRow>
          {!position && state !== 'checking' && (
            <Notice
              icon="navigate-outline"
              title={t('shops.locate.title')}
              text={t(
                state === 'unasked' || state === 'locating'
                  ? 'shops.locate.text'
                  : 'shops.locate.unavailable',
              )}
            >
              <Button
                label={t('shops.locate.action')}
                icon="locate"
                busy={state === 'locating'}
                onPress={request}
              />
            </Notice>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t(kind ? 'shops.emptyForKind' : 'shops.empty')}
        >
          {kind && <Button label={t('shops.showAll')} onPress={() => setKind(undefined)} />}
        </EmptyState>
      }
    />
  );
}
