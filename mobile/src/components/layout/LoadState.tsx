import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Loadable } from '@/hooks/loadable';
import { useRefresh } from '@/hooks/useRefresh';
import { describeFailure } from '@/lib/problems';

interface Props {
  source: Loadable<unknown>;
  cards?: number;
  hero?: boolean;
}

/** Stands where data will be: a skeleton, or why it did not come and a way to try again. */
export function LoadState({ source, cards, hero }: Props) {
  const { t } = useTranslation();
  const [retrying, retry] = useRefresh(source);
  if (!source.error) return <Skeleton cards={cards} hero={hero} />;

  const { icon, title, text } = describeFailure(source.error);
  return (
    <EmptyState tone="rose" icon={icon} title={title ?? t('failure.loadTitle')} text={text}>
      <Button
        look="secondary"
        label={t('common.tryAgain')}
        icon="refresh"
        busy={retrying}
        onPress={retry}
      />
    </EmptyState>
  );
}
