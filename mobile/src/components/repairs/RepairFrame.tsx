import type { Repair, Role } from '@mendlane/domain';
import { useState, type ComponentProps } from 'react';
import type { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ReadableViews } from '@/components/updates/Readable';
import { UnseenSign } from '@/components/updates/UnseenSign';

type Props = ComponentProps<typeof Screen> & { repair: Repair; side: Role };

/** A repair's screen, whose `Readable` parts are marked read as they are seen. */
export function RepairFrame({ repair, side, ...screen }: Props) {
  const [views] = useState(() => new Map<string, View | null>());
  return (
    <ReadableViews value={views}>
      <Screen {...screen} floating={!screen.spread && <UnseenSign repair={repair} side={side} />} />
    </ReadableViews>
  );
}
