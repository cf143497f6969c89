import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ShopResults } from '@/hooks/useShopResults';
import { describeFailure } from '@/lib/problems';

export function NextPage({ results }: { results: ShopResults }) {
  const { t } = useTranslation();
  const { hasMore, moreError, loadMore } = results;
  if (!moreError) return hasMore && <Skeleton cards={1} />;
  return (
    <Notice role="alert" tone="rose" {...describeFailure(moreError)} title={t('shops.moreFailed')}>
      <Button look="secondary" label={t('common.tryAgain')} icon="refresh" onPress={loadMore} />
    </Notice>
  );
}
