import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Paged } from '@/hooks/loadable';
import { describeFailure } from '@/lib/problems';

/** The foot of a paged list: a page on its way, or why it did not come. */
export function NextPage({
  results,
  of,
}: {
  results: Paged<unknown>;
  of: 'shops' | 'reviews' | 'shopRecords';
}) {
  const { t } = useTranslation();
  const { hasMore, moreError, loadMore } = results;
  if (!moreError) return hasMore && <Skeleton cards={1} />;
  return (
    <Notice role="alert" tone="rose" {...describeFailure(moreError)} title={t(`${of}.moreFailed`)}>
      <Button look="secondary" label={t('common.tryAgain')} icon="refresh" onPress={loadMore} />
    </Notice>
  );
}
