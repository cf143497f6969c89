import type { ComponentProps } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RepairHeadline } from './RepairHeadline';

type Props = ComponentProps<typeof RepairHeadline> & { note?: string; onPress: () => void };

/** A repair's card in a wide window: just enough to choose by, since the rest opens beside it. */
export function RepairRow({ note, onPress, ...headline }: Props) {
  return (
    <Card flush onPress={onPress} className="px-2.5 py-[7px]">
      <RepairHeadline {...headline} lines={1} />
      {note ? (
        <Text variant="note" numberOfLines={1} className="pl-[50px]">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
