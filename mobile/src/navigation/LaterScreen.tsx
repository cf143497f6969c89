import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { PartFailure } from '@/components/layout/PartFailure';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePart } from '@/hooks/usePart';
import type { laterCode } from './laterCode';
import { laterPart } from './parts';

interface Props {
  route: { name: keyof ReturnType<typeof laterCode>['screens'] };
}

/** Shows the screen of its route's name, once a browser has downloaded it. */
export function LaterScreen(props: Props) {
  const { t } = useTranslation();
  const { code, failed } = usePart(laterPart);
  const Loaded = code?.screens[props.route.name] as ComponentType<Props> | undefined;
  if (Loaded) return <Loaded {...props} />;
  return (
    <Screen title={t('common.appName')}>
      {failed ? <PartFailure part={laterPart} /> : <Skeleton />}
    </Screen>
  );
}
