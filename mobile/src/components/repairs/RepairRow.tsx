import type { ComponentProps } from 'react';
import { Card } from '@/components/ui/Card';
import { RepairHeadline } from './RepairHeadline';

type Props = ComponentProps<typeof RepairHeadline> & { onPress: () => void };

/** A repair's card in a wide window: just enough to choose by, since the rest opens beside it. */
export function RepairRow({ onPress, ...headline }: Props) {
  return (
    <Card flush onPress={onPress} className="px-2.5 py-[7px]">
      <RepairHeadline {...headline} lines={1} />
    </Card>
  );
}
