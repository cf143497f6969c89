import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyStateOverride } from '@/components/ui/EmptyState';
import type { Loadable } from '@/hooks/loadable';
import { useIsCurrent } from '@/hooks/useConnection';
import { useRefresh } from '@/hooks/useRefresh';

/** Goes around an empty state, which may say that there is nothing only while its source is current. */
export function EmptyClaim({
  source,
  children,
}: {
  source: Loadable<unknown>;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const [retrying, retry] = useRefresh(source);
  const unconfirmed = {
    icon: 'time-outline',
    tone: 'grey',
    title: t('failure.unconfirmed.title'),
    text: t('failure.unconfirmed.text'),
    children: (
      <Button
        look="secondary"
        label={t('failure.unconfirmed.action')}
        icon="refresh"
        busy={retrying}
        onPress={retry}
      />
    ),
  } as const;
  return (
    <EmptyStateOverride value={useIsCurrent(source) ? null : unconfirmed}>
      {children}
    </EmptyStateOverride>
  );
}
