import type { Loadable } from '@/hooks/loadable';
import { LoadState } from './LoadState';
import { Screen } from './Screen';

interface Props {
  title: string;
  source: Loadable<unknown>;
  hero?: boolean;
}

/** A screen whose subject is still on its way, or failed to come. */
export function LoadingScreen({ title, source, hero = true }: Props) {
  return (
    <Screen title={title}>
      <LoadState hero={hero} cards={2} source={source} />
    </Screen>
  );
}
