import type { Pin, Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/layout/LoadState';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useShopsAt } from '@/hooks/discovery/usePins';
import { useNow } from '@/hooks/useNow';
import { isAtDoor } from '@/lib/discovery/pinArea';
import { ShopCard } from './ShopCard';

interface Props {
  pin: Pin;
  onChoose: (shop: Shop) => void;
  onClose: () => void;
}

export function ClusterSheet({ pin, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const shops = useShopsAt(pin);
  const isRough = shops.data?.some((shop) => !isAtDoor(shop));
  return (
    <Sheet
      title={t(isRough ? 'explore.inOneArea' : 'explore.onOneSpot', { count: pin.count })}
      onClose={onClose}
    >
      {shops.data?.map((shop) => (
        <ShopCard
          key={shop.id}
          shop={shop}
          origin={null}
          now={now}
          onPress={() => {
            onChoose(shop);
            onClose();
          }}
        />
      ))}
      {shops.data ? (
        <FailureNotice error={shops.moreError} />
      ) : (
        <LoadState cards={2} source={shops} />
      )}
      {shops.hasMore && (
        <Button look="secondary" label={t('explore.more')} onPress={shops.loadMore} />
      )}
    </Sheet>
  );
}
