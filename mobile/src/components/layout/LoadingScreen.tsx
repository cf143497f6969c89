import type { Loadable } from '@/hooks/loadable';
import { LoadState } from './LoadState';
import { Screen } from './Screen';

/** A screen whose subject is still on its way, or failed to come. */
export function LoadingScreen({ title, source }: { title: string; source: Loadable<unknown> }) {
  return (
    <Screen title={title}>
      <LoadState hero cards={2} source={source} />
    </Screen>
  );
}
